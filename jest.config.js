/** Packages that are published as ES modules or JSX, and so need Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@gorhom',
  '@reduxjs',
  '@rneui',
  '@shopify/flash-list',
  'echarts',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
  'zrender',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first test of a run also transforms the modules that it loads lazily.
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // Metro resolves these sources too; the worklets plugin does not recognize their compiled form.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-gesture-handler)$':
      '<rootDir>/node_modules/$1/src',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
