import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { dayAt, startOfDay, type TimeZone } from '@vtc/core/calendar/time-zone';
import { currentRide, expectedEnd } from '@vtc/core/orders/agenda';
import { and, between, desc, eq, gte, ne, not, or } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { partition } from 'es-toolkit/array/partition';
import type { Db } from '../../sync/local-database';
import { IS_CANCELLED, leftToInvoice, mayRunOn, type Ride, selectRides } from '../orders/rides';
import { orders } from '../orders/tables';

const MOST_READ = 60;
const MOST_LATER = 5;
const MOST_TO_INVOICE = 3;
const MINUTES_PER_DAY = 24 * 60;

export interface Agenda {
  hasOrders: boolean;
  current: Ride | undefined;
  /** The day's rides that are over, kept apart so that they do not push the next ones down. */
  earlier: Ride[];
  today: Ride[];
  later: Ride[];
  toInvoice: { latest: Ride[]; count: number };
}

export async function readAgenda(db: Db, now: Instant, zone: TimeZone): Promise<Agenda> {
  const day = dayAt(now, zone);
  const isPlanned = and(
    gte(orders.scheduledAt, startOfDay(day, zone)),
    ne(orders.status, 'draft'),
    not(IS_CANCELLED),
  );
  // A ride invoiced in the car can still be under way after midnight.
  const isRecentlyInvoiced = and(
    eq(orders.status, 'invoiced'),
    between(orders.scheduledAt, addMinutes(now, -MINUTES_PER_DAY), now),
  );
  const [[anyRide], open, planned, latest, count] = await Promise.all([
    selectRides(db, undefined).limit(1),
    selectRides(db, or(mayRunOn(day, zone), isRecentlyInvoiced)),
    selectRides(db, isPlanned).limit(MOST_READ),
    selectRides(db, leftToInvoice(now), desc(orders.scheduledAt)).limit(MOST_TO_INVOICE),
    db.$count(orders, leftToInvoice(now)),
  ]);

  const candidates = [...open, ...planned];
  const currentOrder = currentRide(
    candidates.map(({ order }) => order),
    now,
  );
  const current = candidates.find(({ order }) => order === currentOrder);
  const notShownYet = differenceBy(planned, compact([current, ...latest]), ({ order }) => order.id);
  const [earlier, toCome] = partition(notShownYet, ({ order }) => expectedEnd(order) <= now);
  const [today, later] = partition(toCome, ({ order }) => dayAt(order.scheduledAt, zone) === day);
  return {
    hasOrders: anyRide !== undefined,
    current,
    earlier,
    today,
    later: later.slice(0, MOST_LATER),
    toInvoice: { latest: latest.filter(({ order }) => order.id !== currentOrder?.id), count },
  };
}
