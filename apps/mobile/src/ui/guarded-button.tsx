import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';
import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Ignores presses for `DOUBLE_TAP_TIMEOUT_MS` after mount. For a button that can appear under the finger. */
export function GuardedButton(props: Omit<ComponentProps<typeof Button>, 'isInert'>): ReactNode {
  const hasTimedOut = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return <Button {...props} isInert={!hasTimedOut} />;
}
