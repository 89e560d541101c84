// Lets the unprivileged agent open its hotspot and join a Wi-Fi network.
polkit.addRule(function (action, subject) {
  var allowedActions = [
    'org.freedesktop.NetworkManager.network-control',
    'org.freedesktop.NetworkManager.settings.modify.system',
    'org.freedesktop.NetworkManager.wifi.scan',
    'org.freedesktop.NetworkManager.wifi.share.protected',
  ];
  if (subject.user === 'nightdome' && allowedActions.indexOf(action.id) >= 0) {
    return polkit.Result.YES;
  }
});
