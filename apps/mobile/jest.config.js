// A zone with daylight saving exposes code that formats in the device's zone by mistake.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  // The first render of a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  setupFiles: ['./jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|@react-navigation|standard-navigation|d3-|internmap|yaml)',
  ],
};
