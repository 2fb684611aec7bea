import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/engines/*.test.ts'],
    isolate: false,
    maxWorkers: 1,
    // These only end a hang. Other suites share the machine, and can make a test ten times slower.
    testTimeout: 900_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
