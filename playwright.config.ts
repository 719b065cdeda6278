import {defineConfig} from '@playwright/test';
import {PHONE, launchOptions} from './e2e/support/chromium';

const PORT = 5185;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: {timeout: 15_000},
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions,
  },
  webServer: {
    command: `npx vite build --logLevel error && npx vite preview --port ${PORT}`,
    port: PORT,
    timeout: 300_000,
  },
});
