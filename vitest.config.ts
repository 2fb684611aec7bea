import { defineConfig } from 'vitest/config';

// `npm run test:services` starts what these need.
const withServices = process.env.TEST_DATABASE_URL ? ['e2e/services/*.test.ts'] : [];

export default defineConfig({
  test: {
    include: [
      '{packages/*,apps/server,apps/recipient}/**/*.test.ts',
      'e2e/{api,stored-vault}/**/*.test.ts',
      ...withServices,
    ],
    tags: [{ name: 'race', description: 'Requests that meet. These always run on PostgreSQL too.' }],
    // A worker loads the server and starts its database once, for all its files.
    isolate: false,
    restoreMocks: true,
    // Only against real services. The report marks a test that needed its second try.
    retry: process.env.CI && process.env.TEST_DATABASE_URL ? 1 : 0,
    // A server may log while its worker ends, and an intercepted line would then fail the run.
    disableConsoleIntercept: true,
    // These only end a hang. Other suites share the machine, and can make a test ten times slower.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    // Other suites share the machine, so the usual second is no measure of anything.
    expect: { poll: { timeout: 60_000 } },
  },
});
