import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spread } from './spread';

const sharesOf = (total, weights) =>
  spread(total, weights, (weight) => weight).map(([, share]) => share);

test('spare cents go to the largest remainders, then to the last items', () => {
  expect(sharesOf(10, [2, 1])).toEqual([7, 3]);
  expect(sharesOf(1_00, [1, 1, 1])).toEqual([33, 33, 34]);
  expect(sharesOf(-1_00, [1, 1, 1, 0])).toEqual([-33, -33, -34, 0]);
});

test('a total of zero needs no weight', () => {
  expect(sharesOf(0, [0, 0])).toEqual([0, 0]);
});

test('shares add up to the total, each within a cent of its true value', () => {
  const anyWeights = fc.array(fc.integer({ min: 1, max: 10_000_00 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: -100_000_00, max: 100_000_00 }), anyWeights, (total, weights) => {
      const shares = sharesOf(total, weights);
      expect(sum(shares)).toBe(total);
      for (const [index, share] of shares.entries()) {
        expect(Math.abs(share - (total * weights[index]) / sum(weights))).toBeLessThan(1);
      }
    }),
  );
});
