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
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

// The first test of a file also waits for the route tree to be transformed.
module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
