import type { CreditNote } from '../credit-notes/credit-note';
import type { Invoice } from '../invoices/invoice';
import { type Cents, cents } from '../money/cents';
import type { Payment } from '../payments/payment';

export type BookedDocument = Invoice | (CreditNote & { kind: 'creditNote' });

/** What the books record. */
export type Booked = BookedDocument | Payment;

export const BOOKED_LABELS: Record<Booked['kind'], string> = {
  invoice: 'Facture',
  depositInvoice: 'Facture d’acompte',
  creditNote: 'Avoir',
  payment: 'Paiement',
  refund: 'Remboursement',
  reversal: 'Annulation',
};

/** One of a document's amounts as it counts towards sales, so negative for a credit note. */
export const signedAmount = (document: BookedDocument, amount: number): Cents =>
  cents(document.kind === 'creditNote' ? -amount : amount);
