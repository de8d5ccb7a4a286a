import { adjustableClock, CLOCK_OFFSET_HEADER } from '@vtc/core/test/adjustable-clock';
import type { Ports } from '../../src/ports/ports';

/** A clock that follows the dev server's, which each of its answers reports. */
export function devServerClock(
  memory?: Pick<Storage, 'getItem' | 'setItem'>,
): Pick<Ports, 'clock' | 'fetch'> {
  const clock = adjustableClock(Number(memory?.getItem(CLOCK_OFFSET_HEADER) ?? 0));
  return {
    clock,
    async fetch(url, init) {
      const response = await fetch(url, init);
      const offset = response.headers.get(CLOCK_OFFSET_HEADER);
      if (offset !== null) {
        clock.offsetMs = Number(offset);
        memory?.setItem(CLOCK_OFFSET_HEADER, offset);
      }
      return response;
    },
  };
}
