import { SHORTEST_SEARCH } from '@vtc/core/contract/features/lookups';
import { routes } from '@vtc/core/contract/routes';
import type { RoadDistance } from '@vtc/core/lookups/place';
import type { Destination } from '@vtc/core/orders/route-link';
import { useServerQuery } from '../../data/use-server-query';
import { useSettled } from '../../data/use-settled';

/** Through `destinations` in order. Undefined while incomplete or pending, null if the lookup fails. */
export function useRoadDistance(destinations: Destination[]): RoadDistance | null | undefined {
  const places = destinations.map(({ address, coordinates }) => ({
    label: address.trim(),
    coordinates,
  }));
  const route = JSON.stringify(places);
  const isSettled = useSettled(route) === route;
  const isComplete =
    places.length > 1 && places.every(({ label }) => label.length >= SHORTEST_SEARCH);

  const { data, isError } = useServerQuery(
    routes.measureRoute,
    isSettled && isComplete ? { body: { places } } : null,
  );
  return data ?? (isError ? null : undefined);
}
