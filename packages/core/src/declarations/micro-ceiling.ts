import { type CalendarDay, periodOf, shiftDay, yearOf } from '../calendar/calendar-day';
import { inForceOn } from '../law/dated';
import { MICRO_CEILINGS } from '../law/micro-enterprise';
import type { Cents } from '../money/cents';
import { type DayTotals, isNear, limitForYear, turnoverOf } from './turnover';

export interface CeilingWarning {
  /** The regime ends only after two years in a row above the ceiling. */
  level: 'near' | 'above' | 'aboveTwice';
  ceiling: Cents;
}

/** `collected` covers this year and the one before. */
export function microCeilingWarning(
  collected: readonly DayTotals[],
  today: CalendarDay,
  startedOn: CalendarDay | null,
): CeilingWarning | null {
  const ceilingOn = (day: CalendarDay): Cents =>
    limitForYear(inForceOn(MICRO_CEILINGS, day).ceiling, yearOf(day), startedOn);
  const turnoverOn = (day: CalendarDay): Cents => turnoverOf(collected, periodOf(day, 'year'));
  const isAbove = (day: CalendarDay): boolean => turnoverOn(day) > ceilingOn(day);

  const ceiling = ceilingOn(today);
  if (!isNear(turnoverOn(today), ceiling)) return null;
  if (!isAbove(today)) return { level: 'near', ceiling };
  return { level: isAbove(shiftDay(today, { years: -1 })) ? 'aboveTwice' : 'above', ceiling };
}
