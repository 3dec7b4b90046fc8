import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/server/ports';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      use: { screenshot: 'only-on-failure' },
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 900_000,
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        screenshot: 'only-on-failure',
      },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
