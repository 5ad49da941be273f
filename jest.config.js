const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  maxWorkers: '100%',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
};
