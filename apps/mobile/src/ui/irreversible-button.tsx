import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';
import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** It can appear under the finger, so it ignores the second tap of a double tap. */
export function IrreversibleButton(
  props: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'isPending' | 'onPress'>,
): ReactNode {
  const hasTimedOut = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return <Button variant="danger" isInert={!hasTimedOut} {...props} />;
}
