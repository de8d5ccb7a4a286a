import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function RepeatOrderScreen(_: { orderId: string }): ReactNode {
  return <Screen title="RepeatOrder">{null}</Screen>;
}
