import type { CreditNote } from '../credit-notes/credit-note';
import type { Invoice } from '../invoices/invoice';

export type BillingDocument = Invoice | CreditNote;

export const isCreditNote = (document: BillingDocument): document is CreditNote =>
  'invoiceId' in document;

export const isUnpaid = (document: BillingDocument): document is Invoice =>
  !isCreditNote(document) && document.balance > 0;
