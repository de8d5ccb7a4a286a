import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from '../calendar/calendar-day';
import { reportingPeriod } from './reporting-period';

const TAXPAYERS = {
  franchise: { vatRegimes: [{ since: null, vatRate: 0 }], vatReturns: 'monthly' },
  quarterly: { vatRegimes: [{ since: null, vatRate: 10_00 }], vatReturns: 'quarterly' },
  monthly: { vatRegimes: [{ since: null, vatRate: 10_00 }], vatReturns: 'monthly' },
};

test.each([
  ['franchise', 'salesReport', '2027-09-01', '2027-09-01', '2027-10-31'],
  ['franchise', 'paymentsReport', '2028-02-10', '2028-01-01', '2028-02-29'],
  ['quarterly', 'salesReport', '2027-09-14', '2027-09-01', '2027-09-30'],
  ['monthly', 'salesReport', '2027-09-10', '2027-09-01', '2027-09-10'],
  ['monthly', 'salesReport', '2027-09-11', '2027-09-11', '2027-09-20'],
  ['monthly', 'salesReport', '2027-10-31', '2027-10-21', '2027-10-31'],
  ['monthly', 'paymentsReport', '2027-09-14', '2027-09-01', '2027-09-30'],
])('%s: the %s of %s runs from %s to %s', (regime, kind, day, from, to) => {
  expect(reportingPeriod(kind, day, TAXPAYERS[regime], [])).toEqual({ from, to });
});

test('however the regime changes, each day is in one period of more than a day', () => {
  const entry = fc.tuple(fc.nat(150), fc.constantFrom(...Object.values(TAXPAYERS)));
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const opened = new Map();
      for (const [days, taxpayer] of entries) {
        const day = shiftDay('2027-09-01', { days });
        const period = reportingPeriod('salesReport', day, taxpayer, [...opened.values()]);
        expect(period.from <= day && day <= period.to).toBe(true);
        opened.set(`${period.from} ${period.to}`, period);
      }
      const bounds = [...opened.keys()].sort().flatMap((period) => period.split(' '));
      expect(bounds).toEqual([...new Set(bounds)].sort());
    }),
  );
});
