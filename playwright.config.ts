import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve-preview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // The global setup sets PREVIEW_URL before the workers read this file.
    baseURL: process.env.PREVIEW_URL,
    // Without a GPU, Chromium emulates one, which is slower than its software compositor.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'capture-screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
