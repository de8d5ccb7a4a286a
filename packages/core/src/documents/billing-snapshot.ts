import { pick } from 'es-toolkit/object/pick';
import type { CalendarDay } from '../calendar/calendar-day';
import type { Client } from '../clients/client';
import type { CreditNote } from '../credit-notes/credit-note';
import { sirenOf } from '../identifiers/siret';
import { frenchVatNumberOf } from '../identifiers/vat-number';
import type { Invoice, IssuedDocument } from '../invoices/invoice';
import { type Cents, cents, ZERO } from '../money/cents';
import type { Payment } from '../payments/payment';
import type { Profile } from '../profile/profile';
import { chargesVat, type LegalMentions, legalMentions } from './legal-mentions';
import { type Buyer, buyerOf, type Seller, sellerOf } from './parties';

const FROZEN_FIELDS = [
  'id',
  'number',
  'issuedAt',
  'issuedOn',
  'retainUntil',
  'lines',
  'vatBreakdown',
  'net',
  'vat',
  'gross',
] as const;

export type DocumentReference = Pick<IssuedDocument, 'number' | 'issuedOn'>;

interface FrozenDocument extends Pick<IssuedDocument, (typeof FROZEN_FIELDS)[number]> {
  seller: Seller;
  buyer: Buyer;
  mentions: LegalMentions;
}

/** All that an invoice or a credit note says, frozen at issue. Its files are made from this alone. */
export interface BillingSnapshot extends FrozenDocument {
  kind: Invoice['kind'] | 'creditNote' | 'depositCreditNote';
  dueOn: CalendarDay;
  /** What was already paid at issue, as when an invoice replaces one that was part paid. */
  prepaid: Cents;
  /** Set when the invoice was already paid in full as it was issued. */
  payment: Pick<Payment, 'paidOn' | 'method'> | null;
  /** The deposit invoices that it deducts. */
  deposits: DocumentReference[];
  /** The fully credited invoices of the same orders and client. */
  replacedInvoices: DocumentReference[];
  /** The invoice that a credit note corrects. */
  credited: (DocumentReference & { reason: string }) | null;
}

interface InvoiceFacts {
  profile: Profile;
  client: Client;
  invoice: IssuedDocument & Pick<Invoice, 'kind' | 'dueOn' | 'paid'>;
  payment?: BillingSnapshot['payment'];
  deposits?: readonly DocumentReference[];
  replacedInvoices?: readonly DocumentReference[];
}

interface CreditNoteFacts {
  profile: Profile;
  creditNote: CreditNote;
  /** The credit note goes to the buyer that this invoice names, whatever became of the client. */
  credited: BillingSnapshot;
}

const referenceTo = ({ number, issuedOn }: DocumentReference): DocumentReference => ({
  number,
  issuedOn,
});

function freeze(document: IssuedDocument, profile: Profile, buyer: Buyer): FrozenDocument {
  const seller = sellerOf(profile);
  // A driver who has gone back to the franchise still charges VAT on earlier rides.
  if (chargesVat(document)) seller.vatNumber ??= frenchVatNumberOf(sirenOf(seller.siret));
  const mentions = legalMentions(
    { ...profile, vatOnDebits: document.vatOnDebits },
    buyer,
    document,
  );
  return { ...pick(document, FROZEN_FIELDS), seller, buyer, mentions };
}

export function invoiceSnapshot(facts: InvoiceFacts): BillingSnapshot {
  const { profile, client, invoice, payment, deposits = [], replacedInvoices = [] } = facts;
  return {
    ...freeze(invoice, profile, buyerOf(client)),
    kind: invoice.kind,
    dueOn: invoice.dueOn,
    prepaid: payment ? invoice.gross : invoice.paid,
    payment: payment ? pick(payment, ['paidOn', 'method']) : null,
    deposits: deposits.map(referenceTo),
    replacedInvoices: replacedInvoices.map(referenceTo),
    credited: null,
  };
}

export function creditNoteSnapshot({
  profile,
  creditNote,
  credited,
}: CreditNoteFacts): BillingSnapshot {
  return {
    ...freeze(creditNote, profile, credited.buyer),
    kind: credited.kind === 'depositInvoice' ? 'depositCreditNote' : 'creditNote',
    dueOn: creditNote.issuedOn,
    prepaid: ZERO,
    payment: null,
    deposits: [],
    replacedInvoices: [],
    credited: { ...referenceTo(credited), reason: creditNote.reason },
  };
}

export const amountDue = ({ gross, prepaid }: BillingSnapshot): Cents => cents(gross - prepaid);

export const awaitsPayment = (snapshot: BillingSnapshot): boolean =>
  !snapshot.credited && amountDue(snapshot) > 0;
