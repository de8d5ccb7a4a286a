import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { duplicateOf, returnTripOf } from './copy-ride';

const order = anOrder({
  pickupCoordinates: { lat: 48.84, lng: 2.37 },
  stops: ['Bastille', 'Place d’Italie'],
  travelNumber: 'AF1234',
  clientReference: 'Chambre 12',
  extras: [{ label: 'Attente', quantity: 1, unitPrice: 10_00 }],
});

test('a duplicate keeps the route and the price, and nothing of the first booking', () => {
  const copy = duplicateOf(order);
  expect(copy).toMatchObject({
    stops: order.stops,
    fare: 50_00,
    travelNumber: null,
    clientReference: null,
    extras: [],
  });
  expect(copy).not.toHaveProperty('bookedAt');
});

test('a return trip runs the route backwards, under the same reference', () => {
  expect(returnTripOf(order)).toMatchObject({
    pickup: 'Aéroport d’Orly',
    pickupCoordinates: null,
    stops: ['Place d’Italie', 'Bastille'],
    dropoff: 'Gare de Lyon, Paris',
    dropoffCoordinates: { lat: 48.84, lng: 2.37 },
    clientReference: 'Chambre 12',
  });
});

test('a subcontractor’s return trip drops the sender’s order number', () => {
  const copy = { ...order, handover: { side: 'partner', subcontracted: true } };

  expect(returnTripOf(copy).clientReference).toBeNull();
});
