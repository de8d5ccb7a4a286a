import { getYearRange } from '@vtc/core/calendar/calendar-day';
import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { type Receipt, receiptsBook } from '@vtc/core/declarations/receipts-book';
import type { Payment } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { between } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { type Columns, csvFile } from '../../downloads/csv';
import { type BulkThrottle, throttlePages } from '../../http/bulk-throttle';
import { paymentRecords, payments } from '../payments/tables';
import { outsideTakings, takingsRecords } from './tables';

const RECEIPT_COLUMNS: Columns<Receipt> = {
  'Date d’encaissement': ({ day }) => formatNumericDay(day),
  Référence: ({ reference }) => reference,
  Client: ({ payer }) => payer,
  Nature: ({ nature }) => nature,
  Montant: ({ gross }) => gross,
  'Mode de règlement': ({ method }) => PAYMENT_METHOD_LABELS[method],
  HT: ({ net }) => net,
  TVA: ({ vat }) => vat,
};

export async function readReceipts(
  read: DriverRead,
  year: number,
  throttle: BulkThrottle,
): Promise<Receipt[]> {
  const { from, to } = getYearRange(year);
  const paymentKeys = await read.db
    .select({ id: payments.id })
    .from(payments)
    .where(owned(read, payments, between(payments.paidOn, from, to)));
  const paymentIds = paymentKeys.map(({ id }) => id);
  const yearPayments: Payment[] = [];
  for await (const ids of throttlePages(paymentIds, throttle))
    yearPayments.push(...(await paymentRecords.findAll(read, ids)));

  const { collectedOn, id } = outsideTakings;
  const takings = await takingsRecords.findWhere(read, between(collectedOn, from, to), id);
  return receiptsBook(sortBy(yearPayments, ['sequence']), takings);
}

export async function* buildReceiptsCsv(
  read: DriverRead,
  year: number,
  throttle: BulkThrottle,
): AsyncGenerator<string> {
  const receipts = await readReceipts(read, year, throttle);
  yield* csvFile(RECEIPT_COLUMNS, throttlePages(receipts, throttle));
}
