import type { DayRange } from '../calendar/calendar-day';
import type { Cents } from '../money/cents';
import type { TotalsAtRate } from '../money/totals';
import { sumByRate } from '../vat/vat-breakdown';
import { isToDeclare, type OutsideTakings, takingsTotals } from './outside-takings';
import { type DayTotals, turnoverOf, within } from './turnover';

export interface Revenue {
  /** By payment date, net of refunds. */
  paid: DayTotals[];
  /** By the date on which VAT is due: issue date if `vatOnDebits`, else payment date. */
  taxable: DayTotals[];
  takings: OutsideTakings[];
}

export interface PeriodFigures {
  turnover: Cents;
  /** The part of `turnover` that was earned outside the app. */
  outsideTurnover: Cents;
  vatByRate: TotalsAtRate[];
}

/** What there is to declare for a month or a quarter. */
export function periodFigures(
  { paid, taxable, takings }: Revenue,
  period: DayRange,
): PeriodFigures {
  const outside = takings.filter(isToDeclare).map(takingsTotals);
  const taxableByRate = sumByRate(within([...taxable, ...outside], period));
  return {
    turnover: turnoverOf([...paid, ...outside], period),
    outsideTurnover: turnoverOf(outside, period),
    vatByRate: taxableByRate.filter(({ vatRate, net, vat }) => vatRate > 0 && (net || vat)),
  };
}

/** All that counts towards the yearly thresholds. */
export const allCollected = ({ paid, takings }: Revenue): DayTotals[] => [
  ...paid,
  ...takings.map(takingsTotals),
];
