import { defineConfig } from '@playwright/test';
import './api/test/support/testClock.cjs';
import { quickLaunchOptions } from './scripts/browser.js';

export default defineConfig({
  testDir: 'e2e',
  workers: '100%',
  fullyParallel: true,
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
