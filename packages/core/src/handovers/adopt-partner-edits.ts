import { isEqual, pick } from 'es-toolkit';
import { changeOrder } from '../orders/change-order';
import type { BookingOrder } from '../orders/order';
import type { Handover } from './handover';

const ITINERARY_FIELDS = ['scheduledAt', 'pickup', 'stops', 'dropoff'] as const;

/** A returned `order` takes the time and route that the partner changed on their `copy`. */
export function adoptPartnerEdits(
  order: BookingOrder,
  offeredRide: Handover['ride'],
  copy: BookingOrder,
): BookingOrder {
  const editedFields = ITINERARY_FIELDS.filter(
    (field) => !isEqual(copy[field], offeredRide[field]),
  );
  return changeOrder(order, pick(copy, editedFields)).unwrapOr(order);
}
