const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

module.exports = {
  preset: 'jest-expo/ios',
  testEnvironment: './__tests__/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  // Jest 29 misreads chrono-node's export patterns.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  roots: ['__tests__', 'src', 'modules'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  // Only there to end a test that hangs, so it leaves room for a slow machine.
  testTimeout: 240_000,
};
