import { matchesPlace } from '@vtc/core/lookups/matches-place';
import type { Place, RoadDistance } from '@vtc/core/lookups/place';
import type { Coordinates } from '@vtc/core/orders/order';
import { sumBy, zip } from 'es-toolkit';
import { err, ok, Result } from 'neverthrow';
import type { Outcome } from '../../database/write-path';
import type { Geocoder } from '../../ports/geocoder';

function required<Value>(answer: Result<Value | null, 'unavailable'>): Awaited<Outcome<Value>> {
  if (answer.isErr()) return err({ code: 'lookup_unavailable' });
  return answer.value ? ok(answer.value) : err({ code: 'route_not_found' });
}

async function locate(geocoder: Geocoder, { label, coordinates }: Place): Outcome<Coordinates> {
  if (coordinates) return ok(coordinates);
  const isMatch = (place: Place): boolean => matchesPlace(label, place.label);
  const suggested = await geocoder.suggest(label);
  return required(suggested.map((places) => places.find(isMatch)?.coordinates ?? null));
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
