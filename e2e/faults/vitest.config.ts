import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/faults/*.test.ts'],
    globalSetup: 'e2e/faults/provide-postgres.ts',
    // These run on the real clock, where a mail that found its server down waits five minutes.
    testTimeout: 40 * 60_000,
    hookTimeout: 120_000,
    // Other suites share the machine, so the usual second is no measure of anything.
    expect: { poll: { timeout: 60_000 } },
    // Some mostly wait, on a mail server that hangs or a process that is starting.
    maxWorkers: 3,
    // Real programs on the real clock. The report marks a test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    isolate: false,
    disableConsoleIntercept: true,
  },
});
