import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function InvoicesScreen(): ReactNode {
  return <Screen title="Invoices">{null}</Screen>;
}
