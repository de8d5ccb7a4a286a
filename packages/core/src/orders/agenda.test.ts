import { describe, expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { clashesWith, currentRide } from './agenda';

const at = (time) => `2027-03-15T${time}:00.000Z`;
const ride = (time, fields) => anOrder({ scheduledAt: at(time), durationMinutes: 60, ...fields });

describe('the current ride', () => {
  const day = [ride('18:00'), ride('09:00'), ride('11:30')];

  test.each([
    ['06:00', '09:00', 'the first of the day'],
    ['09:59', '09:00', 'the one under way'],
    ['10:20', '09:00', 'one that runs late and is not closed'],
    ['10:30', '11:30', 'the next, from an hour before its pickup'],
    ['14:30', '18:00', 'the next, once the last is long over'],
  ])('at %s is that of %s: %s', (now, expected) => {
    expect(currentRide(day, at(now)).scheduledAt).toBe(at(expected));
  });

  test.each(['draft', 'cancelled', 'done', 'handed_accepted'])('is never %s', (status) => {
    expect(currentRide([ride('09:00', { status })], at('08:30'))).toBeUndefined();
  });
});

test('rides clash when they overlap, and not when one follows the other', () => {
  const others = [
    ride('08:00'),
    ride('08:01'),
    ride('09:30', { status: 'cancelled' }),
    ride('09:59'),
    ride('10:00'),
  ];
  const clashes = clashesWith(ride('09:00'), others);
  expect(clashes.map(({ scheduledAt }) => scheduledAt)).toEqual([at('08:01'), at('09:59')]);
});

test('a ride with no duration takes longer the farther it goes', () => {
  const clashesAfter = (distanceMeters) =>
    clashesWith(ride('09:00', { durationMinutes: null, distanceMeters }), [ride('10:30')]);
  expect(clashesAfter(20_000)).toHaveLength(0);
  expect(clashesAfter(140_000)).toHaveLength(1);
});
