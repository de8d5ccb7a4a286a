import { shiftDay } from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import { startOfDay } from '@vtc/core/calendar/time-zone';
import type { OrderStatus } from '@vtc/core/orders/order';
import { and, asc, desc, exists, gte, inArray, or, type SQL, sql } from 'drizzle-orm';
import { type LocalList, useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import type { Db } from '../../sync/local-database';
import { forEachWord, holdsWord } from '../../sync/search';
import { clients } from '../clients/tables';
import { useProfile, useToday } from '../profile/use-profile';
import { IS_CANCELLED, isUpcoming, leftToInvoice, type Ride, selectRides } from './rides';
import { orders } from './tables';

export const ORDER_FILTERS = [
  { value: 'all', label: 'Toutes' },
  { value: 'upcoming', label: 'À venir' },
  { value: 'toInvoice', label: 'À facturer' },
  { value: 'invoiced', label: 'Facturées' },
  { value: 'handedOver', label: 'Confiées' },
  { value: 'draft', label: 'Brouillons' },
  { value: 'cancelled', label: 'Annulées' },
] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number]['value'];

/** Above this count, rides after today are collapsed so that today's stay on the first screen. */
const MAX_LATER_RIDES = 3;

const hasStatus = (...statuses: OrderStatus[]): SQL => inArray(orders.status, statuses);

const CONDITIONS: Record<OrderFilter, (now: Instant) => SQL | undefined> = {
  all: () => undefined,
  upcoming: isUpcoming,
  toInvoice: leftToInvoice,
  invoiced: () => hasStatus('invoiced'),
  handedOver: () => hasStatus('handed_pending', 'handed_accepted'),
  draft: () => hasStatus('draft'),
  cancelled: () => IS_CANCELLED,
};

/** Clients are searched once for each word, rather than once for each of their rides. */
function matchesRide(db: Db, search: string): SQL | undefined {
  return forEachWord(search, (word) => {
    const clientIds = db
      .select({ id: clients.id })
      .from(clients)
      .where(holdsWord(clients.search, word));
    // `exists` is evaluated once, and spares a lookup per ride when no client matches.
    const matchesClient = and(exists(clientIds), inArray(orders.clientId, clientIds));
    return or(holdsWord(orders.search, word), matchesClient);
  });
}

interface OrderList {
  list: LocalList<Ride>;
  /** The number of upcoming rides after today that `list` omits. */
  collapsedCount: number;
}

export function useOrderList(filter: OrderFilter, search: string): OrderList {
  const now = useNow();
  const today = useToday();
  const tomorrow = startOfDay(shiftDay(today, { days: 1 }), useProfile().timeZone);
  const isUnfiltered = filter === 'all' && search === '';
  const isLater = and(isUpcoming(now), gte(orders.scheduledAt, tomorrow));
  const isLaterCancelled = and(hasStatus('cancelled'), gte(orders.scheduledAt, tomorrow));
  const { data: counts } = useLocalQuery(['upcoming rides', now], async (db) => ({
    upcoming: await db.$count(orders, isUpcoming(now)),
    later: await db.$count(orders, isLater),
  }));

  // A key that included `now` would reset the scroll position every minute.
  const timeKey = filter === 'upcoming' || filter === 'toInvoice' ? counts?.upcoming : today;
  const direction = filter === 'upcoming' ? asc : desc;
  const list = useLocalList(['orders', filter, search, timeKey], (db) => {
    const excludeGroupAboveLimit = (group: SQL | undefined): SQL =>
      sql`(not ${group} or ${db.$count(orders, group)} <= ${MAX_LATER_RIDES})`;
    const condition = isUnfiltered
      ? and(excludeGroupAboveLimit(isLater), excludeGroupAboveLimit(isLaterCancelled))
      : and(CONDITIONS[filter](now), matchesRide(db, search));
    return selectRides(db, condition, direction(orders.scheduledAt));
  });
  const laterCount = counts?.later ?? 0;
  return { list, collapsedCount: isUnfiltered && laterCount > MAX_LATER_RIDES ? laterCount : 0 };
}
