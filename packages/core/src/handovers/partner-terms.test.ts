import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { billOrders } from '../invoices/bill-orders';
import { partnerTerms } from './partner-terms';

const anyProfile = fc.constantFrom(0, 10_00, 20_00).map((vatRate) => ({
  timeZone: 'Europe/Paris',
  address: { postcode: '75001' },
  vatRegimes: [{ since: null, vatRate }],
}));
const anyRate = fc.constantFrom(null, 10_00, 20_00);
const anyExtra = fc.record({
  label: fc.constant('Attente'),
  quantity: fc.constantFrom(0.25, 1, 3, 7.33),
  unitPrice: fc.integer({ min: 10, max: 200_00 }),
  vatRate: anyRate,
});
const anyOrder = fc
  .record({
    kind: fc.constantFrom('transfer', 'hourlyHire'),
    fare: fc.integer({ min: 1_00, max: 5_000_00 }),
    priceBasis: fc.constantFrom('net', 'gross'),
    vatRate: anyRate,
    extras: fc.array(anyExtra, { maxLength: 5 }),
  })
  .map(anOrder);

test('the client pays the same TTC price to the cent, whatever the two drivers’ VAT regimes', () => {
  fc.assert(
    fc.property(anyOrder, anyProfile, anyProfile, (order, profile, partnerProfile) => {
      const price = billOrders([order], profile).gross;
      const client = { name: 'Anaïs Exemple', phone: null };

      const terms = partnerTerms({ subcontracted: false, price }, { order, client, profile });

      expect(billOrders([terms], partnerProfile).gross).toBe(price);
    }),
  );
});
