import type { UseQueryResult } from '@tanstack/react-query';
import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { type Ride, selectRides } from './rides';
import { orders } from './tables';

export function useRide(orderId: Id): UseQueryResult<Ride | null> {
  return useLocalQuery(['ride', orderId], async (db) => {
    const [ride] = await selectRides(db, eq(orders.id, orderId));
    return ride ?? null;
  });
}
