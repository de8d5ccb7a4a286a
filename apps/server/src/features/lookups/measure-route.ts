import type { Place, RoadDistance } from '@vtc/core/lookups/place';
import { placeWords } from '@vtc/core/lookups/place-words';
import type { Coordinates } from '@vtc/core/orders/order';
import { isSubset, sumBy, zip } from 'es-toolkit';
import { err, ok, Result } from 'neverthrow';
import type { Outcome } from '../../database/write-path';
import type { Geocoder } from '../../ports/geocoder';

function required<Value>(answer: Result<Value | null, 'unavailable'>): Awaited<Outcome<Value>> {
  if (answer.isErr()) return err({ code: 'lookup_unavailable' });
  return answer.value ? ok(answer.value) : err({ code: 'route_not_found' });
}

async function locate(geocoder: Geocoder, { label, coordinates }: Place): Outcome<Coordinates> {
  if (coordinates) return ok(coordinates);
  // The search is fuzzy: it offers a French look-alike for a street in Geneva.
  const hasEveryWord = (place: Place): boolean =>
    isSubset(placeWords(place.label), placeWords(label));
  const suggested = await geocoder.suggest(label);
  return required(suggested.map((places) => places.find(hasEveryWord)?.coordinates ?? null));
}

export async function measureRoute(geocoder: Geocoder, places: Place[]): Outcome<RoadDistance> {
  const points = Result.combine(await Promise.all(places.map((place) => locate(geocoder, place))));
  if (points.isErr()) return err(points.error);

  const ends = zip(points.value.slice(0, -1), points.value.slice(1));
  const measured = await Promise.all(ends.map(([from, to]) => geocoder.measure(from, to)));
  return Result.combine(measured.map(required)).map((legs) => ({
    distanceMeters: sumBy(legs, ({ distanceMeters }) => distanceMeters),
    isEstimate: legs.some(({ isEstimate }) => isEstimate),
  }));
}
