import type { BookingOrder } from '../orders/order';

/** Whether two orders of one client carry the same passenger on the same route. */
export const isSameRide = (left: BookingOrder, right: BookingOrder): boolean =>
  left.passengerName === right.passengerName &&
  left.pickup === right.pickup &&
  left.dropoff === right.dropoff;
