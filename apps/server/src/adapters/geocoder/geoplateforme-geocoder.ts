import type { PlaceSuggestion } from '@vtc/core/lookups/place';
import type { Coordinates } from '@vtc/core/orders/order';
import { compact, uniqBy } from 'es-toolkit';
import { ok } from 'neverthrow';
import { z } from 'zod';
import { type Geocoder, MOST_SUGGESTIONS } from '../../ports/geocoder';
import { readJson } from '../http';
import { cached, type PublicServiceOptions, publicService } from '../public-service';

/** The service trims, then takes 3 to 200 characters, from a digit or a letter with a case on. */
const ACCEPTED_SEARCH = /[\p{Lu}\p{Ll}\d].{1,198}\S/u;

/** An address has a text where a point of interest has a list. */
const FirstText = z
  .union([z.string(), z.array(z.string())])
  .nullish()
  .transform((value) => [value].flat()[0]);

const Feature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    type: FirstText,
    toponym: FirstText,
    name: FirstText,
    postcode: FirstText,
    city: FirstText,
  }),
});
const SearchReply = z.object({ features: z.array(Feature) });
const RouteReply = z.object({ distance: z.number().nonnegative() });
const NoRouteReply = z.object({
  error: z.object({ message: z.string().includes('No path found') }),
});

const BY_CAR = {
  resource: 'bdtopo-osrm',
  profile: 'car',
  optimization: 'fastest',
  distanceUnit: 'meter',
  timeUnit: 'second',
  getSteps: 'false',
  geometryFormat: 'polyline',
};

const longitudeFirst = ({ lat, lng }: Coordinates): string => `${lng},${lat}`;

function suggestionOf({ geometry, properties }: z.infer<typeof Feature>): PlaceSuggestion {
  const { type, toponym, name, postcode, city } = properties;
  const [lng, lat] = geometry.coordinates;
  const town = compact([postcode, city]).join(' ');
  const spot = toponym ?? name;
  return {
    label: compact([spot !== city && spot, town]).join(', '),
    coordinates: { lat, lng },
    isExact: type === 'housenumber',
  };
}

/** IGN's address search and route planner, which allow 50 and 10 calls a second. */
export function geoplateformeGeocoder({
  baseUrl = 'https://data.geopf.fr',
  timeoutMs,
}: PublicServiceOptions = {}): Geocoder {
  const callSearch = publicService({ baseUrl, timeoutMs, callsPerSecond: 40 });
  const callPlanner = publicService({ baseUrl, timeoutMs, callsPerSecond: 8 });

  const suggest: Geocoder['suggest'] = async (text) => {
    const accepted = ACCEPTED_SEARCH.exec(text)?.[0];
    if (!accepted) return ok([]);
    const query = { q: accepted, index: 'address,poi', limit: String(MOST_SUGGESTIONS) };
    return (await callSearch('/geocodage/search', { query }))
      .andThen((reply) => readJson(reply, SearchReply))
      .map(({ features }) => uniqBy(features.map(suggestionOf), ({ label }) => label));
  };

  const measure: Geocoder['measure'] = async (from, to) => {
    const query = { ...BY_CAR, start: longitudeFirst(from), end: longitudeFirst(to) };
    return (await callPlanner('/navigation/itineraire', { query })).andThen((reply) =>
      reply.status === 404
        ? readJson(reply, NoRouteReply).map(() => null)
        : readJson(reply, RouteReply).map(({ distance }) => ({
            distanceMeters: Math.round(distance),
            isEstimate: false,
          })),
    );
  };

  return { suggest: cached({ hours: 24 }, suggest), measure: cached({ hours: 24 }, measure) };
}
