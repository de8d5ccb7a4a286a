import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function DepositInvoiceScreen(_: { orderId: string }): ReactNode {
  return <Screen title="DepositInvoice">{null}</Screen>;
}
