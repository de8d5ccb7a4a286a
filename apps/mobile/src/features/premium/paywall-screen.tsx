import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function PaywallScreen(_: { reason?: string }): ReactNode {
  return <Screen title="Paywall">{null}</Screen>;
}
