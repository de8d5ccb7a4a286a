import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import { CalendarDay, shiftDay, weekdayOf } from '../calendar/calendar-day';
import { laterOf } from '../calendar/earlier-and-later';
import { addMinutes, type Instant } from '../calendar/instant';
import { dayAt, instantAt, type TimeZone, type WallTime, wallTimeAt } from '../calendar/time-zone';
import type { BookingOrder } from '../orders/order';

export const MOST_REPEATS = 200;

export const Repetition = z.object({
  /** Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)),
  until: CalendarDay,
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
}

/** On the night that skips from 02:00 to 03:00, a 02:30 ride leaves at 03:30. */
function pickupAt({ day, time }: WallTime, zone: TimeZone): Instant {
  return (
    instantAt({ day, time }, zone) ??
    addMinutes(pickupAt({ day: shiftDay(day, { days: -1 }), time }, zone), 24 * 60)
  );
}

/** A ride that was cancelled or moved keeps its old time taken, so that it does not come back. */
function takenTimes(order: BookingOrder, { clientOrders }: Agenda): Set<Instant> {
  return new Set(
    clientOrders
      .filter(({ passengerName }) => passengerName === order.passengerName)
      .flatMap(({ scheduledAt, previousTimes }) => [scheduledAt, ...previousTimes]),
  );
}

/** The future pickups that follow `order`, at the same time on the driver's clock. */
export function planRepeats(
  order: BookingOrder,
  { weekdays, until }: Repetition,
  agenda: Agenda,
): Result<RepeatPlan, 'too_many_repeats'> {
  const { now, timeZone } = agenda;
  const { time } = wallTimeAt(order.scheduledAt, timeZone);
  const after = laterOf(order.scheduledAt, now);
  const taken = takenTimes(order, agenda);
  const plan: RepeatPlan = { toBook: [], alreadyBooked: [] };
  if (weekdays.length === 0) return ok(plan);

  for (let day = dayAt(after, timeZone); day <= until; day = shiftDay(day, { days: 1 })) {
    if (!weekdays.includes(weekdayOf(day))) continue;
    const pickup = pickupAt({ day, time }, timeZone);
    if (pickup > after) plan[taken.has(pickup) ? 'alreadyBooked' : 'toBook'].push(pickup);
    if (plan.toBook.length > MOST_REPEATS) return err('too_many_repeats');
  }
  return ok(plan);
}
