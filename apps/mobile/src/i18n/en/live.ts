export const live = {
  title: 'Live',
  image: 'Live image of {{name}}',
  captured: 'Captured',
  exposure: 'Exposure',
  gain: 'Gain {{gain}}',
  notReported: 'Not reported',
  staleSince: 'Stale since {{time}}',
  staleCauses: {
    connection: 'No connection to the server. This is the last saved picture.',
    camera: 'The camera has sent no newer picture. It may be switched off or disconnected.',
  },
  waitingTitle: 'Waiting for the first image',
  waitingMessage: 'It appears here as soon as the camera sends one.',
  pairingTitle: 'Pairing is not finished',
  pairingMessage: 'The camera has not joined your Wi-Fi yet.',
  resumePairing: 'Continue pairing',
};
