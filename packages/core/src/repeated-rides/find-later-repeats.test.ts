import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { findLaterRepeats } from './find-later-repeats';

const ORDER = anOrder({ scheduledAt: '2027-03-15T09:00:00Z' });
const NEXT_WEEK = '2027-03-22T09:00:00Z';

function isLaterRepeat(fields, now = '2027-03-01T00:00:00.000Z') {
  const clientOrders = [anOrder({ scheduledAt: NEXT_WEEK, ...fields })];
  return findLaterRepeats(ORDER, { now, timeZone: 'Europe/Paris', clientOrders }).length === 1;
}

test('a later booking with the same route and time is a repeat', () => {
  expect(isLaterRepeat({})).toBe(true);
});

test('a repeat is matched on local time across the change to summer time', () => {
  expect(isLaterRepeat({ scheduledAt: '2027-03-29T08:00:00Z' })).toBe(true);
  expect(isLaterRepeat({ scheduledAt: '2027-03-29T09:00:00Z' })).toBe(false);
});

test('a repeat whose pickup time has passed is excluded', () => {
  expect(isLaterRepeat({}, '2027-03-23T00:00:00.000Z')).toBe(false);
});

test.each([
  ['the order itself', { scheduledAt: ORDER.scheduledAt }],
  ['an earlier ride', { scheduledAt: '2027-03-08T09:00:00Z' }],
  ['another passenger', { passengerName: 'Mme Chen' }],
  ['another pickup', { pickup: 'Gare du Nord' }],
  ['another drop-off', { dropoff: 'Gare du Nord' }],
  ['a cancelled ride', { status: 'cancelled' }],
  ['a ride with a handover', { handover: { side: 'sender', subcontracted: false } }],
])('%s is not a later repeat', (_, fields) => {
  expect(isLaterRepeat(fields)).toBe(false);
});
