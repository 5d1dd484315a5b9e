import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './test/e2e/support/browser';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `npm run preview -- --port ${port} --quiet`, port },
});
