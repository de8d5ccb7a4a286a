import { expect, onTestFinished, test } from 'vitest';
import { UNKNOWN_SIRET } from '../stand-ins/invented-companies';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const { api, must } = await server.aDriver({ profile: null, premium: false });
const through = (...labels: string[]) => ({
  body: { places: labels.map((label) => ({ label, coordinates: null })) },
});

test('a driver with no profile yet finds a company by SIRET or by name', async () => {
  const hotel = await must.findCompany({ query: { siret: '111 222 337 00011' } });

  expect(hotel).toMatchObject({ name: 'Hôtel de l’Étoile Exemple', vatNumber: 'FR21111222337' });
  expect(await must.searchCompanies({ query: { text: "l'Étoi" } })).toEqual({ companies: [hotel] });
});

test('an outage never reads as an unknown SIRET or an invalid VAT number', async () => {
  const findUnknown = () => refusalOf(api.findCompany({ query: { siret: UNKNOWN_SIRET } }));
  expect(await findUnknown()).toMatchObject({ detail: 'SIRET introuvable' });

  await server.control('lookups/outage', {});
  onTestFinished(() => server.control('lookups/recovery', {}));

  expect(await findUnknown()).toMatchObject({ detail: 'Vérification indisponible' });
  expect(await must.checkVatNumber({ query: { vatNumber: 'EL998877666' } })).toEqual({
    valid: null,
  });
});

test('a VAT number from outside the Union is neither confirmed nor rejected', async () => {
  expect(await must.checkVatNumber({ query: { vatNumber: 'GB999999973' } })).toEqual({
    valid: null,
  });
});

test.each([
  ['cdg', 'Aéroport de Paris-Charles de Gaulle, Roissy (CDG)'],
  ['aeroport orly', 'Aéroport de Paris-Orly (ORY)'],
  ['gare de lyon', 'Gare de Lyon, Paris'],
  ['gare st lazare', 'Gare Saint-Lazare, Paris'],
  ['NICE', 'Nice (06)'],
  ['dunkerque', 'Dunkerque (59)'],
  ['pointe a pitre', 'Pointe-à-Pitre (971)'],
])('the bundled index answers « %s » with %s first', async (text, label) => {
  const { places } = await must.suggestPlaces({ query: { text } });
  expect(places[0]).toMatchObject({ label, isExact: false });
});

test('a route through a stop is as long as its legs', async () => {
  const out = await must.measureRoute(through('Gare de Lyon, Paris', 'Aéroport d’Orly'));
  const outAndBack = await must.measureRoute(
    through('Gare de Lyon, Paris', 'Aéroport d’Orly', 'Gare de Lyon, Paris'),
  );

  expect(Math.round(out.distanceMeters / 1_000)).toBe(18);
  expect(outAndBack).toEqual({ distanceMeters: 2 * out.distanceMeters, isEstimate: true });
});

test('no distance is made up for a place that is not found', async () => {
  expect(await refusalOf(api.measureRoute(through('Annecy', 'Quai Fictif, Genève')))).toMatchObject(
    { code: 'route_not_found' },
  );
});
