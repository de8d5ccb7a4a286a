import type { UseQueryResult } from '@tanstack/react-query';
import {
  type CalendarDay,
  type DayRange,
  periodOf,
  shiftDay,
} from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import { dayAt, startOfDay, type TimeZone } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import type { Db } from '../../sync/local-database';
import { isUpcoming, leftToInvoice, type Ride, selectRides } from '../orders/rides';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';

const DAYS_TO_CLOSE_A_MONTH = 10;

function isInPeriod({ from, to }: DayRange, zone: TimeZone): SQL | undefined {
  return and(
    gte(orders.scheduledAt, startOfDay(from, zone)),
    lt(orders.scheduledAt, startOfDay(shiftDay(to, { days: 1 }), zone)),
  );
}

const isInMonth = (day: CalendarDay, zone: TimeZone): SQL | undefined =>
  isInPeriod(periodOf(day, 'month'), zone);

function isLeftFor(clientId: Id | undefined, now: Instant): SQL | undefined {
  return and(leftToInvoice(now), clientId ? eq(orders.clientId, clientId) : undefined);
}

async function findLatestRideDay(
  db: Db,
  condition: SQL | undefined,
  zone: TimeZone,
): Promise<CalendarDay | null> {
  const [ride] = await selectRides(db, condition, desc(orders.scheduledAt)).limit(1);
  return ride ? dayAt(ride.order.scheduledAt, zone) : null;
}

/**
 * A day of the month to offer first: that of the latest ride left to invoice. Early in a month,
 * the one that has just ended comes first, as long as it has a ride left.
 */
export function useMonthToInvoice(clientId?: Id): UseQueryResult<CalendarDay> {
  const now = useNow();
  const { timeZone } = useProfile();
  const today = dayAt(now, timeZone);
  return useLocalQuery(['month-to-invoice', clientId, today], async (db) => {
    const closing = isInMonth(shiftDay(today, { days: -DAYS_TO_CLOSE_A_MONTH }), timeZone);
    const isLeft = isLeftFor(clientId, now);
    return (
      (await findLatestRideDay(db, and(isLeft, closing), timeZone)) ??
      (await findLatestRideDay(db, isLeft, timeZone)) ??
      today
    );
  });
}

export function useRidesToInvoice(month: CalendarDay, clientId?: Id): UseQueryResult<Ride[]> {
  const now = useNow();
  const { timeZone } = useProfile();
  return useLocalQuery(['rides-to-invoice', month, clientId, now], (db) =>
    selectRides(db, and(isLeftFor(clientId, now), isInMonth(month, timeZone))),
  );
}

/** The day of the latest ride left to invoice before `month`, or null if there is none. */
export function useEarlierRideDay(month: CalendarDay, clientId?: Id): CalendarDay | null {
  const now = useNow();
  const { timeZone } = useProfile();
  const { data: day = null } = useLocalQuery(['earlier-ride-day', month, clientId], (db) => {
    const isEarlier = lt(orders.scheduledAt, startOfDay(periodOf(month, 'month').from, timeZone));
    return findLatestRideDay(db, and(isLeftFor(clientId, now), isEarlier), timeZone);
  });
  return day;
}

/** The number of the client's rides in `month` that are booked but have not started. */
export function useUpcomingRideCount(month: CalendarDay, clientId: Id): number {
  const now = useNow();
  const { timeZone } = useProfile();
  const { data: count = 0 } = useLocalQuery(['upcoming-ride-count', month, clientId, now], (db) =>
    db.$count(
      orders,
      and(eq(orders.clientId, clientId), isUpcoming(now), isInMonth(month, timeZone)),
    ),
  );
  return count;
}

export function useUninvoicedRideCount(period: DayRange): number {
  const now = useNow();
  const { timeZone } = useProfile();
  const { data: count = 0 } = useLocalQuery(['uninvoiced-ride-count', period, now], (db) =>
    db.$count(orders, and(leftToInvoice(now), isInPeriod(period, timeZone))),
  );
  return count;
}
