const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60000,
  // StatusBar keeps an immediate between tests, and Node 20 hangs when asked to clear a fake one.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  globalSetup: '<rootDir>/__tests__/support/globalSetup.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpJest.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
