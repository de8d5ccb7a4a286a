import { type CalendarDay, shiftDay } from '@vtc/core/calendar/calendar-day';
import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { startOfDay, type TimeZone } from '@vtc/core/calendar/time-zone';
import type { Client } from '@vtc/core/clients/client';
import { LIMITS } from '@vtc/core/contract/limits';
import { TO_DRIVE } from '@vtc/core/orders/agenda';
import type { BookingOrder } from '@vtc/core/orders/order';
import { BOOKED } from '@vtc/core/orders/order-life';
import { and, eq, gt, gte, inArray, isNotNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import type { Db } from '../../sync/local-database';
import { clients } from '../clients/tables';
import { orders } from './tables';

/** An order with its client, as screens show it. */
export interface Ride {
  order: BookingOrder;
  client: Client;
}

// The zero is a literal, so that SQLite matches the partial index `orders_with_fee`.
const HAS_FEE = sql`${orders.cancellationFee} > 0`;

type Rows = PromiseLike<Ride[]>;

export function selectRides(
  db: Db,
  condition: SQL | undefined,
  sorting: SQL = sql`${orders.scheduledAt}`,
): Rows & { limit(rows: number): Rows & { offset(rows: number): Rows } } {
  return db
    .select({ order: orders.record, client: clients.record })
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .where(condition)
    .orderBy(sorting);
}

/** `isInvoiceable`, as a condition that SQLite answers from its index. */
export function leftToInvoice(now: Instant): SQL | undefined {
  const hasStarted = lte(orders.scheduledAt, now);
  return or(
    eq(orders.status, 'done'),
    and(inArray(orders.status, BOOKED), hasStarted),
    and(eq(orders.status, 'cancelled'), HAS_FEE),
    and(
      eq(orders.status, 'handed_accepted'),
      hasStarted,
      sql`${orders.record} ->> '$.handover.subcontracted'`,
    ),
  );
}

/** `isCancelled` in SQL. `isNotNull` keeps the result boolean, so that it can be negated. */
export const IS_CANCELLED = sql`${or(
  eq(orders.status, 'cancelled'),
  and(eq(orders.status, 'invoiced'), isNotNull(orders.cancellationFee), HAS_FEE),
)}`;

export function isUpcoming(now: Instant): SQL | undefined {
  return and(inArray(orders.status, [...TO_DRIVE, 'handed_accepted']), gt(orders.scheduledAt, now));
}

/** Open rides that start by the end of `day`, as far back as the longest hire could have begun. */
export function mayRunOn(day: CalendarDay, zone: TimeZone): SQL | undefined {
  return and(
    inArray(orders.status, TO_DRIVE),
    gte(orders.scheduledAt, addMinutes(startOfDay(day, zone), -LIMITS.durationMinutes)),
    lt(orders.scheduledAt, startOfDay(shiftDay(day, { days: 1 }), zone)),
  );
}

type Route = Pick<BookingOrder, 'pickup' | 'stops' | 'dropoff'>;

export const placesOf = ({ pickup, stops, dropoff }: Route): string[] =>
  compact([pickup, ...stops, dropoff]);

export const passengerNameOf = ({ order, client }: Ride): string =>
  order.passengerName ?? client.name;

export const passengerPhoneOf = ({ order, client }: Ride): string | null =>
  order.passengerPhone ?? client.phone;

export const routeInWords = (route: Route): string => placesOf(route).join(' – ');

export const hasPrice = ({ status, cancellationFee }: BookingOrder): boolean =>
  status !== 'cancelled' || cancellationFee !== null;
