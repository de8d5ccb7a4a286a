import { SHORTEST_SEARCH } from '@vtc/core/contract/features/lookups';
import { routes } from '@vtc/core/contract/routes';
import type { RoadDistance } from '@vtc/core/lookups/place';
import type { Destination } from '@vtc/core/orders/route-link';
import { useServerQuery } from '../../data/use-server-query';
import { useSettled } from '../../data/use-settled';

/** Through the places in order. Null until it is known, and when it cannot be. */
export function useRoadDistance(destinations: Destination[]): RoadDistance | null {
  const places = destinations.map(({ address, coordinates }) => ({
    label: address.trim(),
    coordinates,
  }));
  const route = JSON.stringify(places);
  const isSettled = useSettled(route) === route;
  const isComplete =
    places.length > 1 && places.every(({ label }) => label.length >= SHORTEST_SEARCH);

  const { data } = useServerQuery(
    routes.measureRoute,
    isSettled && isComplete ? { body: { places } } : null,
  );
  return data ?? null;
}
