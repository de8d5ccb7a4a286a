import { laterOf } from '../calendar/earlier-and-later';
import { wallTimeAt } from '../calendar/time-zone';
import type { BookingOrder } from '../orders/order';
import { BOOKED } from '../orders/order-life';
import { isSameRide } from './is-same-ride';
import type { Agenda } from './plan-repeats';

/**
 * The client's future bookings after `order` with the same passenger, route and local time.
 * Orders with a handover are excluded, because their cancellation cannot be undone.
 */
export function findLaterRepeats(
  order: BookingOrder,
  { now, timeZone, clientOrders }: Agenda,
): BookingOrder[] {
  const cutoffInstant = laterOf(order.scheduledAt, now);
  const { time } = wallTimeAt(order.scheduledAt, timeZone);
  return clientOrders.filter(
    (candidate) =>
      candidate.scheduledAt > cutoffInstant &&
      BOOKED.includes(candidate.status) &&
      candidate.handover === null &&
      isSameRide(order, candidate) &&
      wallTimeAt(candidate.scheduledAt, timeZone).time === time,
  );
}
