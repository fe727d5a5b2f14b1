import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PREVIEW_PORT = 4173;

/** PREVIEW_URL selects a running server, such as `npm run dev`, instead of the built preview. */
const externalUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  use: {
    baseURL: externalUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts', timeout: 600_000 },
  ],
  webServer: externalUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --etag --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
