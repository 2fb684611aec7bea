import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/install/*.test.ts'],
    // Real programs on the real clock. The report marks a test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 40 * 60_000,
    // Removing an installation's files can take well over the usual ten seconds.
    hookTimeout: 10 * 60_000,
  },
});
