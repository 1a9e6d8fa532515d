import { defineConfig } from '@playwright/test';

import { findExecutable } from './dev/scripts/prerequisites';
import { ports } from './dev/scripts/environment';

const baseURL = `http://127.0.0.1:${ports.app}`;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 150_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  // A test that passes on its second run is reported as flaky.
  retries: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: { command: 'tsx dev/scripts/servePreview.ts', cwd: __dirname, url: baseURL },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
        '--allow-loopback-in-peer-connection',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
