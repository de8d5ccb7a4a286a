import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRide, aSeller } from '../../test/billing-examples';
import { formatDistance, parseDistance } from './distance';
import { formatDuration, parseDuration } from './duration';
import { convertToRideBasis, suggestedFare, waitingExtra } from './suggested-fare';

const RATES = { perKmRate: 2_00, minFare: 25_00, hourlyRate: 65_00 };
const transfer = (distanceMeters) => ({ kind: 'transfer', distanceMeters, durationMinutes: null });
const hire = (durationMinutes) => ({ kind: 'hourlyHire', distanceMeters: 80_000, durationMinutes });

test('a transfer costs its kilometres, and at least the minimum fare', () => {
  expect(suggestedFare(transfer(8_000), RATES)).toBe(25_00);
  expect(suggestedFare(transfer(20_000), RATES)).toBe(40_00);
});

test('half a cent is rounded up: 15.5 km at 2.15 make 33.33', () => {
  expect(suggestedFare(transfer(15_500), { ...RATES, perKmRate: 2_15 })).toBe(33_33);
});

test('an hourly hire costs its time, whatever the distance', () => {
  expect(suggestedFare(hire(150), RATES)).toBe(162_50);
});

test('no fare is suggested without a measure or a rate', () => {
  expect(suggestedFare(transfer(null), RATES)).toBeNull();
  expect(suggestedFare(hire(150), { ...RATES, hourlyRate: null })).toBeNull();
  expect(suggestedFare(transfer(8_000), { perKmRate: 0, minFare: 0 })).toBeNull();
});

test.each([
  ['net', 'gross', 44_00],
  ['gross', 'net', 36_36],
  ['gross', 'gross', 40_00],
])(
  '40.00 from rates in %s, on an order in %s at 10 %%, is %i',
  (profileBasis, rideBasis, expected) => {
    const profile = { ...aSeller(), priceBasis: profileBasis };

    expect(convertToRideBasis(40_00, aRide({ priceBasis: rideBasis }), profile)).toBe(expected);
  },
);

test('waiting is charged by the minute', () => {
  expect(waitingExtra(20, 40_00)).toEqual({
    label: 'Attente (20 min)',
    quantity: 1,
    unitPrice: 13_33,
  });
});

test.each([
  ['18.250', 18_250],
  ['18,25 km', 18_250],
  [' 8KM ', 8_000],
  [',5', 500],
  ['1\u202f200', 1_200_000],
])('the distance %j is %i metres', (typed, meters) => {
  expect(parseDistance(typed).value).toBe(meters);
});

test.each(['-3', 'loin', '1,2345', ',', '1e3', '12 5'])('the distance %j is refused', (typed) => {
  expect(parseDistance(typed).error).toContain('kilomètres');
});

test.each([
  ['3', 180],
  ['2,5', 150],
  ['2H30', 150],
  ['2:05', 125],
  ['90 min', 90],
  ['4 heures', 240],
])('the duration %j is %i minutes', (typed, minutes) => {
  expect(parseDuration(typed).value).toBe(minutes);
});

test.each(['2,30', '2h75', '1 30', '0', '-1', 'longtemps'])(
  'the duration %j is refused',
  (typed) => {
    expect(parseDuration(typed).error).toContain('durée');
  },
);

test('a distance or a duration that is shown reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 44_640 }), (measure) => {
      expect(parseDistance(formatDistance(measure)).value).toBe(measure);
      expect(parseDuration(formatDuration(measure)).value).toBe(measure);
    }),
  );
});
