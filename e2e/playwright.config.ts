import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'America/Toronto',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
