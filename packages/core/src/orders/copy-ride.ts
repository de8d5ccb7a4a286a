import { type BookingOrder, OrderFields } from './order';

/** The same ride again, without what belonged to its day: the flight, the reference, the extras. */
export function duplicateOf(order: BookingOrder): OrderFields {
  return { ...OrderFields.parse(order), travelNumber: null, clientReference: null, extras: [] };
}

/** The way back is part of the same trip, so it keeps the client's reference. */
export function returnTripOf(order: BookingOrder): OrderFields {
  // On a subcontractor's copy, the reference is the sender's order number for that one ride.
  const isSubcontractorCopy = order.handover?.side === 'partner' && order.handover.subcontracted;
  const clientReference = isSubcontractorCopy ? null : order.clientReference;
  const copy = { ...duplicateOf(order), clientReference };
  if (!order.dropoff) return copy;
  return {
    ...copy,
    pickup: order.dropoff,
    pickupCoordinates: order.dropoffCoordinates,
    stops: [...order.stops].reverse(),
    dropoff: order.pickup,
    dropoffCoordinates: order.pickupCoordinates,
  };
}
