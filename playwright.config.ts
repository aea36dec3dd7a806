import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

// PREVIEW_URL points the tests at a preview that is already running, in place of the exported one.
const previewPort = process.env.E2E_PORT ?? '8093';
const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './dev/testing/buildDevServer.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', timeout: 600_000 },
  ],
  webServer: {
    command: `npx expo serve dev/dist --port ${previewPort}`,
    url: previewUrl,
    reuseExistingServer: process.env.PREVIEW_URL !== undefined,
    env: { EXPO_OFFLINE: '1' },
  },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--font-render-hinting=none',
      ],
    },
  },
});
