import { type BrowserContext, test as base, expect } from '@playwright/test';
import { A_MONDAY_MORNING } from '@vtc/server/test/support/examples';
import { scratchStorage } from '@vtc/server/test/support/scratch-storage';
import { spawnDevServer } from '@vtc/server/test/support/server-process';
import type { TestDriver } from '@vtc/server/test/support/test-driver';
import { openPhone, type Phone } from './phone';

// The browser reports each refused request, and React Navigation still uses a deprecated prop.
const NOT_OURS = /Failed to load resource|props\.pointerEvents is deprecated/;

/** Marks an edge case of a screen that another test covers. `npm run test:extended` runs it. */
export const EXTENDED = { tag: '@extended' };

interface PerTest {
  /** Opens the app on a new phone, signed in as `driver` if one is given. */
  phoneOf(driver?: TestDriver, beforeLaunch?: (context: BrowserContext) => unknown): Promise<Phone>;
  mondayMorning: undefined;
}

export const test = base.extend<PerTest, { server: Awaited<ReturnType<typeof spawnDevServer>> }>({
  server: [
    async ({ browserName: _ }, use) => {
      const storage = await scratchStorage();
      const server = await spawnDevServer(storage);
      await use(server);
      await server.stop('SIGKILL');
      await storage.discard();
    },
    { scope: 'worker' },
  ],

  mondayMorning: [
    async ({ server }, use) => {
      await server.setClock(A_MONDAY_MORNING);
      await use(undefined);
    },
    { auto: true },
  ],

  async phoneOf({ browser, server }, use) {
    const contexts = [];
    const complaints = [];
    await use(async (driver, beforeLaunch) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (thrown) => complaints.push(thrown.error().stack));
      context.on('console', (message) => {
        const isComplaint =
          ['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text());
        if (isComplaint) complaints.push(message.text());
      });
      await beforeLaunch?.(context);
      return openPhone(context, server.url, driver);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'errors and warnings in the browser console').toEqual([]);
  },
});

export { expect };
