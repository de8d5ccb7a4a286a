import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createBulkThrottle } from './bulk-throttle';

/** The second promise wins the race only if the first one is still pending. */
const isPaused = (throttle) =>
  Promise.race([throttle.yieldToRequests(), Promise.resolve(true)]).then(Boolean);

test('bulk work pauses while a request is in flight', async () => {
  const throttle = createBulkThrottle();

  throttle.trackRequest(new Promise(noop));

  expect(await isPaused(throttle)).toBe(true);
});

test('a rejected request is no longer counted as in flight', async () => {
  const throttle = createBulkThrottle();

  await throttle.trackRequest(Promise.reject(new Error('handler failed'))).catch(noop);

  expect(await isPaused(throttle)).toBe(false);
});
