import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, chromiumPath, PHONE } from './e2e/support/chromium';

// A test's page lives for seconds, so optimizing its code costs more CPU than it saves.
const SHORT_LIVED_PAGE_ARGS = [
  '--js-flags=--no-opt --no-maglev --liftoff-only',
  '--disable-software-rasterizer',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a test that hangs.
  timeout: 240_000,
  expect: { timeout: 25_000 },
  use: {
    ...PHONE,
    baseURL: `http://localhost:${process.env.APP_PORT}`,
    actionTimeout: 25_000,
    launchOptions: {
      executablePath: chromiumPath(),
      args: [...CHROMIUM_ARGS, ...SHORT_LIVED_PAGE_ARGS],
    },
  },
});
