import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { paymentReference } from '@vtc/core/exports/accounting-entry';
import { BOOKED_LABELS, type BookedDocument, signedAmount } from '@vtc/core/exports/booked';
import type { Cents } from '@vtc/core/money/cents';
import { sumTotals, type TotalsAtRate } from '@vtc/core/money/totals';
import type { Allocation, Payment } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { negated } from '@vtc/core/vat/vat-breakdown';
import { formatRate, VatRate } from '@vtc/core/vat/vat-rate';
import { type Columns, csvFile } from '../../downloads/csv';
import type { ZipEntry } from '../../downloads/zip';
import type { Books } from './books';

/** Every rate has its columns, used or not, so an accountant sets an import up only once. */
function columnsByRate<Row>(breakdownOf: (row: Row) => TotalsAtRate[]): Columns<Row> {
  const columns: Columns<Row> = {};
  for (const rate of VatRate.values) {
    const amountOf = (row: Row, part: 'net' | 'vat'): Cents | null =>
      breakdownOf(row).find(({ vatRate }) => vatRate === rate)?.[part] ?? null;
    columns[rate === 0 ? 'HT sans TVA' : `HT à ${formatRate(rate)}`] = (row) =>
      amountOf(row, 'net');
    if (rate > 0) columns[`TVA à ${formatRate(rate)}`] = (row) => amountOf(row, 'vat');
  }
  return columns;
}

const SALES: Columns<BookedDocument> = {
  Numéro: (row) => row.number,
  Date: (row) => formatNumericDay(row.issuedOn),
  Type: (row) => BOOKED_LABELS[row.kind],
  Client: (row) => row.clientName,
  'Total HT': (row) => signedAmount(row, row.net),
  'Total TVA': (row) => signedAmount(row, row.vat),
  'Total TTC': (row) => signedAmount(row, row.gross),
  Échéance: (row) => (row.kind === 'creditNote' ? null : formatNumericDay(row.dueOn)),
  'Reste dû': (row) => (row.kind === 'creditNote' ? null : row.balance),
  'Facture d’origine': (row) => (row.kind === 'creditNote' ? row.invoiceNumber : null),
  ...columnsByRate(({ kind, vatBreakdown }: BookedDocument) =>
    kind === 'creditNote' ? vatBreakdown.map(negated) : vatBreakdown,
  ),
};

type Settlement = Allocation & { payment: Payment };

const PAYMENTS: Columns<Settlement> = {
  Pièce: (row) => paymentReference(row.payment),
  Date: (row) => formatNumericDay(row.payment.paidOn),
  Type: (row) => BOOKED_LABELS[row.payment.kind],
  'Moyen de paiement': (row) => PAYMENT_METHOD_LABELS[row.payment.method],
  Facture: (row) => row.invoiceNumber,
  Client: (row) => row.clientName,
  'Total HT': (row) => sumTotals(row.vatBreakdown).net,
  'Total TVA': (row) => sumTotals(row.vatBreakdown).vat,
  'Total TTC': (row) => row.amount,
  ...columnsByRate((row: Settlement) => row.vatBreakdown),
};

async function* settlements(books: Books): AsyncGenerator<Settlement[]> {
  for await (const page of books.payments()) {
    yield page.flatMap((payment) => payment.allocations.map((part) => ({ ...part, payment })));
  }
}

/** One row for each invoice and credit note. */
export function salesJournal(books: Books): ZipEntry {
  return { name: 'journal-des-ventes.csv', input: csvFile(SALES, books.documents()) };
}

/** One row for each invoice that a payment, a refund or a reversal concerns. */
export function paymentsJournal(books: Books): ZipEntry {
  return { name: 'journal-des-encaissements.csv', input: csvFile(PAYMENTS, settlements(books)) };
}
