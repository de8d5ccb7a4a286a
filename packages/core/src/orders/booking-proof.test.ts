import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { bookingProof } from './booking-proof';

const profile = {
  legalName: 'Karim Exemple',
  tradeName: null,
  legalForm: 'ME',
  siret: '12345678200010',
  address: { street: '1 rue Exemple', postcode: '75001', city: 'Paris', country: 'FR' },
  phone: '+33639980001',
  email: 'karim@vtc.example',
  vtcRegistration: 'EVTC075270001',
  timeZone: 'Europe/Paris',
};
const client = { name: 'Anaïs Exemple', phone: '+33639980012' };
const proofOf = (facts) => bookingProof({ order: anOrder(), client, profile, ...facts });

test('an order that never reached the server has a proof with the seven items', () => {
  const { reference, items, isClientUnreachable } = proofOf({}).value;

  expect(reference).toBe('R-A1B2C3');
  expect(isClientUnreachable).toBe(false);
  expect(items.map(({ value, details }) => [value, ...details])).toEqual([
    ['Karim Exemple EI', '1 rue Exemple, 75001 Paris', '06 39 98 00 01', 'karim@vtc.example'],
    ['EVTC075270001'],
    ['123 456 782'],
    ['Anaïs Exemple', '06 39 98 00 12'],
    ['14 mars 2027 à 18:05'],
    ['15 mars 2027 à 10:00'],
    ['Gare de Lyon, Paris'],
  ]);
});

test('a delayed pickup shows its earlier time, in the zone of the driver', () => {
  const order = anOrder({ previousTimes: ['2027-03-15T08:00:00.000Z'] });
  const { items } = proofOf({ order, profile: { ...profile, timeZone: 'Indian/Reunion' } }).value;
  expect(items[5]).toMatchObject({
    value: '15 mars 2027 à 13:00',
    details: ['Auparavant prévue le 15 mars 2027 à 12:00'],
  });
});

test('a client with no phone earns a warning, unless the passenger has one', () => {
  const hotel = { name: 'Hôtel Exemple', phone: null };
  const order = anOrder({ passengerName: 'John Example', passengerPhone: '+442079460000' });
  const withPassenger = proofOf({ client: hotel, order }).value;

  expect(proofOf({ client: hotel }).value.isClientUnreachable).toBe(true);
  expect(withPassenger.isClientUnreachable).toBe(false);
  expect(withPassenger.items[3].details).toEqual(['Passager : John Example, +44 20 7946 0000']);
});

test.each([
  [{ profile: { ...profile, vtcRegistration: null } }, 'vtc_registration_missing'],
  [{ order: anOrder({ status: 'done', bookedAt: '2027-03-15T09:00:00Z' }) }, 'not_booked_ahead'],
  [{ order: anOrder({ status: 'draft' }) }, 'order_status_forbids'],
  [{ order: anOrder({ status: 'invoiced', cancellationFee: 20_00 }) }, 'order_status_forbids'],
])('no proof is made that would be false or incomplete (%#)', (facts, code) => {
  expect(proofOf(facts).error.code).toBe(code);
});
