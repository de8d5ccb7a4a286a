import { uniq } from 'es-toolkit/array/uniq';
import invariant from 'tiny-invariant';
import type { CalendarDay } from '../calendar/calendar-day';
import type { Instant } from '../calendar/instant';
import type { Invoice, InvoiceLine } from '../invoices/invoice';
import { type Cents, cents, sumCents, ZERO } from '../money/cents';
import type { Allocation, Payment } from '../payments/payment';
import { PAYMENT_METHOD_LABELS } from '../payments/payment-method-labels';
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

function getDepositParts(document: BookedDocument): Pick<InvoiceLine, 'vatRate' | 'net'>[] {
  if (document.kind === 'creditNote') return document.creditedDeposits;
  return document.lines.filter(
    ({ kind }) => kind === 'depositBilled' || kind === 'depositDeducted',
  );
}

/** A deposit is not a sale: it stays in the `deposits` account until a final invoice deducts it. */
function buildNetPostings(document: BookedDocument, label: string): Posting[] {
  const deposits = getDepositParts(document);
  const sales = [
    ...document.vatBreakdown,
    ...deposits.map(({ vatRate, net }) => ({ vatRate, net: cents(-net) })),
  ];
  const postByRate = (account: keyof Accounts, parts: typeof deposits): Posting[] =>
    uniq(parts.map((part) => part.vatRate)).map((vatRate) => {
      const net = sumCents(parts, (part) => (part.vatRate === vatRate ? part.net : ZERO));
      return { account, debit: signedAmount(document, -net), label, vatRate };
    });
  return [...postByRate('sales', sales), ...postByRate('deposits', deposits)];
}

function buildDocumentEntry(document: BookedDocument): AccountingEntry {
  const vatAccount = document.vatOnDebits ? 'collectedVat' : 'pendingVat';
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
      ...buildNetPostings(document, label),
      ...document.vatBreakdown.map(({ vat, vatRate }): Posting => {
        return { account: vatAccount, debit: signedAmount(document, -vat), label, vatRate };
      }),
    ],
  };
}

/** VAT on services falls due when it is collected, unless `allocation.vatOnDebits` is true. */
function buildSettlementPostings(allocation: Allocation, label: string): Posting[] {
  const vatDueAtPayment = allocation.vatOnDebits ? [] : allocation.vatBreakdown;
  return [
    { account: 'clients', debit: cents(-allocation.amount), label, client: allocation },
    ...vatDueAtPayment.flatMap(({ vat, vatRate }): Posting[] => [
      { account: 'pendingVat', debit: vat, label, vatRate },
      { account: 'collectedVat', debit: cents(-vat), label, vatRate },
    ]),
  ];
}

export const paymentReference = ({ sequence }: Payment): string => `P-${sequence}`;

function buildPaymentEntry(payment: Payment): AccountingEntry {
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
        buildSettlementPostings(part, `${kind} ${part.invoiceNumber} ${part.clientName}`),
      ),
    ],
  };
}

export function buildAccountingEntry(booked: Booked): AccountingEntry {
  const entry = 'allocations' in booked ? buildPaymentEntry(booked) : buildDocumentEntry(booked);
  invariant(sumCents(entry.postings, ({ debit }) => debit) === 0, 'an entry balances');
  return { ...entry, postings: entry.postings.filter(({ debit }) => debit !== 0) };
}
