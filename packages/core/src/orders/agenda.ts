import { sortBy } from 'es-toolkit';
import { addMinutes, type Instant } from '../calendar/instant';
import type { BookingOrder, OrderFields, OrderStatus } from './order';
import { BOOKED } from './order-life';

/** Rides that the driver may still have to drive: one offered to a partner can come back. */
export const TO_DRIVE: readonly OrderStatus[] = [...BOOKED, 'handed_pending'];

const USUAL_MINUTES = 45;
const TOWN_MINUTES = 20;
const METERS_PER_MINUTE = 1000;
/** A driver may wait at a station or an airport for the hour before a pickup (L. 3120-2). */
const APPROACH_MINUTES = 60;
const OVERRUN_MINUTES = 120;

export type RideSlot = Pick<OrderFields, 'scheduledAt' | 'durationMinutes' | 'distanceMeters'>;

/** An estimate, unless the ride has a duration. */
export function expectedEnd({ scheduledAt, durationMinutes, distanceMeters }: RideSlot): Instant {
  const estimate = distanceMeters
    ? TOWN_MINUTES + Math.ceil(distanceMeters / METERS_PER_MINUTE)
    : USUAL_MINUTES;
  return addMinutes(scheduledAt, durationMinutes ?? estimate);
}

const toDrive = (orders: readonly BookingOrder[]): BookingOrder[] =>
  sortBy(
    orders.filter(({ status }) => TO_DRIVE.includes(status)),
    ['scheduledAt'],
  );

export function clashesWith(slot: RideSlot, others: readonly BookingOrder[]): BookingOrder[] {
  return toDrive(others).filter(
    (other) => other.scheduledAt < expectedEnd(slot) && slot.scheduledAt < expectedEnd(other),
  );
}

/** The ride whose proof an officer would ask for now. */
export function currentRide(
  orders: readonly BookingOrder[],
  now: Instant,
): BookingOrder | undefined {
  const rides = toDrive(orders);
  const next = rides.find(({ scheduledAt }) => scheduledAt > now);
  const runningAt = (moment: Instant): BookingOrder | undefined =>
    rides.findLast((ride) => ride.scheduledAt <= now && expectedEnd(ride) > moment);

  const underWay = runningAt(now);
  if (underWay) return underWay;
  if (next && next.scheduledAt <= addMinutes(now, APPROACH_MINUTES)) return next;
  return runningAt(addMinutes(now, -OVERRUN_MINUTES)) ?? next;
}
