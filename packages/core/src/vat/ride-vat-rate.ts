import { dayAt } from '../calendar/time-zone';
import type { BookingOrder } from '../orders/order';
import type { Profile } from '../profile/profile';
import { territoryRatesOn } from './territory-rates';
import type { VatRate } from './vat-rate';
import { vatRegimeOn } from './vat-regime';

/** The part of a profile that decides VAT. */
export type VatProfile = Pick<Profile, 'timeZone' | 'vatRegimes' | 'address'>;

/** A ride takes the regime of its own day, whenever it is invoiced or paid. */
export function rideVatRate(
  ride: Pick<BookingOrder, 'kind' | 'scheduledAt' | 'vatRate'>,
  profile: VatProfile,
): VatRate {
  const day = dayAt(ride.scheduledAt, profile.timeZone);
  const usualRate = vatRegimeOn(profile.vatRegimes, day).vatRate;
  if (usualRate === 0) return 0;
  // A zero on the order means the franchise, which only the regime can grant.
  if (ride.vatRate) return ride.vatRate;
  // Hire priced on time alone is no contract of carriage, so the reduced rate does not cover it.
  if (ride.kind === 'hourlyHire') return territoryRatesOn(profile.address.postcode, day).standard;
  return usualRate;
}
