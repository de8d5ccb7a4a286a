import type { ReactNode } from 'react';
import { CreditNoteRow } from '../credit-notes/credit-note-row';
import { InvoiceRow } from './invoice-row';
import type { BillingDocument } from './queries';

export function DocumentRow({ document }: { document: BillingDocument }): ReactNode {
  if ('invoiceId' in document) return <CreditNoteRow creditNote={document} />;
  return <InvoiceRow invoice={document} />;
}
