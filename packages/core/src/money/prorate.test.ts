import fc from 'fast-check';
import { expect, test } from 'vitest';
import { prorate } from './prorate';

test('half a cent rounds away from zero, where floating point falls short', () => {
  expect(prorate(42_65, { part: 10, whole: 100 })).toBe(4_27);
  expect(prorate(-42_65, { part: 10, whole: 100 })).toBe(-4_27);
  expect(prorate(2_15, { part: 15_500, whole: 1_000 })).toBe(33_33);
});

test('a product too large for floating point is still exact', () => {
  expect(prorate(999_999_999_999, { part: 999_999_999_999, whole: 2_000_000_000_000 })).toBe(
    499_999_999_999,
  );
});

test('a share is never more than half a cent from its true value', () => {
  const anyAmount = fc.integer({ min: -100_000_00, max: 100_000_00 });
  fc.assert(
    fc.property(
      anyAmount,
      fc.nat(20_000),
      fc.integer({ min: 1, max: 20_000 }),
      (amount, part, whole) => {
        const gap = prorate(amount, { part, whole }) * whole - amount * part;
        expect(2 * Math.abs(gap)).toBeLessThanOrEqual(whole);
      },
    ),
  );
});
