import { DateTime } from 'luxon';
import { type CalendarDay, type DayRange, yearOf } from '../calendar/calendar-day';
import { type Cents, sumCents } from '../money/cents';
import { prorate } from '../money/prorate';
import type { TotalsAtRate } from '../money/totals';

export type DayTotals = TotalsAtRate & { day: CalendarDay };

export function within<Item extends { day: CalendarDay }>(
  items: readonly Item[],
  { from, to }: DayRange,
): Item[] {
  return items.filter(({ day }) => from <= day && day <= to);
}

/** What was collected, HT: the figure that URSSAF asks for and that thresholds are held against. */
export function turnoverOf(collected: readonly DayTotals[], period: DayRange): Cents {
  return sumCents(within(collected, period), ({ net }) => net);
}

/** In a business's first year, a yearly limit shrinks to the days on which the business exists. */
export function limitForYear(limit: Cents, year: number, startedOn: CalendarDay | null): Cents {
  if (!startedOn || yearOf(startedOn) !== year) return limit;
  const { ordinal, daysInYear } = DateTime.fromISO(startedOn, { zone: 'utc' });
  return prorate(limit, { part: daysInYear - ordinal + 1, whole: daysInYear });
}

/** From 80 % of a yearly limit, which leaves a full-time driver about two months. */
export const isNear = (turnover: Cents, limit: Cents): boolean => turnover * 5 >= limit * 4;
