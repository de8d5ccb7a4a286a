import type { DayRange } from '@vtc/core/calendar/calendar-day';
import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { type Receipt, receiptsBook } from '@vtc/core/declarations/receipts-book';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { between } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import type { Columns } from '../../downloads/csv';
import { paymentRecords, payments } from '../payments/tables';
import { outsideTakings, takingsRecords } from './tables';

export const RECEIPT_COLUMNS: Columns<Receipt> = {
  'Date d’encaissement': ({ day }) => formatNumericDay(day),
  Référence: ({ reference }) => reference,
  Client: ({ payer }) => payer,
  Nature: ({ nature }) => nature,
  Montant: ({ gross }) => gross,
  'Mode de règlement': ({ method }) => PAYMENT_METHOD_LABELS[method],
  HT: ({ net }) => net,
  TVA: ({ vat }) => vat,
};

export async function readReceipts(read: DriverRead, { from, to }: DayRange): Promise<Receipt[]> {
  const { collectedOn, id } = outsideTakings;
  return receiptsBook(
    await paymentRecords.findWhere(read, between(payments.paidOn, from, to), payments.sequence),
    await takingsRecords.findWhere(read, between(collectedOn, from, to), id),
  );
}
