import type { ReactNode } from 'react';
import { useHasElapsed } from './use-has-elapsed';

/** Renders `children` only after `delayMs`, so that a state that ends quickly does not flicker. */
export function Delayed({
  delayMs,
  children,
}: {
  delayMs: number;
  children: ReactNode;
}): ReactNode {
  return useHasElapsed(delayMs) && children;
}
