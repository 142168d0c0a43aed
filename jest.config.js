const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@shopify|phosphor-react-native|standard-navigation|franc-min|trigram-utils|n-gram|collapse-white-space';

/** Jest runs the screens and the native adapters. Vitest runs the code that needs no React Native. */
module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx', '**/src/services/native/**/*.test.ts'],
    testEnvironment: '<rootDir>/dev/testing/skiaEnvironment.js',
    setupFiles: ['<rootDir>/dev/testing/jestSetup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
