import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './e2e/support/chromium';
import { folderOf, QUIET_EXPO } from './scripts/expo';

// With APP_PORT, the tests use the app that `npm run dev` is already serving there.
const port = Number(process.env.APP_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a test that hangs. The first page also waits for the app to be bundled.
  timeout: 240_000,
  expect: { timeout: 25_000 },
  use: {
    ...PHONE,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 25_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npx expo start --web --localhost --port ${port}`,
    cwd: folderOf('dev-web'),
    env: { ...QUIET_EXPO, CI: '1' },
    port,
    reuseExistingServer: Boolean(process.env.APP_PORT),
    timeout: 240_000,
  },
});
