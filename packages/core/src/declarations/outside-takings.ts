import { z } from 'zod';
import { CalendarDay, shiftDay } from '../calendar/calendar-day';
import { LIMITS } from '../contract/limits';
import { Id } from '../identifiers/id';
import { Price } from '../money/price';
import { PaymentMethod } from '../payments/payment';
import { line, orNull } from '../text/text-fields';
import { priceTotals } from '../vat/price-totals';
import { VatRate } from '../vat/vat-rate';
import { type VatRegime, vatRegimeOn } from '../vat/vat-regime';
import type { DayTotals } from './turnover';

export const TakingsFields = z.object({
  source: line(LIMITS.name, 'Indiquez d’où viennent ces recettes.'),
  collectedOn: CalendarDay,
  gross: Price,
  vatRate: VatRate,
  method: PaymentMethod,
  /** Of the statement that supports the amount. */
  reference: orNull(line(LIMITS.reference)),
  /** A total over many months, from before the app: it counts towards yearly thresholds only. */
  alreadyDeclared: z.boolean(),
});
export type TakingsFields = z.infer<typeof TakingsFields>;

/** Money earned without an invoice from the app, such as a ride platform's, entered as a total. */
export const OutsideTakings = TakingsFields.extend({ id: Id });
export type OutsideTakings = z.infer<typeof OutsideTakings>;

export const takingsTotals = ({ collectedOn, gross, vatRate }: TakingsFields): DayTotals => ({
  day: collectedOn,
  ...priceTotals(gross, 'gross', vatRate),
});

export const isToDeclare = ({ alreadyDeclared }: TakingsFields): boolean => !alreadyDeclared;

/** A total pays for earlier rides, so one collected on the first day of VAT is still exempt. */
export function getDefaultTakingsRate(
  regimes: readonly VatRegime[],
  collectedOn: CalendarDay,
): VatRate {
  const wasExempt = vatRegimeOn(regimes, shiftDay(collectedOn, { days: -1 })).vatRate === 0;
  return wasExempt ? 0 : vatRegimeOn(regimes, collectedOn).vatRate;
}

/** The rate of `takings` once the VAT history changes. A rate that the driver chose is kept. */
export function getRateAfterRegimeChange(
  { collectedOn, vatRate }: OutsideTakings,
  previousRegimes: readonly VatRegime[],
  regimes: readonly VatRegime[],
): VatRate {
  if (vatRegimeOn(regimes, collectedOn).vatRate === 0) return 0;
  const previousRate = getDefaultTakingsRate(previousRegimes, collectedOn);
  return vatRate === previousRate ? getDefaultTakingsRate(regimes, collectedOn) : vatRate;
}
