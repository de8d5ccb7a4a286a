import { intersection } from 'es-toolkit/array/intersection';
import { pick } from 'es-toolkit/object/pick';
import { changeOrder, type OrderChanges } from '../orders/change-order';
import { convertToGross } from '../orders/convert-price-basis';
import type { BookingOrder } from '../orders/order';
import type { VatProfile } from '../vat/ride-vat-rate';
import { getChangedRideFields, type Handover } from './handover';

/** The ride fields that a price depends on. */
export const SERVICE_FIELDS = ['kind', 'pickup', 'stops', 'dropoff', 'durationMinutes'];

/**
 * The sender's order once it is returned, with the ride fields that the partner changed. If the
 * service changed and the partner was billing the client, it also takes the partner's prices.
 */
export function adoptPartnerEdits(
  { ride, subcontracted }: Pick<Handover, 'ride' | 'subcontracted'>,
  order: BookingOrder,
  partner: { order: BookingOrder; profile: VatProfile },
): BookingOrder {
  const editedFields = getChangedRideFields(ride, partner.order);
  const rideChanges = pick(partner.order, editedFields);
  const takesPrice = !subcontracted && intersection(editedFields, SERVICE_FIELDS).length > 0;
  const priceChanges: OrderChanges = takesPrice
    ? { ...convertToGross(partner.order, partner.profile), priceBasis: 'gross' }
    : {};
  return changeOrder(order, { ...rideChanges, ...priceChanges }).unwrapOr(order);
}
