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
  globalSetup: '<rootDir>/__tests__/support/globalSetup.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpJest.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
