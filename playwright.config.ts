import { defineConfig } from '@playwright/test';
import { chromiumPath } from './tools/scripts/chromium';

export default defineConfig({
  testDir: 'tools/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    actionTimeout: 20_000,
    // The service worker stores the 30 MB OCR engine, so only the tests that need it allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
