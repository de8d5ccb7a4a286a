import { expect, test } from 'vitest';
import { instant } from '../calendar/instant';
import { handoverExpiry } from './handover';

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
