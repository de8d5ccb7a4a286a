import { sortBy } from 'es-toolkit/array/sortBy';
import { addMinutes, type Instant, instant } from '../calendar/instant';
import type { BookingOrder, OrderFields, OrderStatus } from './order';
import { BOOKED, isCancelled } from './order-life';

/** Rides that the driver may still have to drive: one offered to a partner can come back. */
export const TO_DRIVE: readonly OrderStatus[] = [...BOOKED, 'handed_pending'];

const USUAL_MINUTES = 45;
const TOWN_MINUTES = 20;
const METERS_PER_MINUTE = 1000;
/** A driver may wait at a station or an airport for the hour before a pickup (L. 3120-2). */
const APPROACH_MINUTES = 60;
const OVERRUN_MINUTES = 120;
const QUARTER_MS = 15 * 60_000;

export type RideSlot = Pick<OrderFields, 'scheduledAt' | 'durationMinutes' | 'distanceMeters'>;

/** An estimate, unless the ride has a duration. */
export function expectedEnd({ scheduledAt, durationMinutes, distanceMeters }: RideSlot): Instant {
  const estimate = distanceMeters
    ? TOWN_MINUTES + Math.ceil(distanceMeters / METERS_PER_MINUTE)
    : USUAL_MINUTES;
  return addMinutes(scheduledAt, durationMinutes ?? estimate);
}

export function clashes(one: RideSlot, other: RideSlot): boolean {
  return other.scheduledAt < expectedEnd(one) && one.scheduledAt < expectedEnd(other);
}

/** Where the editor's clock starts: on a quarter, at least an hour after `moment`. */
export function likelyPickupTime(moment: Instant): Instant {
  return addMinutes(instant(Math.ceil(Date.parse(moment) / QUARTER_MS) * QUARTER_MS), 60);
}

/** A client who pays in the car gets the invoice before the ride is over. */
const mayBeInvoicedAboard = (order: BookingOrder): boolean =>
  order.status === 'invoiced' && !isCancelled(order) && order.handover?.side !== 'sender';

/** The ride whose proof an officer would ask for now. */
export function currentRide(
  orders: readonly BookingOrder[],
  now: Instant,
): BookingOrder | undefined {
  const inOrder = sortBy(orders, ['scheduledAt']);
  const toDrive = inOrder.filter(({ status }) => TO_DRIVE.includes(status));
  const next = toDrive.find(({ scheduledAt }) => scheduledAt > now);
  const runningAt = (moment: Instant, rides = toDrive): BookingOrder | undefined =>
    rides.findLast((ride) => ride.scheduledAt <= now && expectedEnd(ride) > moment);

  const underWay = runningAt(now) ?? runningAt(now, inOrder.filter(mayBeInvoicedAboard));
  if (underWay) return underWay;
  if (next && next.scheduledAt <= addMinutes(now, APPROACH_MINUTES)) return next;
  return runningAt(addMinutes(now, -OVERRUN_MINUTES)) ?? next;
}
