import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function OrdersScreen(): ReactNode {
  return <Screen title="Orders">{null}</Screen>;
}
