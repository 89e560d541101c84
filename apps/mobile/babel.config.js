module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The preset rejects the static blocks of FormatJS and the `export * as` of satellite.js and zod.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
