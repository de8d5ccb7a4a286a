import type { Id } from '@vtc/core/identifiers/id';
import type { Agenda } from '@vtc/core/repeated-rides/plan-repeats';
import { and, eq, gt } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import { selectRides } from '../orders/rides';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';

/** The future orders of `clientId`, by pickup time. Undefined while the query is pending. */
export function useClientAgenda(clientId: Id): Agenda | undefined {
  const { timeZone } = useProfile();
  const now = useNow();
  const { data: clientOrders } = useLocalQuery(['future orders', clientId], async (db) => {
    const rides = await selectRides(
      db,
      and(eq(orders.clientId, clientId), gt(orders.scheduledAt, now)),
    );
    return rides.map((ride) => ride.order);
  });
  return clientOrders && { now, timeZone, clientOrders };
}
