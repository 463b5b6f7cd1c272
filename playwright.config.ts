import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getEnvironment } from './scripts/local/environment';
import { findChromium } from './scripts/local/prerequisites';

const environment = getEnvironment('test');
Object.assign(process.env, environment.variables);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: path.join(environment.stateDirectory, 'results'),
  // The tests share one emulator project and one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.AYARI_WEB_URL,
    actionTimeout: 20_000,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
});
