import type { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { Id } from '../identifiers/id';
import { MISSING_DROPOFF } from '../orders/new-order';
import { OrderFields } from '../orders/order';
import { line, orNull } from '../text/text-fields';

export const FlatFareFields = OrderFields.pick({
  pickup: true,
  pickupCoordinates: true,
  dropoffCoordinates: true,
  fare: true,
  priceBasis: true,
}).extend({
  dropoff: line(LIMITS.address, MISSING_DROPOFF),
  /** Null for a fare that every client gets. */
  clientId: orNull(Id),
});
export type FlatFareFields = z.infer<typeof FlatFareFields>;

/** The price of a direct transfer between two places, either way. */
export const FlatFare = FlatFareFields.extend({ id: Id });
export type FlatFare = z.infer<typeof FlatFare>;

export function reversed(flatFare: FlatFare): FlatFare {
  return {
    ...flatFare,
    pickup: flatFare.dropoff,
    pickupCoordinates: flatFare.dropoffCoordinates,
    dropoff: flatFare.pickup,
    dropoffCoordinates: flatFare.pickupCoordinates,
  };
}
