import { CHROMIUM } from '@perron/dev/testing/chromium';
import { defineConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: CHROMIUM },
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Far from the network's zone, so that a time shown in the browser's zone fails every test.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build-app', testMatch: 'support/build-app.ts', timeout: BUILD_TIMEOUT_MS },
    { name: 'build-panel', testMatch: 'support/build-panel.ts', timeout: BUILD_TIMEOUT_MS },
    {
      name: 'app',
      testIgnore: ['panel*', 'release*'],
      dependencies: ['build-app', 'build-panel'],
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'panel', testMatch: 'panel*.spec.ts', dependencies: ['build-panel'] },
    {
      name: 'release',
      testMatch: 'release*.spec.ts',
      dependencies: ['build-panel'],
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
