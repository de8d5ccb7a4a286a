import { NewOrder, newOrder } from '../src/orders/new-order';
import { BookingOrder } from '../src/orders/order';

export const A_NEW_ORDER = {
  id: '00000000-0000-4000-8000-000000a1b2c3',
  clientId: '00000000-0000-4000-8000-0000000000c1',
  pickup: 'Gare de Lyon, Paris',
  dropoff: 'Aéroport d’Orly',
  bookedAt: '2027-03-14T17:05:00.000Z',
  scheduledAt: '2027-03-15T09:00:00.000Z',
  passengers: 1,
  fare: 50_00,
};

/** Confirmed, for Monday 15 March 2027 at 10:00 in Paris. */
export const anOrder = (fields = {}) =>
  BookingOrder.parse({
    ...newOrder(NewOrder.parse(A_NEW_ORDER), { priceBasis: 'net' }),
    ...fields,
  });
