import { expect, test } from 'vitest';
import { flatFaresOf, matchFlatFare } from './match-flat-fare';

const ORLY = 'Aéroport d’Orly';
const fromTown = { clientId: null, pickup: 'Paris', dropoff: ORLY, fare: 60_00 };
const fromStation = { clientId: null, pickup: 'Gare St-Lazare', dropoff: ORLY, fare: 55_00 };
const forHotel = { ...fromTown, clientId: 'hotel', fare: 50_00 };
const toSeaside = { ...fromTown, dropoff: 'Deauville', fare: 390_00 };
const ALL = [fromTown, fromStation, toSeaside, forHotel];

const fareOf = (ride) =>
  matchFlatFare(
    { clientId: 'anyone', kind: 'transfer', stops: [], pickup: 'Paris', dropoff: ORLY, ...ride },
    ALL,
  )?.fare;

test.each([
  ['its own route', {}, 60_00],
  ['the way back', { pickup: ORLY, dropoff: 'Paris' }, 60_00],
  ['another spelling', { pickup: ' PARIS', dropoff: 'aeroport orly' }, 60_00],
  ['an address in its town', { pickup: '3 rue Fictive 75001 Paris' }, 60_00],
  ['a station with a fare of its own', { pickup: 'Gare Saint-Lazare, Paris' }, 55_00],
  ['a client with an agreed price', { clientId: 'hotel', pickup: 'Gare St Lazare, Paris' }, 50_00],
])('a flat fare prices %s', (_, ride, fare) => {
  expect(fareOf(ride)).toBe(fare);
});

test.each([
  ['a street named after its town', { pickup: '3 rue de Paris, 78000 Versailles' }],
  ['an airport named after its town', { pickup: 'Aéroport de Paris-Beauvais' }],
  ['a ride with a stop', { stops: ['Versailles'] }],
  ['an hourly hire', { kind: 'hourlyHire' }],
  ['half a route', { dropoff: '' }],
])('a flat fare does not price %s', (_, ride) => {
  expect(fareOf(ride)).toBeUndefined();
});

test('a client is offered their own fares first, and never another client’s', () => {
  expect(flatFaresOf('hotel', ALL)).toEqual([forHotel, fromStation, toSeaside]);
  expect(flatFaresOf('anyone', ALL)).toEqual([fromTown, fromStation, toSeaside]);
});
