import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { addMinutes, type Instant } from '../calendar/instant';
import { type TimeZone, wallTimeAt } from '../calendar/time-zone';
import type { Destination } from '../notifications/notification';
import { TO_DRIVE } from '../orders/agenda';
import type { BookingOrder } from '../orders/order';

/** iOS keeps no more pending notifications than this for one app. */
export const MOST_ALERTS = 64;

/** It never leaves the phone, so unlike a push it may name the passenger and the place. */
export interface PickupAlert {
  /** Unique per order and `ringsAt`. */
  id: string;
  ringsAt: Instant;
  /** `ringsAt` has passed. Android delays inexact alarms, so the alert may still be pending. */
  isDue: boolean;
  title: string;
  body: string;
  opens: Destination;
}

interface Pickup {
  order: BookingOrder;
  passengerName: string;
}

interface Timing {
  now: Instant;
  timeZone: TimeZone;
  leadMinutes: number;
}

function alertFor(
  { order, passengerName }: Pickup,
  { now, timeZone, leadMinutes }: Timing,
): PickupAlert {
  const { id, scheduledAt, travelNumber, pickup } = order;
  const ringsAt = addMinutes(scheduledAt, -leadMinutes);
  return {
    id: `${id}@${ringsAt}`,
    ringsAt,
    isDue: ringsAt <= now,
    title: `Prise en charge à ${wallTimeAt(scheduledAt, timeZone).time}`,
    body: compact([passengerName, travelNumber, pickup]).join(' · '),
    opens: { kind: 'order', id },
  };
}

/** Every alert that the phone should be holding now, soonest first. */
export function planAlerts(pickups: readonly Pickup[], timing: Timing): PickupAlert[] {
  const alerts = pickups
    .filter(({ order }) => TO_DRIVE.includes(order.status) && order.scheduledAt > timing.now)
    .map((pickup) => alertFor(pickup, timing));
  return sortBy(alerts, ['ringsAt']).slice(0, MOST_ALERTS);
}
