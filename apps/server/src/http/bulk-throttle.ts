import { setTimeout as sleep } from 'node:timers/promises';

const TIME_SLICE_MS = 2;
const PAUSE_MS = 15;

/** Gives ordinary requests priority over a long download on the same event loop. */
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
