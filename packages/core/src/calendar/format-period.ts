import { upperFirst } from 'es-toolkit/string/upperFirst';
import { type CalendarDay, yearOf } from './calendar-day';
import { formatMonth } from './format-dates';

export type PeriodUnit = 'month' | 'quarter' | 'year';

/** `Mars 2027`, `1er trimestre 2027` or `Année 2027`. */
export function formatPeriod(day: CalendarDay, unit: PeriodUnit): string {
  if (unit === 'month') return upperFirst(formatMonth(day));
  if (unit === 'year') return `Année ${yearOf(day)}`;
  const quarter = Math.ceil(Number(day.slice(5, 7)) / 3);
  return `${quarter}${quarter === 1 ? 'er' : 'e'} trimestre ${yearOf(day)}`;
}
