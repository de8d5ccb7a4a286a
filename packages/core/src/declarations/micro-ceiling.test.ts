import { expect, test } from 'vitest';
import { microCeilingWarning } from './micro-ceiling';

test.each([
  [90_000_00, 60_000_00, undefined],
  [0, 83_600_00, 'near'],
  [83_600_00, 83_600_01, 'above'],
  [83_600_01, 83_600_01, 'aboveTwice'],
])('%i cents last year and %i this year give the warning %s', (lastYear, thisYear, level) => {
  const collected = [
    { day: '2026-06-01', net: lastYear },
    { day: '2027-06-01', net: thisYear },
  ];

  expect(microCeilingWarning(collected, '2027-11-20', null)?.level).toBe(level);
});

test('the first year’s ceiling shrinks to the days in business', () => {
  const collected = [{ day: '2027-11-01', net: 43_000_00 }];

  expect(microCeilingWarning(collected, '2027-11-20', '2027-07-01')).toEqual({
    level: 'above',
    ceiling: 42_143_56,
  });
});
