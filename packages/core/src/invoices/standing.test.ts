import { expect, test } from 'vitest';
import { standingOf } from './standing';

test.each([
  { credited: 0, paid: 40_00, balance: 60_00, status: 'overdue', overdue: true },
  { credited: 0, paid: 100_00, balance: 0, status: 'paid', overdue: false },
  { credited: 10_00, paid: 0, balance: 90_00, status: 'credited_partial', overdue: true },
  { credited: 10_00, paid: 90_00, balance: 0, status: 'credited_partial', overdue: false },
  { credited: 100_00, paid: 100_00, balance: -100_00, status: 'credited_full', overdue: false },
])(
  'a late invoice of 100 €, with $credited cents credited and $paid paid, is $status',
  (standing) => {
    const { credited, paid } = standing;
    expect(standingOf({ gross: 100_00, credited, paid, overdue: true })).toEqual(standing);
  },
);
