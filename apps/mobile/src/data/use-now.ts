import type { Instant } from '@vtc/core/calendar/instant';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { syncStatusAtom } from '../session/atoms';
import { usePorts } from '../session/contexts';

const minuteOf = (moment: Instant): string => moment.slice(0, 16);

/** The time to show, right to the minute. To stamp a record, ask the clock port instead. */
export function useNow(): Instant {
  const { clock } = usePorts();
  const store = useStore();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = (): void =>
      setNow((shown) => (minuteOf(shown) === minuteOf(clock.now()) ? shown : clock.now()));
    const timer = setInterval(tick, 5_000);
    // Timers sleep with the app; the sync that follows waking up does not wait for them.
    const unsubscribe = store.sub(syncStatusAtom, tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, store]);
  return now;
}
