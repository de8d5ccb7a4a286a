import type { Client } from '@vtc/core/clients/client';
import { and, desc, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type LocalList, useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { findRecords } from '../../sync/collection';
import type { Db } from '../../sync/local-database';
import { matchesSearch } from '../../sync/search';
import { orders } from '../orders/tables';
import { clientCollection, clients } from './tables';

const RIDES_LOOKED_AT = 40;
const MOST_RECENT_CLIENTS = 4;

/** In alphabetical order. */
export function useClientList(search: string): LocalList<{ client: Client }> {
  return useLocalList(['clients', search], (db) =>
    db
      .select({ client: clients.record })
      .from(clients)
      .where(and(isNull(clients.deletedAt), matchesSearch(search, clients.search)))
      .orderBy(clients.search),
  );
}

async function clientsOfLatestRides(db: Db): Promise<Client[]> {
  const rides = await db
    .select({ clientId: orders.clientId })
    .from(orders)
    .orderBy(desc(orders.scheduledAt))
    .limit(RIDES_LOOKED_AT);
  const ids = uniq(rides.map(({ clientId }) => clientId));
  const found = await findRecords(db, clientCollection, ids);
  return sortBy(found, [({ id }) => ids.indexOf(id)]).filter(({ deletedAt }) => !deletedAt);
}

/** The clients of the latest rides, and others while there have been few rides. */
export function useRecentClients(): Client[] {
  const { data: latest } = useLocalQuery(['recent-clients'], clientsOfLatestRides);
  const others = useClientList('').data?.map(({ client }) => client);
  return latest && others
    ? uniqBy([...latest, ...others], ({ id }) => id).slice(0, MOST_RECENT_CLIENTS)
    : [];
}
