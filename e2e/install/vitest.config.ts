import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/install/*.test.ts'],
    testTimeout: 40 * 60_000,
    // Removing an installation's files can take well over the usual ten seconds.
    hookTimeout: 10 * 60_000,
  },
});
