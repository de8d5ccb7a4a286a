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
