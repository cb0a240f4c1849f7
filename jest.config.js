const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@notifee',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120000,
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
    '<rootDir>/assets/data/',
  ],
};
