import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/node/chromium';

const PREVIEW_PORT = 8090;

export default defineConfig({
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? 'output/e2e',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  workers: 2,
  // The report still names a test that needed its second try.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts' },
  ],
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  // PREVIEW_URL names a preview that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run --silent serve:preview -- --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
