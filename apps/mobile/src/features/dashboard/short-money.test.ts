import { cents } from '@vtc/core/money/cents';
import { expect, test } from 'vitest';
import { shortMoney } from './short-money';

test.each([
  [0, '0 €'],
  [-22_00, '-22 €'],
  [849_50, '850 €'],
  [999_50, '1 k€'],
  [4_249_00, '4,2 k€'],
  [12_480_00, '12 k€'],
])('a bar of %i cents is labelled %s', (amount, label) => {
  expect(shortMoney(cents(amount))).toBe(label.replace(' ', '\u00a0'));
});
