import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/lib/chromium.mjs';

// Not the app's own port, so that tests can run while it is in use.
const PORT = 4861;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    // Only the tests of offline use need it, and it would hide a page's requests from the others.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: {
    command: `node scripts/serve.mjs ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
  },
});
