import type { Instant } from '@vtc/core/calendar/instant';
import type { OrderStatus } from '@vtc/core/orders/order';
import { and, asc, desc, inArray, or, type SQL } from 'drizzle-orm';
import { type LocalList, useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import type { Db } from '../../sync/local-database';
import { forEachWord, holdsWord } from '../../sync/search';
import { clients } from '../clients/tables';
import { isUpcoming, leftToInvoice, type Ride, selectRides } from './rides';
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

const hasStatus = (...statuses: OrderStatus[]): SQL => inArray(orders.status, statuses);

const CONDITIONS: Record<OrderFilter, (now: Instant) => SQL | undefined> = {
  all: () => undefined,
  upcoming: isUpcoming,
  toInvoice: leftToInvoice,
  invoiced: () => hasStatus('invoiced'),
  handedOver: () => hasStatus('handed_pending', 'handed_accepted'),
  draft: () => hasStatus('draft'),
  cancelled: () => hasStatus('cancelled'),
};

/** Clients are searched once for each word, rather than once for each of their rides. */
function matchesRide(db: Db, search: string): SQL | undefined {
  return forEachWord(search, (word) => {
    const clientIds = db
      .select({ id: clients.id })
      .from(clients)
      .where(holdsWord(clients.search, word));
    return or(holdsWord(orders.search, word), inArray(orders.clientId, clientIds));
  });
}

export function useOrderList(filter: OrderFilter, search: string): LocalList<Ride> {
  const now = useNow();
  // Keyed on the time itself, the list would lose its place each minute. Only a ride's start moves it.
  const upcoming = useLocalQuery(['upcoming rides', now], (db) =>
    db.$count(orders, CONDITIONS.upcoming(now)),
  );
  const direction = filter === 'upcoming' ? asc : desc;
  const movesWithTime = filter === 'upcoming' || filter === 'toInvoice';
  return useLocalList(['orders', filter, search, movesWithTime && upcoming.data], (db) =>
    selectRides(
      db,
      and(CONDITIONS[filter](now), matchesRide(db, search)),
      direction(orders.scheduledAt),
    ),
  );
}
