import invariant from 'tiny-invariant';
import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { VatRate } from './vat-rate';

/** A driver's usual rate from a day on; zero is the franchise. The first regime has no start. */
export const VatRegime = z.object({ since: CalendarDay.nullable(), vatRate: VatRate });
export type VatRegime = z.infer<typeof VatRegime>;

export const VatRegimeChange = VatRegime.extend({
  /** Moves an earlier switch to the same `vatRate` to `since`. Without it, that switch stays. */
  movesSwitch: z.boolean().optional(),
});
export type VatRegimeChange = z.infer<typeof VatRegimeChange>;

export function vatRegimeOn(history: readonly VatRegime[], day: CalendarDay): VatRegime {
  const regime = history.findLast(({ since }) => since === null || since <= day);
  invariant(regime, 'the first VAT regime has no start date');
  return regime;
}

/** The date of the switch in `history` that has already set `vatRate` before `since`, if any. */
export function findEarlierSwitchDay(
  history: readonly VatRegime[],
  { since, vatRate }: VatRegime,
): CalendarDay | undefined {
  if (!since) return undefined;
  const current = vatRegimeOn(history, since);
  return current.since && current.since < since && current.vatRate === vatRate
    ? current.since
    : undefined;
}
