import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function OrderScreen(_: { orderId: string }): ReactNode {
  return <Screen title="Order">{null}</Screen>;
}
