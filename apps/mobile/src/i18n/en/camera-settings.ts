export const cameraSettings = {
  title: 'Camera settings',
  waiting: 'Waiting for camera',
  waitingMessage: 'Saved. The camera applies the change as soon as it is connected.',
  applied: 'Applied on the camera',
  conflictMessage: 'Your changes were not applied, and nothing was overwritten.',
  reload: 'Reload',
  capture: {
    title: 'Capture',
    maxExposureMs: {
      label: 'Longest exposure',
      unit: 'ms',
      hint: 'Exposures are combined into one image every 30 s. Longer ones show fainter stars; 1000 or less also measures the speed of fireballs.',
    },
    gain: {
      label: 'Highest gain',
      unit: '×',
      hint: 'Used once the exposure is at its limit. More is brighter and grainier.',
    },
    dayNightThresholdLux: {
      label: 'Switch to night below',
      unit: 'lux',
      hint: 'About 3 lux is the end of dusk, when the first stars appear.',
    },
  },
  detection: {
    title: 'Detection',
    detectMeteors: 'Meteors',
    detectAurora: 'Aurora',
    detectLightning: 'Lightning',
    footer: 'Satellites and aircraft are recognised together with meteors.',
  },
  camera: {
    title: 'Camera',
    details: 'Name and location',
    name: 'Name',
    wifiCaption: 'Keeps the camera and its history',
    imageUrl: 'Image address',
    baseUrl: 'Camera address',
    address: 'Address',
    addressHint: 'Checked by fetching one image. The camera keeps its history.',
  },
  sharing: {
    title: 'Sharing',
    footer: 'These switches apply at once. Others see the location only to about 10 km.',
    shared: {
      title: 'Share this camera',
      caption:
        'Off hides it from everyone. Shared pictures can reveal more than the rounded position.',
    },
    publicPage: {
      title: 'Public page',
      caption: 'Live image, timelapse and events for anyone, while the camera is shared.',
    },
    inNetwork: {
      title: 'Join the camera network',
      caption: 'Helps to measure fireballs, anonymously unless the camera is shared.',
    },
    link: 'Public link',
    private: 'Private',
    sharedState: 'Shared',
    public: 'Public',
    networkMember: 'In the camera network',
    networkNonMember: 'Not in the camera network',
  },
  remove: {
    action: 'Remove camera',
    title: 'Remove {{name}}?',
    message: 'Its images, nights, events and readings are deleted for good.',
    ownMessage: 'The camera itself can then be paired again, by you or a new owner.',
    confirm: 'Remove',
  },
};
