export const notifications = {
  title: 'Notifications',
  footer: 'At most one of each kind every 15 minutes.',
  types: {
    meteor: 'Meteors',
    aurora: 'Aurora',
    fireball: 'Fireballs',
    cameraOffline: 'Camera offline for an hour',
  },
  byEmail: 'Also by email',
  byEmailCaption: 'Reaches you while the app is closed',
  blockedTitle: 'This device does not show notifications',
  blockedMessage: 'Allow them here or in the device’s settings, or turn on email.',
  allow: 'Allow notifications',
  messages: {
    meteor: { title: 'Meteor over {{name}}', body: 'Caught {{time}}. Tap to see it.' },
    aurora: { title: 'Aurora over {{name}}', body: 'Began {{time}}. Tap to see it.' },
    fireball: { title: 'Fireball seen by {{name}}', body: 'Caught {{time}}. Its path is ready.' },
    cameraOffline: { title: '{{name}} is offline', body: 'Last seen {{time}}.' },
  },
};
