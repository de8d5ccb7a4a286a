import { partition } from 'es-toolkit/array/partition';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import { CalendarDay, shiftDay, weekdayOf } from '../calendar/calendar-day';
import { laterOf } from '../calendar/earlier-and-later';
import { addMinutes, type Instant } from '../calendar/instant';
import { dayAt, instantAt, type TimeZone, type WallTime, wallTimeAt } from '../calendar/time-zone';
import type { BookingOrder } from '../orders/order';
import { isCancelled } from '../orders/order-life';
import { isSameRide } from './is-same-ride';

export const MOST_REPEATS = 200;

export const Repetition = z.object({
  /** Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)),
  until: CalendarDay,
  rebooksCancelled: z.boolean(),
});
export type Repetition = z.infer<typeof Repetition>;

export interface Agenda {
  now: Instant;
  timeZone: TimeZone;
  /** The client's orders, whatever their status. */
  clientOrders: readonly BookingOrder[];
}

export interface RepeatPlan {
  toBook: Instant[];
  alreadyBooked: Instant[];
  /** Pickups whose only booking was cancelled. Also in `toBook` if `rebooksCancelled` is set. */
  cancelled: Instant[];
}

/** On the night that skips from 02:00 to 03:00, a 02:30 ride leaves at 03:30. */
function pickupAt({ day, time }: WallTime, zone: TimeZone): Instant {
  return (
    instantAt({ day, time }, zone) ??
    addMinutes(pickupAt({ day: shiftDay(day, { days: -1 }), time }, zone), 24 * 60)
  );
}

/** Includes `previousTimes`, so that a ride that was moved is not booked a second time. */
function getPickupTimes(orders: BookingOrder[]): Set<Instant> {
  return new Set(
    orders.flatMap(({ scheduledAt, previousTimes }) => [scheduledAt, ...previousTimes]),
  );
}

/** The future pickups that follow `order`, at the same time on the driver's clock. */
export function planRepeats(
  order: BookingOrder,
  { weekdays, until, rebooksCancelled }: Repetition,
  { now, timeZone, clientOrders }: Agenda,
): Result<RepeatPlan, 'too_many_repeats'> {
  const { time } = wallTimeAt(order.scheduledAt, timeZone);
  const after = laterOf(order.scheduledAt, now);
  const [cancelledOrders, activeOrders] = partition(clientOrders, isCancelled);
  const bookedTimes = getPickupTimes(
    activeOrders.filter(({ passengerName }) => passengerName === order.passengerName),
  );
  const cancelledTimes = getPickupTimes(
    cancelledOrders.filter((other) => isSameRide(order, other)),
  );
  const plan: RepeatPlan = { toBook: [], alreadyBooked: [], cancelled: [] };
  if (weekdays.length === 0) return ok(plan);

  for (let day = dayAt(after, timeZone); day <= until; day = shiftDay(day, { days: 1 })) {
    if (!weekdays.includes(weekdayOf(day))) continue;
    const pickup = pickupAt({ day, time }, timeZone);
    if (pickup <= after) continue;
    if (bookedTimes.has(pickup)) {
      plan.alreadyBooked.push(pickup);
      continue;
    }
    if (cancelledTimes.has(pickup)) plan.cancelled.push(pickup);
    if (rebooksCancelled || !cancelledTimes.has(pickup)) plan.toBook.push(pickup);
    if (plan.toBook.length > MOST_REPEATS) return err('too_many_repeats');
  }
  return ok(plan);
}
