import { FlatFareFields } from '@vtc/core/flat-fares/flat-fare';
import { Price, PriceBasis } from '@vtc/core/money/price';
import { z } from 'zod';
import { amountAsTyped, typedAmount } from '../../forms/typed-values';
import { typedPlace } from '../orders/editor/order-form';

export const TypedFlatFare = z
  .object({
    pickup: typedPlace(FlatFareFields.shape.pickup),
    dropoff: typedPlace(FlatFareFields.shape.dropoff),
    fare: typedAmount(Price),
    priceBasis: PriceBasis,
    isGeneral: z.boolean(),
    clientId: z.string(),
  })
  .refine(({ isGeneral, clientId }) => isGeneral || clientId, {
    path: ['clientId'],
    error: 'Choisissez un client.',
    when: () => true,
  })
  .transform(
    ({ pickup, dropoff, isGeneral, clientId, ...price }): FlatFareFields => ({
      ...price,
      clientId: isGeneral ? null : clientId,
      pickup: pickup.address,
      pickupCoordinates: pickup.coordinates,
      dropoff: dropoff.address,
      dropoffCoordinates: dropoff.coordinates,
    }),
  );
export type TypedFlatFare = z.input<typeof TypedFlatFare>;

export function flatFareAsTyped(
  saved: FlatFareFields | undefined,
  usualBasis: PriceBasis,
): TypedFlatFare {
  return {
    pickup: { address: saved?.pickup ?? '', coordinates: saved?.pickupCoordinates ?? null },
    dropoff: { address: saved?.dropoff ?? '', coordinates: saved?.dropoffCoordinates ?? null },
    fare: amountAsTyped(saved?.fare),
    priceBasis: saved?.priceBasis ?? usualBasis,
    isGeneral: !saved?.clientId,
    clientId: saved?.clientId ?? '',
  };
}
