import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function CreditNoteScreen(_: { creditNoteId: string }): ReactNode {
  return <Screen title="CreditNote">{null}</Screen>;
}
