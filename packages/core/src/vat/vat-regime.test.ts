import { expect, test } from 'vitest';
import { findEarlierSwitchDay } from './vat-regime';

const HISTORY = [
  { since: null, vatRate: 0 },
  { since: '2027-01-09', vatRate: 10_00 },
];

test('the same rate from a later date finds the earlier switch', () => {
  const switchDay = findEarlierSwitchDay(HISTORY, { since: '2027-02-01', vatRate: 10_00 });

  expect(switchDay).toBe('2027-01-09');
});

test.each([
  ['another rate', '2027-02-01', 20_00],
  ['the same date', '2027-01-09', 10_00],
  ['an earlier date', '2027-01-01', 10_00],
  ['the first regime’s rate', '2027-01-01', 0],
])('%s finds no earlier switch', (_, since, vatRate) => {
  expect(findEarlierSwitchDay(HISTORY, { since, vatRate })).toBeUndefined();
});
