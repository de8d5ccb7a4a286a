import { expect, test } from 'vitest';
import { cents } from './cents';
import { formatDecimal, formatMoney } from './format-money';

test.each([
  [-0, '0,00 €'],
  [5, '0,05 €'],
  [999_99, '999,99 €'],
  [1_234_50, '1 234,50 €'],
  [1_000_000_00, '1 000 000,00 €'],
  [-122_00, '-122,00 €'],
])('%i cents print as %s, with spaces that never break', (amount, printed) => {
  expect(formatMoney(cents(amount))).toBe(printed.replaceAll(' ', '\u00a0'));
});

test('a spreadsheet cell and an XML amount have no grouping', () => {
  expect(formatDecimal(1_234_50)).toBe('1234,50');
  expect(formatDecimal(-5, '.')).toBe('-0.05');
});
