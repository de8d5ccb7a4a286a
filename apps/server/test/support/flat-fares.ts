import { randomUUID } from 'node:crypto';

/** By default 60 € TTC between Paris and Orly, for every client. */
export const aFlatFare = (fields = {}) => ({
  body: {
    id: randomUUID(),
    clientId: null,
    pickup: 'Paris',
    pickupCoordinates: null,
    dropoff: 'Aéroport d’Orly',
    dropoffCoordinates: null,
    fare: 60_00,
    priceBasis: 'gross',
    ...fields,
  },
});
