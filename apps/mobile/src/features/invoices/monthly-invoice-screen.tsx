import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MonthlyInvoiceScreen(_: { clientId?: string; month?: string }): ReactNode {
  return <Screen title="MonthlyInvoice">{null}</Screen>;
}
