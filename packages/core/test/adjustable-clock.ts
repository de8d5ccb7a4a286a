import type { Clock } from '../src/calendar/clock';
import { instant } from '../src/calendar/instant';

export const CLOCK_OFFSET_HEADER = 'dev-clock-offset';

export interface AdjustableClock extends Clock {
  /** How far ahead of the real time it runs. */
  offsetMs: number;
}

export function adjustableClock(offsetMs = 0): AdjustableClock {
  const clock = { offsetMs, now: () => instant(Date.now() + clock.offsetMs) };
  return clock;
}
