import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/engines/*.test.ts'],
    // Real programs on the real clock. The report marks a test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    isolate: false,
    maxWorkers: 1,
    // These only end a hang. Other suites share the machine, and can make a test ten times slower.
    testTimeout: 900_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
