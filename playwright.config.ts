import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE_CONTEXT } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
