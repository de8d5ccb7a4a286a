import fc from 'fast-check';
import { billOrders } from '../src/invoices/bill-orders';
import { standingOf } from '../src/invoices/standing';

export const aSeller = (vatRate = 10_00, postcode = '75001') => ({
  timeZone: 'Europe/Paris',
  vatRegimes: [{ since: null, vatRate }],
  address: { postcode },
});

export const aRide = (fields = {}) => ({
  id: 'ride',
  kind: 'transfer',
  pickup: 'Gare de Lyon',
  dropoff: 'Orly',
  scheduledAt: '2027-03-15T08:00:00.000Z',
  fare: 50_00,
  priceBasis: 'net',
  vatRate: null,
  extras: [],
  ...fields,
});

export const invoiceOf = (bill) => ({
  ...bill,
  ...standingOf({ gross: bill.gross, credited: 0, paid: 0, overdue: false }),
  number: 'F-2027-0001',
  issuedOn: '2027-03-01',
  orderIds: ['ride'],
});

const anyRate = fc.constantFrom(2_10, 8_50, 10_00, 20_00);
// Amounts of a few cents are where rounding goes wrong.
const anyPrice = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 5_000_00 }));

export const anyRide = fc
  .record({
    fare: anyPrice,
    priceBasis: fc.constantFrom('net', 'gross'),
    vatRate: fc.option(anyRate),
    extras: fc.array(
      fc.record({
        label: fc.constant('Péage'),
        quantity: fc.integer({ min: 1, max: 5 }),
        unitPrice: anyPrice,
        vatRate: fc.option(anyRate),
      }),
      { maxLength: 4 },
    ),
  })
  .map(aRide);

export const anyRides = fc.array(anyRide, { minLength: 1, maxLength: 12 });

export const anyInvoice = anyRides.map((rides) => invoiceOf(billOrders(rides, aSeller())));

/** A function that cuts a total into positive amounts which add up to it. */
export const anyCut = fc.array(fc.nat(), { maxLength: 8 }).map((points) => (total: number) => {
  const ends = [...points.map((point) => point % total), total].sort((a, b) => a - b);
  return ends.map((end, index) => end - (ends[index - 1] ?? 0)).filter(Boolean);
});
