import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/recipient}/**/*.test.ts', 'e2e/api/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
