import { SHORTEST_SEARCH } from '@vtc/core/contract/features/lookups';
import { routes } from '@vtc/core/contract/routes';
import { placeWords } from '@vtc/core/lookups/place-words';
import type { Destination } from '@vtc/core/orders/route-link';
import { matchesWords } from '@vtc/core/text/matches-words';
import { desc } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useLocalQuery } from '../../data/use-local-query';
import { useServerQuery } from '../../data/use-server-query';
import { useSettled } from '../../data/use-settled';
import type { Db } from '../../sync/local-database';
import { orders } from '../orders/tables';

const RIDES_LOOKED_AT = 300;
const MOST_RECENT_PLACES = 4;
const MOST_PLACES = 6;

interface SuggestedPlace extends Destination {
  isRecent: boolean;
}

async function recentPlaces(db: Db): Promise<SuggestedPlace[]> {
  const rides = await db
    .select({ order: orders.record })
    .from(orders)
    .orderBy(desc(orders.scheduledAt))
    .limit(RIDES_LOOKED_AT);
  const places = rides.flatMap(({ order }) => [
    { address: order.pickup, coordinates: order.pickupCoordinates },
    ...(order.dropoff ? [{ address: order.dropoff, coordinates: order.dropoffCoordinates }] : []),
  ]);
  return uniqBy(places, ({ address }) => address).map((place) => ({ ...place, isRecent: true }));
}

/** The driver's own places first, which need no network; then the server's. */
export function usePlaceSuggestions(typed: string): SuggestedPlace[] {
  const { data: recent = [] } = useLocalQuery(['recent-places'], recentPlaces);
  const text = useSettled(typed.trim());
  const { data } = useServerQuery(
    routes.suggestPlaces,
    text.length >= SHORTEST_SEARCH ? { query: { text } } : null,
  );

  const words = placeWords(typed);
  const own = recent.filter(
    ({ address }) => words.length === 0 || matchesWords(words, placeWords(address)),
  );
  const suggested = (data?.places ?? []).map(({ label, coordinates, isExact }) => ({
    address: label,
    coordinates: isExact ? coordinates : null,
    isRecent: false,
  }));
  const places = [...own.slice(0, MOST_RECENT_PLACES), ...suggested];
  return uniqBy(places, ({ address }) => placeWords(address).join()).slice(0, MOST_PLACES);
}
