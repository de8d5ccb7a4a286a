import { type ReactNode, useEffect, useState } from 'react';

/** Renders `children` only after `delayMs`, so that a state that ends quickly does not flicker. */
export function Delayed({
  delayMs,
  children,
}: {
  delayMs: number;
  children: ReactNode;
}): ReactNode {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed && children;
}
