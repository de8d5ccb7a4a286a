import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { estimateContributions } from './contributions';
import { defaultTaxSettings } from './tax-settings';

function estimate({ turnover = 1_000_00, postcode = '75001', day = '2027-03-31', ...changes }) {
  const settings = { ...defaultTaxSettings('driver'), ...changes };
  return sumBy(
    estimateContributions(turnover, { settings, postcode, day }),
    ({ amount }) => amount,
  );
}

test.each([
  ['by default', {}, 219_80],
  ['with the versement libératoire', { paysFlatIncomeTax: true }, 236_80],
  ['without the chamber’s levy', { paysChamberLevy: false }, 215_00],
  ['in Alsace', { postcode: '67000' }, 221_50],
  ['in Moselle', { postcode: '57000' }, 223_30],
  ['with an ACRE from before July 2026', { hasAcre: true, startedOn: '2026-06-30' }, 113_80],
  ['with a later ACRE', { hasAcre: true, startedOn: '2026-07-01' }, 166_80],
  [
    'once the ACRE has ended',
    { hasAcre: true, startedOn: '2026-06-30', day: '2027-04-01' },
    219_80,
  ],
  ['at the driver’s own rate', { ownRate: 14_20, paysFlatIncomeTax: true }, 142_00],
  ['at an own rate of zero', { ownRate: 0 }, 0],
])('contributions on 1,000 € %s', (_, situation, total) => {
  expect(estimate(situation)).toBe(total);
});

test('a month in which refunds outweigh takings owes nothing', () => {
  expect(estimate({ turnover: -80_00 })).toBe(0);
});
