/** Packages that publish only ES modules or Flow to React Native. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const SHARED_CONFIG = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

function createProject(platform, projectConfig) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    // Selects React Native's `.ios.js` or `.android.js` files.
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    globals: {TEST_PLATFORM: platform},
    ...projectConfig,
  };
}

module.exports = {
  // `*.native.test` runs on both platforms, `*.android.test` on Android, the rest on iOS.
  projects: [
    createProject('ios', {
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)'],
    }),
    createProject('android', {
      testMatch: ['**/*.(native|android).test.ts?(x)'],
    }),
  ],
  // A file's first render transforms React Native when the cache is cold.
  testTimeout: 120_000,
};
