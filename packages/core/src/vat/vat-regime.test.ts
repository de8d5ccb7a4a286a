import { expect, test } from 'vitest';
import { findSwitchReversal } from './vat-regime';

const HISTORY = [
  { since: null, vatRate: 0 },
  { since: '2027-01-09', vatRate: 10_00 },
];

test('the same rate from a later date needs the earlier switch undone', () => {
  const reversal = findSwitchReversal(HISTORY, { since: '2027-02-01', vatRate: 10_00 });

  expect(reversal).toEqual({ since: '2027-01-09', vatRate: 0 });
});

test.each([
  ['another rate', '2027-02-01', 20_00],
  ['the same date', '2027-01-09', 10_00],
  ['an earlier date', '2027-01-01', 10_00],
  ['the first regime’s rate', '2027-01-01', 0],
])('%s needs no reversal', (_, since, vatRate) => {
  expect(findSwitchReversal(HISTORY, { since, vatRate })).toBeUndefined();
});
