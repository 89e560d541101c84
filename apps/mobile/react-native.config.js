module.exports = {
  // On Android this library is the Google Maps SDK, which needs an API key; the app draws SVG there.
  dependencies: { 'react-native-maps': { platforms: { android: null } } },
};
