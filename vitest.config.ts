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
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
