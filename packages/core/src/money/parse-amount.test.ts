import fc from 'fast-check';
import { err, ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { formatDecimal, formatMoney } from './format-money';
import { parseAmount } from './parse-amount';

test.each([
  ['1 950,00', 1_950_00],
  ['1\u00a0950,00', 1_950_00],
  ['1\u202f950,00', 1_950_00],
  ['1.280,50', 1_280_50],
  ['1,280.50', 1_280_50],
  ['47,5', 47_50],
  ['47.5', 47_50],
  ['47,', 47_00],
  [',5', 50],
  [' 45.50 € ', 45_50],
  ['€45', 45_00],
  ['45€50', 45_50],
  ['45 euros', 45_00],
])('« %s » is read as %i cents', (typed, amount) => {
  expect(parseAmount(typed)).toEqual(ok(amount));
});

test.each([
  ['18.250', 'Deux décimales au plus'],
  ['18,250', 'Deux décimales au plus'],
  ['-5', 'négatif'],
  ['−5', 'négatif'],
  ...['', '€', ',', 'douze', '1e3', '1,2,3', '12.34.56', '45 50', '12 5', '1 2345'].map((typed) => [
    typed,
    'Saisissez un montant',
  ]),
])('« %s » is refused, and the message says « %s »', (typed, cause) => {
  expect(parseAmount(typed)).toEqual(err(expect.stringContaining(cause)));
});

test('any amount that the app prints is read back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_00), (amount) => {
      for (const printed of [
        formatMoney(amount),
        formatDecimal(amount),
        formatDecimal(amount, '.'),
      ]) {
        expect(parseAmount(printed)).toEqual(ok(amount));
      }
    }),
  );
});
