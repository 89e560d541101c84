const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../apps/mobile/metro.config.js');

// A debug build requests index.bundle, which this project root resolves to the development entry.
module.exports = mergeConfig(appConfig, {
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, appConfig.projectRoot],
});
