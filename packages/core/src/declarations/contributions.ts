import { type CalendarDay, periodOf, shiftDay } from '../calendar/calendar-day';
import { inForceOn } from '../law/dated';
import { ACRE_RATES, CHAMBER_LEVIES, MICRO_RATES } from '../law/micro-enterprise';
import { type Cents, ZERO } from '../money/cents';
import { prorate } from '../money/prorate';
import { BASIS_POINTS } from '../vat/vat-rate';
import type { TaxSettings } from './tax-settings';

export interface Contribution {
  kind: 'social' | 'socialWithAcre' | 'training' | 'chamberLevy' | 'flatIncomeTax' | 'ownRate';
  rate: number;
  amount: Cents;
}

type Levy = Omit<Contribution, 'amount'>;

interface Situation {
  settings: TaxSettings;
  postcode: string;
  /** Any day of the month or quarter: the ACRE ends with a quarter, so it splits neither. */
  day: CalendarDay;
}

function socialLevy({ settings: { hasAcre, startedOn }, day }: Situation): Levy {
  if (hasAcre && startedOn) {
    const acre = inForceOn(ACRE_RATES, startedOn);
    const last = periodOf(shiftDay(startedOn, { months: 3 * acre.furtherQuarters }), 'quarter');
    if (day <= last.to) return { kind: 'socialWithAcre', rate: acre.social };
  }
  return { kind: 'social', rate: inForceOn(MICRO_RATES, day).social };
}

function leviesOf(situation: Situation): Levy[] {
  const { settings, postcode, day } = situation;
  if (settings.ownRate !== null) return [{ kind: 'ownRate', rate: settings.ownRate }];

  const { training, flatIncomeTax } = inForceOn(MICRO_RATES, day);
  const levies: Levy[] = [socialLevy(situation), { kind: 'training', rate: training }];
  if (settings.paysChamberLevy) {
    const { rate, byDepartment } = inForceOn(CHAMBER_LEVIES, day);
    levies.push({ kind: 'chamberLevy', rate: byDepartment[postcode.slice(0, 2)] ?? rate });
  }
  if (settings.paysFlatIncomeTax) levies.push({ kind: 'flatIncomeTax', rate: flatIncomeTax });
  return levies;
}

/** What a micro-entrepreneur should expect to pay. Nothing, if refunds outweigh the takings. */
export function estimateContributions(turnover: Cents, situation: Situation): Contribution[] {
  const base = turnover > 0 ? turnover : ZERO;
  return leviesOf(situation).map((levy) => ({
    ...levy,
    amount: prorate(base, { part: levy.rate, whole: BASIS_POINTS }),
  }));
}
