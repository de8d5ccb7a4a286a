import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { Id } from '../identifiers/id';
import { BASIS_POINTS } from '../vat/vat-rate';

export const RATE_EXPECTED = 'Indiquez un taux entre 0 et 100, par exemple 14,2.';

/** In basis points. */
export const ContributionRate = z
  .int(RATE_EXPECTED)
  .min(0, RATE_EXPECTED)
  .max(BASIS_POINTS, RATE_EXPECTED);

export const TaxSettings = z.object({
  /** The driver's id. */
  id: Id,
  declaresBy: z.enum(['month', 'quarter']),
  /** Needed only for a recent business: it scales the first year's thresholds and dates the ACRE. */
  startedOn: CalendarDay.nullable(),
  hasAcre: z.boolean(),
  /** The « versement libératoire ». */
  paysFlatIncomeTax: z.boolean(),
  paysChamberLevy: z.boolean(),
  /** Replaces all the legal rates together, as overseas, where they differ. */
  ownRate: ContributionRate.nullable(),
});
export type TaxSettings = z.infer<typeof TaxSettings>;

export const TaxSettingsChanges = TaxSettings.omit({ id: true }).partial();
export type TaxSettingsChanges = z.infer<typeof TaxSettingsChanges>;

/** A driver has no record until they change something. */
export const defaultTaxSettings = (id: Id): TaxSettings => ({
  id,
  declaresBy: 'month',
  startedOn: null,
  hasAcre: false,
  paysFlatIncomeTax: false,
  paysChamberLevy: true,
  ownRate: null,
});
