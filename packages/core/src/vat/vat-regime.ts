import invariant from 'tiny-invariant';
import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { VatRate } from './vat-rate';

/** A driver's usual rate from a day on; zero is the franchise. The first regime has no start. */
export const VatRegime = z.object({ since: CalendarDay.nullable(), vatRate: VatRate });
export type VatRegime = z.infer<typeof VatRegime>;

export function vatRegimeOn(history: readonly VatRegime[], day: CalendarDay): VatRegime {
  const regime = history.findLast(({ since }) => since === null || since <= day);
  invariant(regime, 'the first VAT regime has no start date');
  return regime;
}

/**
 * If `regime` only repeats the rate of an earlier switch in `history`, the change that undoes that
 * switch. Applying it before `regime` moves the switch to `regime.since`.
 */
export function findSwitchReversal(
  history: readonly VatRegime[],
  regime: VatRegime & { since: CalendarDay },
): (VatRegime & { since: CalendarDay }) | undefined {
  const current = vatRegimeOn(history, regime.since);
  const previous = history[history.indexOf(current) - 1];
  if (!previous || !current.since) return undefined;
  const isRepeated = current.vatRate === regime.vatRate && current.since < regime.since;
  return isRepeated ? { since: current.since, vatRate: previous.vatRate } : undefined;
}
