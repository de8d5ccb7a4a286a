import type { CreditNote } from '../credit-notes/credit-note';
import type { Invoice, InvoiceLine } from '../invoices/invoice';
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

/**
 * A part credit prints one plain line per rate, and the books need to know more. On a deposit invoice
 * it takes back a deposit, not a sale. If it `endsInvoice`, the deposits deducted there wait again.
 */
export function bookedCredit(
  note: CreditNote,
  invoice: Invoice | undefined,
  endsInvoice: boolean,
): BookedDocument {
  const booked = { ...note, kind: 'creditNote' } as const;
  if (invoice?.kind === 'depositInvoice') {
    return { ...booked, lines: note.lines.map((line) => ({ ...line, kind: 'depositBilled' })) };
  }
  if (!invoice || !endsInvoice || note.gross === invoice.gross) return booked;
  const freed = invoice.lines.flatMap((line): InvoiceLine[] =>
    line.kind === 'depositDeducted'
      ? [line, { ...line, kind: 'credit', net: cents(-line.net) }]
      : [],
  );
  return { ...booked, lines: [...note.lines, ...freed] };
}
