import { placeWords } from '@vtc/core/lookups/place-words';
import type { Coordinates } from '@vtc/core/orders/order';
import { matchesWords } from '@vtc/core/text/matches-words';
import { once, sortBy } from 'es-toolkit';
import { ok } from 'neverthrow';
import { z } from 'zod';
import { type Geocoder, MOST_SUGGESTIONS } from '../../ports/geocoder';
import places from './data/places.json' with { type: 'json' };

const EARTH_RADIUS_METERS = 6_371_000;
/** How much longer than the straight line a road usually is. */
const DETOUR_FACTOR = 1.3;

const Rows = z.array(z.tuple([z.string(), z.number(), z.number()]));

/** Main airports and stations come first in the file, and so in the suggestions. */
const index = once(() =>
  Rows.parse(places).map(([label, lat, lng]) => ({
    words: placeWords(label),
    place: { label, coordinates: { lat, lng }, isExact: false },
  })),
);

function straightLineMeters(from: Coordinates, to: Coordinates): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** French towns, airports and stations, with no network. */
export const bundledGeocoder: Geocoder = {
  async suggest(text) {
    const typed = placeWords(text);
    const found = index().filter(({ words }) => matchesWords(typed, words));
    // « Nice » names the town, « Nice (06) », before its airport.
    const isWholeName = (words: string[]): boolean =>
      words.length <= typed.length + 1 && typed.every((word, place) => word === words[place]);
    const ranked = sortBy(found, [({ words }) => (isWholeName(words) ? 0 : 1)]);
    return ok(ranked.slice(0, MOST_SUGGESTIONS).map(({ place }) => place));
  },
  async measure(from, to) {
    const distanceMeters = Math.round(straightLineMeters(from, to) * DETOUR_FACTOR);
    return ok({ distanceMeters, isEstimate: true });
  },
};

/** Answers from the bundled index whenever `geocoder` is unavailable. */
export function withBundledFallback(geocoder: Geocoder): Geocoder {
  return {
    async suggest(text) {
      const suggested = await geocoder.suggest(text);
      return suggested.isOk() ? suggested : bundledGeocoder.suggest(text);
    },
    async measure(from, to) {
      const measured = await geocoder.measure(from, to);
      return measured.isOk() ? measured : bundledGeocoder.measure(from, to);
    },
  };
}
