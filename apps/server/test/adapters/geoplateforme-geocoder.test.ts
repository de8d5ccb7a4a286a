import { err, ok } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { withBundledFallback } from '../../src/adapters/geocoder/bundled-geocoder';
import { geoplateformeGeocoder } from '../../src/adapters/geocoder/geoplateforme-geocoder';
import { measureRoute } from '../../src/features/lookups/measure-route';
import { OUTAGES, startLocalService } from '../support/local-service';

const PARIS = { lat: 48.8601, lng: 2.3412 };
const ROISSY = { lat: 49.0128, lng: 2.55 };
const AJACCIO = { lat: 41.92, lng: 8.74 };

const features = [
  { type: 'housenumber', name: '1 Rue Exemple', postcode: '75001', city: 'Paris' },
  { type: 'municipality', name: 'Paris', postcode: '75001', city: 'Paris' },
  { toponym: 'Gare Exemple', name: ['Gare Exemple'], postcode: ['75012'], city: ['Paris'] },
  { toponym: 'Mont Exemple', postcode: [] },
].map((properties) => ({
  geometry: { type: 'Point', coordinates: [2.3412, 48.8601] },
  properties,
}));

const service = await startLocalService((http) => {
  http.get('/geocodage/search', ({ query }, reply) =>
    /^[\p{Cased}\d].{2,199}$/u.test(query.q.trim())
      ? { features }
      : reply.status(400).send({ code: 400, message: 'Failed parsing query' }),
  );
  http.get('/navigation/itineraire', ({ query }, reply) =>
    query.start === '2.3412,48.8601' &&
    query.end === '2.55,49.0128' &&
    query.distanceUnit === 'meter'
      ? { distance: 28412.6, duration: 2130.4 }
      : reply.status(404).send({ error: { errorType: 'NotFound', message: ' No path found ' } }),
  );
  http.setNotFoundHandler((_, reply) =>
    reply.status(404).send({ error: { message: 'Not found' } }),
  );
});
const aGeocoder = (timeoutMs?: number) =>
  geoplateformeGeocoder({ baseUrl: service.url, timeoutMs });

beforeEach(() => {
  service.outage = null;
});
afterAll(() => service.close());

test.each(['exemple', '« exemple »', 'exemple '.repeat(37)])(
  'addresses and landmarks are suggested alike, and only a house is exact',
  async (text) => {
    expect(await aGeocoder().suggest(text)).toEqual(
      ok([
        { label: '1 Rue Exemple, 75001 Paris', coordinates: PARIS, isExact: true },
        { label: '75001 Paris', coordinates: PARIS, isExact: false },
        { label: 'Gare Exemple, 75012 Paris', coordinates: PARIS, isExact: false },
        { label: 'Mont Exemple', coordinates: PARIS, isExact: false },
      ]),
    );
  },
);

test('a road distance is in whole metres, and there is none across the sea', async () => {
  expect(await aGeocoder().measure(PARIS, ROISSY)).toEqual(
    ok({ distanceMeters: 28_413, isEstimate: false }),
  );
  expect(await aGeocoder().measure(PARIS, AJACCIO)).toEqual(ok(null));
});

test.each(['« la ', '巴黎北站'])('%j, which the service refuses, is no outage', async (text) => {
  expect(await aGeocoder().suggest(text)).toEqual(ok([]));
});

test('a gateway that has lost the planner does not mean that there is no road', async () => {
  const geocoder = geoplateformeGeocoder({ baseUrl: `${service.url}/moved` });
  expect(await geocoder.measure(PARIS, ROISSY)).toEqual(err('unavailable'));
});

test('a French look-alike is not taken for an address abroad', async () => {
  const toRoissyFrom = (label: string) =>
    measureRoute(aGeocoder(), [
      { label, coordinates: null },
      { label: 'Roissy', coordinates: ROISSY },
    ]);

  expect(await toRoissyFrom('1 rue Exemple, Paris')).toMatchObject(ok({ distanceMeters: 28_413 }));
  expect(await toRoissyFrom('1 rue Exemple, Genève')).toEqual(err({ code: 'route_not_found' }));
});

test.each(OUTAGES)('in an outage (%s) the bundled index answers', async (outage) => {
  service.outage = outage;
  const geocoder = withBundledFallback(aGeocoder(100));

  expect(await geocoder.suggest('aéroport orly')).toMatchObject(
    ok([{ label: 'Aéroport de Paris-Orly (ORY)' }]),
  );
  expect(await geocoder.measure(PARIS, ROISSY)).toMatchObject(ok({ isEstimate: true }));
});
