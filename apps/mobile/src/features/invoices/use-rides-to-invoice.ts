import type { UseQueryResult } from '@tanstack/react-query';
import { type CalendarDay, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import { dayAt, startOfDay } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import { leftToInvoice, type Ride, selectRides } from '../orders/rides';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';

function isLeftFor(clientId: Id | undefined, now: Instant): SQL | undefined {
  return and(leftToInvoice(now), clientId ? eq(orders.clientId, clientId) : undefined);
}

/** The day of the latest ride left to invoice, or else today. */
export function useLatestDayToInvoice(clientId?: Id): UseQueryResult<CalendarDay> {
  const now = useNow();
  const { timeZone } = useProfile();
  return useLocalQuery(['latest-to-invoice', clientId], async (db) => {
    const [ride] = await selectRides(db, isLeftFor(clientId, now), desc(orders.scheduledAt)).limit(
      1,
    );
    return dayAt(ride?.order.scheduledAt ?? now, timeZone);
  });
}

export function useRidesToInvoice(month: CalendarDay, clientId?: Id): UseQueryResult<Ride[]> {
  const now = useNow();
  const { timeZone } = useProfile();
  const { from } = periodOf(month, 'month');
  return useLocalQuery(['rides-to-invoice', from, clientId, now], (db) =>
    selectRides(
      db,
      and(
        isLeftFor(clientId, now),
        gte(orders.scheduledAt, startOfDay(from, timeZone)),
        lt(orders.scheduledAt, startOfDay(shiftDay(from, { months: 1 }), timeZone)),
      ),
    ),
  );
}
