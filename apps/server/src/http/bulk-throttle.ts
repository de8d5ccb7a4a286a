import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

/** A page is parsed and formatted synchronously, so its size bounds the delay of other requests. */
export const BULK_PAGE_SIZE = 25;

const TIME_SLICE_MS = 2;
const PAUSE_MS = 15;

/** Gives ordinary requests priority over bulk work on the same event loop. */
export interface BulkThrottle {
  /** Counts `request` as in flight until it settles. */
  trackRequest<Value>(request: Promise<Value>): Promise<Value>;
  /** Call between units of bulk work. Pauses once per time slice while a request is in flight. */
  yieldToRequests(): Promise<void>;
}

export function createBulkThrottle(): BulkThrottle {
  let inFlightCount = 0;
  let sliceStartMs = 0;
  return {
    trackRequest(request) {
      inFlightCount += 1;
      return request.finally(() => {
        inFlightCount -= 1;
      });
    },
    async yieldToRequests() {
      if (inFlightCount === 0 || performance.now() - sliceStartMs < TIME_SLICE_MS) return;
      await sleep(PAUSE_MS);
      sliceStartMs = performance.now();
    },
  };
}

/** Splits `items` into pages, and lets other requests run between two of them. */
export async function* throttlePages<Item>(
  items: Item[],
  throttle: BulkThrottle,
): AsyncGenerator<Item[]> {
  for (const page of chunk(items, BULK_PAGE_SIZE)) {
    yield page;
    // A new request is only accepted on the next turn of the event loop.
    await setImmediate();
    await throttle.yieldToRequests();
  }
}
