import { defineConfig } from '@playwright/test';
import { headlessShellOptions, launchOptions, PHONE } from './support/chromium';

/** The tag of a test that needs what the headless shell lacks, such as the PDF viewer. */
const FULL_BROWSER = /@full-browser/;

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  // A test keeps about one core busy, between its page and its server.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // These only end a hang. Other suites share the machine, and can make a test ten times slower.
  timeout: 400_000,
  expect: { timeout: 60_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'shell', grepInvert: FULL_BROWSER, use: { launchOptions: headlessShellOptions } },
    { name: 'full', grep: FULL_BROWSER, use: { launchOptions } },
  ],
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'America/Toronto',
    reducedMotion: 'reduce',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
