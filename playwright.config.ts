import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // Node loads these itself, as it does in production.
  build: { external: ['**/apps/server/**', '**/packages/contract/**'] },
  fullyParallel: true,
  // Each worker runs a browser and a server.
  workers: '75%',
  forbidOnly: true,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, screenshot: 'only-on-failure' },
});
