import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unitPriceOf } from './bill-facts';

test.each([
  [54_55, 1, '54.55'],
  [20_00, 0.5, '40.00'],
  [13_64, 3, '4.547'],
  [-30_00, -1, '30.00'],
])('%i cents for a quantity of %d is %s a unit', (net, quantity, price) => {
  expect(unitPriceOf({ net, quantity })).toBe(price);
});

test('the unit price times the quantity is within half a cent of the line’s net', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_00), fc.integer({ min: 1, max: 10_000_00 }), (net, hundredths) => {
      const price = Number(unitPriceOf({ net, quantity: hundredths / 100 }));
      expect(Math.abs(price * hundredths - net)).toBeLessThan(0.500001);
    }),
  );
});
