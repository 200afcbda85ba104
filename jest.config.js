const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|immer|react-redux))',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    './test/support/mockNativeModules.js',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
      setupFilesAfterEnv: ['./test/support/setUpAppTests.js'],
    },
    {
      ...reactNativeProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.jsx'],
      setupFilesAfterEnv: ['./test/support/setUpAcceptanceTests.js'],
    },
    {displayName: 'scripts', roots: ['<rootDir>/dev/scripts'], transform: {}},
  ],
};
