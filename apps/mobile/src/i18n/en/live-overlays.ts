export const liveOverlays = {
  title: 'Overlays',
  waitingTitle: 'Overlays are waiting for a clear night',
  waitingMessage: 'The camera calibrates itself on its first starry image.',
  noSatellites: 'No satellite was above the horizon when this image was taken.',
  noBalloons: 'No weather balloon was in view when this image was taken.',
  balloonReceiver: {
    absentTitle: 'Weather balloons need a receiver',
    absentMessage:
      'Run radiosonde_auto_rx on the same network as a Nightdome camera, and the balloons it hears appear here.',
    offlineTitle: 'The balloon receiver is silent',
    offlineMessage: 'Check that radiosonde_auto_rx is running and that the camera can reach it.',
  },
};
