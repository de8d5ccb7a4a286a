import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { formatPeriod } from '@vtc/core/calendar/format-period';
import { paymentReference } from '@vtc/core/exports/accounting-entry';
import { BOOKED_LABELS } from '@vtc/core/exports/booked';
import { sumTotals, type Totals, type TotalsAtRate } from '@vtc/core/money/totals';
import type { Payment } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { negated, sumByRate } from '@vtc/core/vat/vat-breakdown';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { groupBy, sortBy } from 'es-toolkit';
import { type Columns, csvFile } from '../../../downloads/csv';
import type { Link } from '../read-links';

type Chained = Link['record'];

const isPayment = (record: Chained): record is Payment => 'paidOn' in record;

/** Signed, so a credit note's is negative. */
function breakdownOf(record: Chained): TotalsAtRate[] {
  if (isPayment(record)) return record.allocations.flatMap(({ vatBreakdown }) => vatBreakdown);
  return 'kind' in record ? record.vatBreakdown : record.vatBreakdown.map(negated);
}

function invoicesConcerned(record: Chained): string | null {
  if (isPayment(record)) return record.allocations.map((part) => part.invoiceNumber).join(' ');
  return 'invoiceNumber' in record ? record.invoiceNumber : null;
}

const AMOUNTS: Columns<Totals> = {
  HT: ({ net }) => net,
  TVA: ({ vat }) => vat,
  TTC: ({ gross }) => gross,
};

const ENTRIES: Columns<Link & Totals> = {
  Rang: ({ position }) => String(position),
  'Enregistré le (UTC)': ({ record }) => (isPayment(record) ? record.recordedAt : record.issuedAt),
  Type: ({ record }) => BOOKED_LABELS['kind' in record ? record.kind : 'creditNote'],
  Pièce: ({ record }) => (isPayment(record) ? paymentReference(record) : record.number),
  Date: ({ record }) => formatNumericDay(isPayment(record) ? record.paidOn : record.issuedOn),
  Factures: ({ record }) => invoicesConcerned(record),
  'Moyen de paiement': ({ record }) =>
    isPayment(record) ? PAYMENT_METHOD_LABELS[record.method] : null,
  ...AMOUNTS,
  Empreinte: ({ hash }) => hash,
};

const TOTALS: Columns<Totals & { period: string; rate: string | null }> = {
  'Mois du paiement': ({ period }) => period,
  'Taux de TVA': ({ rate }) => rate,
  ...AMOUNTS,
};

async function* addTotals(pages: AsyncIterable<Link[]>): AsyncGenerator<(Link & Totals)[]> {
  for await (const links of pages)
    yield links.map((link) => ({ ...link, ...sumTotals(breakdownOf(link.record)) }));
}

export function buildEntriesCsv(pages: AsyncIterable<Link[]>): AsyncIterable<string> {
  return csvFile(ENTRIES, addTotals(pages));
}

/** Payments by month and VAT rate, then all together. */
export function buildTotalsCsv(links: Link[]): AsyncIterable<string> {
  const payments = sortBy(links.map(({ record }) => record).filter(isPayment), ['paidOn']);
  const months = groupBy(payments, ({ paidOn }) => formatPeriod(paidOn, 'month'));
  const rows = Object.entries(months).flatMap(([period, ofMonth]) =>
    sumByRate(ofMonth.flatMap(breakdownOf)).map((totals) => ({
      ...totals,
      period,
      rate: formatRate(totals.vatRate),
    })),
  );
  const total = { ...sumTotals(rows), period: 'Total', rate: null };
  return csvFile(TOTALS, [[...rows, total]]);
}
