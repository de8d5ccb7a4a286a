import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function HandoverScreen(_: { orderId: string }): ReactNode {
  return <Screen title="Handover">{null}</Screen>;
}
