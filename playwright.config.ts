import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // globalSetup sets the variable, and each worker then loads this file again.
    baseURL: process.env.LABELIGHT_PREVIEW_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
