import { shiftDay } from '@vtc/core/calendar/calendar-day';
import { startOfDay } from '@vtc/core/calendar/time-zone';
import { type Handover, statusAt } from '@vtc/core/handovers/handover';
import type { Id } from '@vtc/core/identifiers/id';
import { and, desc, eq, gte, ne, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array/sortBy';
import { type LocalList, useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import type { Db } from '../../sync/local-database';
import { useProfile, useToday } from '../profile/use-profile';
import { handovers } from './tables';

/** A partner may have postponed a ride, so its notice must outlast the date that was offered. */
const NOTICE_LOOKBACK_DAYS = 60;

async function findHandovers(db: Db, condition: SQL): Promise<Handover[]> {
  const rows = await db
    .select({ record: handovers.record })
    .from(handovers)
    .where(condition)
    .orderBy(handovers.scheduledAt);
  return rows.map(({ record }) => record);
}

/** What awaits the driver, among recent and future rides, soonest first. */
export function useOpenHandovers(): { offers: Handover[]; upsets: Handover[] } {
  const now = useNow();
  const since = startOfDay(
    shiftDay(useToday(), { days: -NOTICE_LOOKBACK_DAYS }),
    useProfile().timeZone,
  );
  const { data = [] } = useLocalQuery(['handovers since', since], (db) =>
    findHandovers(db, gte(handovers.scheduledAt, since)),
  );
  return {
    offers: data.filter((each) => each.side === 'partner' && statusAt(each, now) === 'pending'),
    upsets: data.filter(({ needsAttention }) => needsAttention),
  };
}

export function useLatestHandover(orderId: Id): Handover | undefined {
  const { data = [] } = useLocalQuery(['handovers of', orderId], (db) =>
    findHandovers(db, eq(handovers.orderId, orderId)),
  );
  return sortBy(data, ['sentAt']).at(-1);
}

export function useClosedOffers(): LocalList<{ record: Handover }> {
  return useLocalList(['closed offers'], (db) =>
    db
      .select({ record: handovers.record })
      .from(handovers)
      .where(and(eq(handovers.side, 'partner'), ne(handovers.status, 'pending')))
      .orderBy(desc(handovers.scheduledAt)),
  );
}
