import { partition, uniq } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { CalendarDay } from '../calendar/calendar-day';
import type { Instant } from '../calendar/instant';
import type { Invoice, InvoiceLine } from '../invoices/invoice';
import { type Cents, cents, sumCents, ZERO } from '../money/cents';
import type { Allocation, Payment } from '../payments/payment';
import { PAYMENT_METHOD_LABELS } from '../payments/payment-method-labels';
import type { Profile } from '../profile/profile';
import type { VatRate } from '../vat/vat-rate';
import { BOOKED_LABELS, type Booked, type BookedDocument, signedAmount } from './booked';
import type { Accounts } from './export-request';

export interface Posting {
  account: keyof Accounts;
  /** Negative for a credit. */
  debit: Cents;
  label: string;
  vatRate?: VatRate;
  client?: Pick<Invoice, 'clientId' | 'clientName'>;
}

/** One balanced entry of double-entry books. */
export interface AccountingEntry {
  journal: 'sales' | 'bank' | 'cash';
  day: CalendarDay;
  recordedAt: Instant;
  reference: string;
  postings: Posting[];
}

export type VatOption = Pick<Profile, 'vatOnDebits'>;

/** A deposit is no sale: it waits in an account of its own until the final invoice deducts it. */
function netPostings(document: BookedDocument, label: string): Posting[] {
  const [deposits, sales] = partition(
    document.lines,
    ({ kind }) => kind === 'depositBilled' || kind === 'depositDeducted',
  );
  const byRate = (account: keyof Accounts, lines: InvoiceLine[]): Posting[] =>
    uniq(lines.map((line) => line.vatRate)).map((vatRate) => {
      const net = sumCents(lines, (line) => (line.vatRate === vatRate ? line.net : ZERO));
      return { account, debit: signedAmount(document, -net), label, vatRate };
    });
  return [...byRate('sales', sales), ...byRate('deposits', deposits)];
}

function documentEntry(document: BookedDocument, { vatOnDebits }: VatOption): AccountingEntry {
  const vatAccount = vatOnDebits ? 'collectedVat' : 'pendingVat';
  const label = `${BOOKED_LABELS[document.kind]} ${document.number} ${document.clientName}`;
  return {
    journal: 'sales',
    day: document.issuedOn,
    recordedAt: document.issuedAt,
    reference: document.number,
    postings: [
      {
        account: 'clients',
        debit: signedAmount(document, document.gross),
        label,
        client: document,
      },
      ...netPostings(document, label),
      ...document.vatBreakdown.map(({ vat, vatRate }): Posting => {
        return { account: vatAccount, debit: signedAmount(document, -vat), label, vatRate };
      }),
    ],
  };
}

/** VAT on services falls due when it is collected, unless the driver has opted for debits. */
function settlementPostings(
  allocation: Allocation,
  label: string,
  { vatOnDebits }: VatOption,
): Posting[] {
  const fallingDue = vatOnDebits ? [] : allocation.vatBreakdown;
  return [
    { account: 'clients', debit: cents(-allocation.amount), label, client: allocation },
    ...fallingDue.flatMap(({ vat, vatRate }): Posting[] => [
      { account: 'pendingVat', debit: vat, label, vatRate },
      { account: 'collectedVat', debit: cents(-vat), label, vatRate },
    ]),
  ];
}

export const paymentReference = ({ sequence }: Payment): string => `P-${sequence}`;

function paymentEntry(payment: Payment, option: VatOption): AccountingEntry {
  const journal = payment.method === 'cash' ? 'cash' : 'bank';
  const kind = BOOKED_LABELS[payment.kind];
  return {
    journal,
    day: payment.paidOn,
    recordedAt: payment.recordedAt,
    reference: paymentReference(payment),
    postings: [
      {
        account: journal,
        debit: payment.amount,
        label: `${kind} (${PAYMENT_METHOD_LABELS[payment.method]})`,
      },
      ...payment.allocations.flatMap((part) =>
        settlementPostings(part, `${kind} ${part.invoiceNumber} ${part.clientName}`, option),
      ),
    ],
  };
}

export function accountingEntry(booked: Booked, option: VatOption): AccountingEntry {
  const entry =
    'allocations' in booked ? paymentEntry(booked, option) : documentEntry(booked, option);
  invariant(sumCents(entry.postings, ({ debit }) => debit) === 0, 'an entry balances');
  return { ...entry, postings: entry.postings.filter(({ debit }) => debit !== 0) };
}
