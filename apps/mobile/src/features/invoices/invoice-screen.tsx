import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function InvoiceScreen(_: { invoiceId: string }): ReactNode {
  return <Screen title="Invoice">{null}</Screen>;
}
