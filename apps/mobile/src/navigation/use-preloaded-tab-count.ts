import { startTransition, useEffect, useState } from 'react';
import { navigation } from './navigate';

const PRELOAD_INTERVAL_MS = 500;

/**
 * How many tabs are mounted before their first visit. It grows from 1 to `tabCount`, and pauses
 * while a screen is open above the tabs, so that preloading never slows the booking proof or a form.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const [preloadedCount, setPreloadedCount] = useState(1);
  useEffect(() => {
    if (preloadedCount >= tabCount) return;
    const timer = setInterval(() => {
      const areTabsOnTop = navigation.getRootState()?.index === 0;
      if (areTabsOnTop) startTransition(() => setPreloadedCount(preloadedCount + 1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [preloadedCount, tabCount]);
  return preloadedCount;
}
