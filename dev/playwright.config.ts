import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEFAULT_TIME_ZONE } from './demo/companySeeder';
import { LOCALE, VIEWPORT } from './e2e/harness/display';
import { getChromiumLaunchOptions } from './services/chromium';
import { OUTPUT_DIRECTORY } from './services/paths';

// The timeouts only end a test that hangs. Speed is measured by the benchmarks.
export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './e2e/harness/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  reporter: [['list'], ['./benchmark/harness/tableReporter.ts']],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: VIEWPORT,
    locale: LOCALE,
    timezoneId: DEFAULT_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: './e2e/flows' },
    { name: 'screenshots', testDir: './e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: './benchmark',
      workers: 1,
      timeout: 1_200_000,
      expect: { timeout: 60_000 },
      use: { actionTimeout: 60_000 },
    },
  ],
});
