import { type CalendarDay, type DayRange, periodOf, shiftDay } from '../calendar/calendar-day';
import { inForceOn } from '../law/dated';
import { type Frequency, REPORTING_FREQUENCIES } from '../law/e-reporting';
import { type VatRegime, vatRegimeOn } from '../vat/vat-regime';
import type { VatReturns } from './connection';
import type { ReportKind } from './transmission';

interface Taxpayer {
  vatRegimes: readonly VatRegime[];
  vatReturns: VatReturns;
}

const PERIODS: Record<Frequency, (day: CalendarDay) => DayRange> = {
  tenDays(day) {
    const { from, to } = periodOf(day, 'month');
    const the = (date: number): CalendarDay => shiftDay(from, { days: date - 1 });
    if (day <= the(10)) return { from, to: the(10) };
    return day <= the(20) ? { from: the(11), to: the(20) } : { from: the(21), to };
  },
  month: (day) => periodOf(day, 'month'),
  twoMonths(day) {
    const isSecondMonth = Number(day.slice(5, 7)) % 2 === 0;
    const from = shiftDay(periodOf(day, 'month').from, { months: isSecondMonth ? -1 : 0 });
    return { from, to: shiftDay(from, { months: 2, days: -1 }) };
  },
};

export function reportingFrequencies(
  { vatRegimes, vatReturns }: Taxpayer,
  day: CalendarDay,
): Record<ReportKind, Frequency> {
  const regime = vatRegimeOn(vatRegimes, day).vatRate === 0 ? 'vatExempt' : vatReturns;
  return inForceOn(REPORTING_FREQUENCIES, day)[regime];
}

/**
 * The period whose report takes an entry of that day. Periods already `opened` keep their bounds
 * when the regime changes and new ones fit around them, so no day is ever in two reports.
 */
export function reportingPeriod(
  kind: ReportKind,
  day: CalendarDay,
  taxpayer: Taxpayer,
  opened: readonly DayRange[],
): DayRange {
  let { from, to } = PERIODS[reportingFrequencies(taxpayer, day)[kind]](day);
  for (const other of opened) {
    if (other.from <= day && day <= other.to) return { from: other.from, to: other.to };
    if (from <= other.to && other.to < day) from = shiftDay(other.to, { days: 1 });
    if (day < other.from && other.from <= to) to = shiftDay(other.from, { days: -1 });
  }
  return { from, to };
}

/** A report leaves as soon as its period is over, well inside the time that the law allows. */
export const reportDueOn = ({ to }: DayRange): CalendarDay => shiftDay(to, { days: 1 });
