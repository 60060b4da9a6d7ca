import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Resolves the domain's libraries from this package, so that the server's tests need only its own install.
  resolve: { dedupe: ['zod', 'uuid', 'date-fns', 'date-fns-tz'] },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          globalSetup: 'tests/support/createTemplateDatabase.ts',
          setupFiles: 'tests/support/reducePasswordCost.ts',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/speech/**'],
        },
      },
      { extends: true, test: { name: 'speech', include: ['tests/speech/**/*.test.ts'] } },
    ],
  },
});
