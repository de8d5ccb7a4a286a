import { compact, sortBy } from 'es-toolkit';
import { addMinutes, type Instant } from '../calendar/instant';
import { type TimeZone, wallTimeAt } from '../calendar/time-zone';
import type { Destination } from '../notifications/notification';
import { TO_DRIVE } from '../orders/agenda';
import type { BookingOrder } from '../orders/order';

/** iOS keeps no more pending notifications than this for one app. */
export const MOST_ALERTS = 64;

/** It never leaves the phone, so unlike a push it may name the passenger and the place. */
export interface PickupAlert {
  /** The order's. */
  id: string;
  ringsAt: Instant;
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
  { timeZone, leadMinutes }: Timing,
): PickupAlert {
  const { id, scheduledAt, travelNumber, pickup } = order;
  return {
    id,
    ringsAt: addMinutes(scheduledAt, -leadMinutes),
    title: `Prise en charge à ${wallTimeAt(scheduledAt, timeZone).time}`,
    body: compact([passengerName, travelNumber, pickup]).join(' · '),
    opens: { kind: 'order', id },
  };
}

/** Every alert that the phone should be holding now, soonest first. */
export function planAlerts(pickups: readonly Pickup[], timing: Timing): PickupAlert[] {
  const alerts = pickups
    .filter(({ order }) => TO_DRIVE.includes(order.status))
    .map((pickup) => alertFor(pickup, timing))
    .filter(({ ringsAt }) => ringsAt > timing.now);
  return sortBy(alerts, ['ringsAt']).slice(0, MOST_ALERTS);
}
