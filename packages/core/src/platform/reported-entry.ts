import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { CalendarDay } from '../calendar/calendar-day';
import type { BillingSnapshot } from '../documents/billing-snapshot';
import type { Id } from '../identifiers/id';
import type { Cents } from '../money/cents';
import { sumTotals, type TotalsAtRate } from '../money/totals';
import type { Allocation, Payment } from '../payments/payment';
import { negated, sumByRate } from '../vat/vat-breakdown';

/** A sale or a payment as the tax office counts it. Credits and refunds are below zero. */
export interface ReportedEntry {
  /** The document that is issued, or the invoice that is paid. */
  documentId: Id;
  day: CalendarDay;
  vatBreakdown: TotalsAtRate[];
  /** Businesses are reported invoice by invoice. Consumers are only totalled, and never named. */
  isItemised: boolean;
  /** Set on a sale: the option in force when its document was issued. */
  vatOnDebits?: boolean;
}

export interface DayTotal extends Pick<ReportedEntry, 'day' | 'vatBreakdown' | 'vatOnDebits'> {
  count: number;
}

function entryFor(
  { id, buyer }: BillingSnapshot,
  day: CalendarDay,
  vatBreakdown: TotalsAtRate[],
): ReportedEntry {
  return { documentId: id, day, vatBreakdown, isItemised: buyer.category !== 'consumer' };
}

export function saleEntry(document: BillingSnapshot): ReportedEntry {
  const { issuedOn, credited, vatBreakdown, mentions } = document;
  const entry = entryFor(document, issuedOn, credited ? vatBreakdown.map(negated) : vatBreakdown);
  return { ...entry, vatOnDebits: Boolean(mentions.vatOnDebits) };
}

export function paymentEntry(
  invoice: BillingSnapshot,
  { paidOn }: Payment,
  { vatBreakdown }: Allocation,
): ReportedEntry {
  return entryFor(invoice, paidOn, vatBreakdown);
}

export const grossOf = ({ vatBreakdown }: ReportedEntry): Cents => sumTotals(vatBreakdown).gross;

/**
 * One total per day and VAT option, oldest first. A day whose entries cancel out stays, at zero,
 * so that a correction says so.
 */
export function totalsByDay(entries: readonly ReportedEntry[]): DayTotal[] {
  const groups = groupBy(
    sortBy(entries, ['day']),
    ({ day, vatOnDebits = false }) => `${day} ${vatOnDebits}`,
  );
  return Object.values(groups).flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const vatBreakdown = sumByRate(group.flatMap((entry) => entry.vatBreakdown));
    return { day: first.day, vatOnDebits: first.vatOnDebits, count: group.length, vatBreakdown };
  });
}
