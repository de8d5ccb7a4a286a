import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';
import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** For a sheet, which can open under the finger. It starts disabled, so a double tap cannot press it. */
export function DestructiveButton(
  props: Pick<ComponentProps<typeof Button>, 'label' | 'isPending' | 'onPress'>,
): ReactNode {
  const isEnabled = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return <Button variant="danger" disabled={!isEnabled} {...props} />;
}
