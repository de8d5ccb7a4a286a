import { sortBy } from 'es-toolkit/array/sortBy';
import type { CalendarDay } from '../calendar/calendar-day';
import { BOOKED_LABELS } from '../exports/booked';
import { sumTotals, type Totals } from '../money/totals';
import type { Payment, PaymentMethod } from '../payments/payment';
import { isToDeclare, type OutsideTakings, takingsTotals } from './outside-takings';

const TRANSPORT = 'Transport de personnes';

/** One line of the « livre des recettes ». */
export interface Receipt extends Totals {
  day: CalendarDay;
  reference: string;
  payer: string;
  nature: string;
  method: PaymentMethod;
}

function paymentReceipts({ kind, paidOn, method, allocations }: Payment): Receipt[] {
  return allocations.map(({ invoiceNumber, clientName, vatBreakdown }) => ({
    ...sumTotals(vatBreakdown),
    day: paidOn,
    reference: invoiceNumber,
    payer: clientName,
    nature: kind === 'payment' ? TRANSPORT : BOOKED_LABELS[kind],
    method,
  }));
}

const takingsReceipt = (takings: OutsideTakings): Receipt => ({
  ...takingsTotals(takings),
  reference: takings.reference ?? '',
  payer: takings.source,
  nature: TRANSPORT,
  method: takings.method,
});

/**
 * By date. An undone payment stays, beside its reversal: the two may split their VAT a cent apart,
 * so a book without them would not add up to what is declared.
 */
export function receiptsBook(payments: Payment[], takings: OutsideTakings[]): Receipt[] {
  const receipts = [
    ...payments.flatMap(paymentReceipts),
    ...takings.filter(isToDeclare).map(takingsReceipt),
  ];
  return sortBy(receipts, ['day']);
}
