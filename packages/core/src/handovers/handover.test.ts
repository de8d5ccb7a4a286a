import { expect, test } from 'vitest';
import { instant } from '../calendar/instant';
import { handoverExpiry, isReturnedCopy } from './handover';

const at = (time: string) => instant(`2027-03-15T${time}Z`);

test.each([
  ['06:00', '10:00'],
  ['09:45', '10:00'],
  ['09:50', '10:05'],
  ['11:00', '11:15'],
  ['11:55', '12:00'],
])('an offer sent at %s for a ride at noon expires at %s', (sent, expiry) => {
  expect(handoverExpiry(at(sent), at('12:00'))).toBe(at(expiry));
});

test.each([
  ['without a fee, and not yet synced, is returned', null, 'accepted', true],
  ['without a fee, and synced, is returned', null, 'returned', true],
  ['with a fee is not returned', 20_00, 'accepted', false],
  ['by the sender is not returned', null, 'cancelled', false],
])('a partner’s copy cancelled %s', (_, cancellationFee, status, isReturned) => {
  const copy = { status: 'cancelled', cancellationFee };

  expect(isReturnedCopy(copy, { side: 'partner', status })).toBe(isReturned);
});
