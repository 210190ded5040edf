module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['./jest.setup.js'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // The first test of a file that draws the whole app also compiles it.
  testTimeout: 120_000,
  transform: {
    '\\.(otf|ttf)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@reduxjs|react-redux|immer|uuid|p-limit|yocto-queue))',
  ],
};
