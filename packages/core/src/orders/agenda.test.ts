import { describe, expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { clashes, currentRide, likelyPickupTime } from './agenda';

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

  test('stays that of a ride invoiced with the passenger aboard, until it should have ended', () => {
    const rides = [ride('09:00', { status: 'invoiced' }), ride('14:00')];

    expect(currentRide(rides, at('09:30'))).toBe(rides[0]);
    expect(currentRide(rides, at('10:05'))).toBe(rides[1]);
  });

  test.each(['draft', 'cancelled', 'done', 'handed_accepted'])('is never %s', (status) => {
    expect(currentRide([ride('09:00', { status })], at('08:30'))).toBeUndefined();
  });
});

test('rides clash when they overlap, and not when one follows the other', () => {
  const rivals = ['08:00', '08:01', '09:59', '10:00'].filter((time) =>
    clashes(ride('09:00'), ride(time)),
  );
  expect(rivals).toEqual(['08:01', '09:59']);
});

test('a ride with no duration takes longer the farther it goes', () => {
  const transfer = (distanceMeters) => ride('09:00', { durationMinutes: null, distanceMeters });
  expect(clashes(transfer(20_000), ride('10:30'))).toBe(false);
  expect(clashes(transfer(140_000), ride('10:30'))).toBe(true);
});

test('a new ride is first set on a quarter, an hour or more away', () => {
  expect(likelyPickupTime(at('09:07'))).toBe(at('10:15'));
});
