const expoPreset = require('jest-expo/jest-preset');

const [expoModules, ...otherIgnored] = expoPreset.transformIgnorePatterns;

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // As in Metro: the compiled copy's gesture callbacks are not recognised as worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // plss and the locator are linked from outside this folder, and find Babel's helpers here.
  modulePaths: ['<rootDir>/node_modules'],
  transformIgnorePatterns: [
    expoModules.replace(
      '(?!(',
      '(?!(@shopify|react-error-boundary|clipper2-ts|flatbush|flatqueue|kdbush|supercluster|@exodus|gpx-parser-builder|fast-xml-|read-excel-file|@placemarkio|pbf|polylabel|tinyqueue|',
    ),
    ...otherIgnored,
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['<rootDir>/__tests__/**/*.test.js']),
    // Whatever differs between the phones is tested on both.
    project('android', ['<rootDir>/__tests__/**/*.phone.test.js']),
  ],
};
