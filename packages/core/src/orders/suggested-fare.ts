import { type Cents, cents } from '../money/cents';
import { prorate } from '../money/prorate';
import type { Profile } from '../profile/profile';
import { priceTotals } from '../vat/price-totals';
import { rideVatRate, type VatProfile } from '../vat/ride-vat-rate';
import { formatDuration } from './duration';
import type { Extra, OrderFields } from './order';

type Rates = Pick<Profile, 'perKmRate' | 'minFare' | 'hourlyRate'>;
type Measures = Pick<OrderFields, 'kind' | 'distanceMeters' | 'durationMinutes'>;

const priceOfTime = (hourlyRate: Cents, minutes: number): Cents =>
  prorate(hourlyRate, { part: minutes, whole: 60 });

function meteredFare(ride: Measures, { perKmRate, hourlyRate }: Rates): Cents | null {
  const { kind, distanceMeters, durationMinutes } = ride;
  if (kind === 'hourlyHire') {
    return hourlyRate && durationMinutes ? priceOfTime(hourlyRate, durationMinutes) : null;
  }
  return distanceMeters === null ? null : prorate(perKmRate, { part: distanceMeters, whole: 1000 });
}

/** By the driver's rates, and never under their minimum. Null while the ride is not measured. */
export function suggestedFare(ride: Measures, rates: Rates): Cents | null {
  const metered = meteredFare(ride, rates);
  return metered === null ? null : cents(Math.max(metered, rates.minFare)) || null;
}

/** Converts `amount` from the profile's price basis (HT or TTC) to the ride's. */
export function convertToRideBasis(
  amount: Cents,
  ride: Pick<OrderFields, 'kind' | 'scheduledAt' | 'vatRate' | 'priceBasis'>,
  profile: VatProfile & Pick<Profile, 'priceBasis'>,
): Cents {
  return priceTotals(amount, profile.priceBasis, rideVatRate(ride, profile))[ride.priceBasis];
}

export function waitingExtra(minutes: number, waitingRate: Cents): Extra {
  const unitPrice = priceOfTime(waitingRate, minutes);
  return { label: `Attente (${formatDuration(minutes)})`, quantity: 1, unitPrice };
}
