import { expect, test } from 'vitest';
import { franchiseGauge, isUnderFranchise } from './franchise-gauge';

const collected = (byDay) => Object.entries(byDay).map(([day, net]) => ({ day, net }));
const gaugeOf = (byDay, startedOn = null) =>
  franchiseGauge(collected(byDay), '2027-11-20', startedOn);

test.each([
  [29_999_99, false, null],
  [30_000_00, true, null],
  [37_500_00, true, null],
  [37_500_01, true, { limit: 'base', year: 2027, vatFrom: '2028-01-01' }],
  [41_250_00, true, { limit: 'base', year: 2027, vatFrom: '2028-01-01' }],
  [41_250_01, true, { limit: 'upper', year: 2027, vatFrom: '2027-10-05' }],
])('a turnover of %i cents is held against both thresholds', (turnover, isNear, crossing) => {
  expect(gaugeOf({ '2027-10-05': turnover })).toMatchObject({ turnover, isNear, crossing });
});

test('VAT starts on the day of crossing, even if a refund later brings the total back under', () => {
  const gauge = gaugeOf({ '2027-11-02': -500_00, '2027-10-12': 300_00, '2027-06-30': 41_000_00 });

  expect(gauge.crossing).toEqual({ limit: 'upper', year: 2027, vatFrom: '2027-10-12' });
});

test.each([
  [37_500_00, null],
  [38_000_00, { limit: 'base', year: 2026, vatFrom: '2027-01-01' }],
  [42_000_00, { limit: 'upper', year: 2026, vatFrom: '2026-12-10' }],
])(
  'last year’s %i cents decide whether this year has a franchise',
  (previousTurnover, crossing) => {
    expect(gaugeOf({ '2026-12-10': previousTurnover, '2027-02-01': 100_00 })).toMatchObject({
      turnover: 100_00,
      previousTurnover,
      crossing,
    });
  },
);

test('the first year’s thresholds shrink to the days in business, and only that year’s', () => {
  expect(gaugeOf({}, '2027-07-01')).toMatchObject({ base: 18_904_11, upper: 20_794_52 });
  expect(gaugeOf({ '2026-12-01': 19_000_00 }, '2026-07-01')).toMatchObject({
    base: 37_500_00,
    crossing: { limit: 'base', vatFrom: '2027-01-01' },
  });
});

test('the franchise lasts until the switch, and does not exist where there is no VAT', () => {
  const vatRegimes = [
    { since: null, vatRate: 0 },
    { since: '2028-01-01', vatRate: 10_00 },
  ];
  const basedIn = (postcode) => ({ vatRegimes, address: { postcode } });

  expect(isUnderFranchise(basedIn('75001'), '2027-12-31')).toBe(true);
  expect(isUnderFranchise(basedIn('75001'), '2028-01-01')).toBe(false);
  expect(isUnderFranchise(basedIn('97300'), '2027-12-31')).toBe(false);
});
