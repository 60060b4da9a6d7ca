const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleOutput.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also waits for the route tree to be transformed.
  testTimeout: 180_000,
  // Each screen test file loads the whole app. A worker with a 2 GB heap takes longer to exit than Jest's 500 ms limit.
  workerIdleMemoryLimit: '1GB',
};
