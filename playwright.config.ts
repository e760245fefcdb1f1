import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { browserOptions, phoneOptions } from './test/support/flows/browser';
import { layout } from './test/support/stack';

// `npm run test:emulated` starts the stack that these flows need, then runs them.
export default defineConfig({
  testDir: 'test/flows',
  testMatch: '**/*.spec.ts',
  outputDir: path.join(layout.dir, 'failures'),
  fullyParallel: true,
  workers: 2,
  // A stall on a shared CI machine shouldn't fail the run. A flow that needs this is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions: browserOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
