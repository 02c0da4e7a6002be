import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_URL, PREVIEW_URL, stackEnvironment } from './e2e/support/stack.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM_PATH');
}

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.mjs',
  workers: Math.min(3, availableParallelism() - 1) || 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: {
    command: 'npm run dev -- --reset --no-phone --no-rivals',
    env: stackEnvironment,
    url: `${API_URL}/health`,
    timeout: 300_000,
    reuseExistingServer: Boolean(process.env.REUSE_TEST_STACK),
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
