import { defineConfig } from '@playwright/test';

import { findChromium } from './support/find-chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '.output/results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    // Precaching would download every chunk in every test.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      // Neither a page nor a background service of Chromium can reach another host.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
