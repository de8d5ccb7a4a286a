import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { type CalendarDay, periodOf, shiftDay, yearOf } from '../calendar/calendar-day';
import { inForceOn } from '../law/dated';
import { VAT_EXEMPT_LIMITS } from '../law/vat-exempt-limits';
import type { Cents } from '../money/cents';
import type { Profile } from '../profile/profile';
import { isWithoutVat } from '../vat/territory-rates';
import { vatRegimeOn } from '../vat/vat-regime';
import { type DayTotals, isNear, limitForYear, turnoverOf, within } from './turnover';

/** The franchise ends, and rides carry VAT from `vatFrom` on. */
interface Crossing {
  limit: 'base' | 'upper';
  year: number;
  vatFrom: CalendarDay;
}

interface FranchiseYear {
  turnover: Cents;
  base: Cents;
  upper: Cents;
  crossing: Crossing | null;
}

export interface FranchiseGauge extends FranchiseYear {
  previousTurnover: Cents;
  isNear: boolean;
}

/** A day counts as a whole, so a payment and its reversal never cross anything. */
function firstDayAbove(collected: DayTotals[], limit: Cents): CalendarDay | undefined {
  const byDay = groupBy(collected, ({ day }) => day);
  let total = 0;
  for (const day of uniq(collected.map((each) => each.day)).sort()) {
    total += sumBy(byDay[day] ?? [], ({ net }) => net);
    if (total > limit) return day;
  }
  return undefined;
}

function franchiseYear(
  collected: readonly DayTotals[],
  day: CalendarDay,
  startedOn: CalendarDay | null,
): FranchiseYear {
  const year = yearOf(day);
  const period = periodOf(day, 'year');
  const limits = inForceOn(VAT_EXEMPT_LIMITS, day);
  const figures = {
    turnover: turnoverOf(collected, period),
    base: limitForYear(limits.base, year, startedOn),
    upper: limitForYear(limits.upper, year, startedOn),
  };
  const crossedOn = firstDayAbove(within(collected, period), figures.upper);
  if (crossedOn) return { ...figures, crossing: { limit: 'upper', year, vatFrom: crossedOn } };
  if (figures.turnover <= figures.base) return { ...figures, crossing: null };
  const vatFrom = shiftDay(period.to, { days: 1 });
  return { ...figures, crossing: { limit: 'base', year, vatFrom } };
}

/** `collected` covers this year and the one before. */
export function franchiseGauge(
  collected: readonly DayTotals[],
  today: CalendarDay,
  startedOn: CalendarDay | null,
): FranchiseGauge {
  const previous = franchiseYear(collected, shiftDay(today, { years: -1 }), startedOn);
  const current = franchiseYear(collected, today, startedOn);
  return {
    ...current,
    previousTurnover: previous.turnover,
    crossing: previous.crossing ?? current.crossing,
    isNear: isNear(current.turnover, current.base),
  };
}

/** In Guyane and Mayotte a driver charges no VAT either, but has no threshold to watch. */
export function isUnderFranchise(
  { vatRegimes, address }: Pick<Profile, 'vatRegimes' | 'address'>,
  day: CalendarDay,
): boolean {
  return !isWithoutVat(address.postcode) && vatRegimeOn(vatRegimes, day).vatRate === 0;
}
