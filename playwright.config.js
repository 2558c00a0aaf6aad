import { defineConfig } from '@playwright/test';
import { quickLaunchOptions } from './scripts/browser.js';

export default defineConfig({
  testDir: 'e2e',
  workers: '100%',
  // With every core busy a tap can miss. A test that needs its second try is reported as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // The browser is far from London on purpose: no screen may depend on the phone's zone.
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: quickLaunchOptions,
  },
});
