import { defineConfig } from '@playwright/test';
import { BROWSER_LAUNCH_OPTIONS } from './test/support/browser';

export default defineConfig({
  testDir: 'test/flows',
  globalSetup: './test/flows/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: BROWSER_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
