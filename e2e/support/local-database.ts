import type { Page } from '@playwright/test';

/** Queues the page's messages to its SQLite worker, until the returned function is called. */
export async function pauseLocalDatabase(page: Page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const queuedCalls = [];
    Worker.prototype.postMessage = function (...args) {
      queuedCalls.push(() => postMessage.apply(this, args));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const call of queuedCalls) call();
    };
  });
  return () => resumeHandle.evaluate((resume) => resume());
}
