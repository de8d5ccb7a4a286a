import { type BillingDocument, isCreditNote } from '@vtc/core/documents/billing-document';
import { memo, type ReactNode } from 'react';
import { CreditNoteRow } from '../credit-notes/credit-note-row';
import { InvoiceRow } from './invoice-row';

export const DocumentRow = memo(function DocumentRow({
  document,
  hidesClient,
}: {
  document: BillingDocument;
  hidesClient?: boolean;
}): ReactNode {
  if (isCreditNote(document))
    return <CreditNoteRow creditNote={document} hidesClient={hidesClient} />;
  return <InvoiceRow invoice={document} hidesClient={hidesClient} />;
});
