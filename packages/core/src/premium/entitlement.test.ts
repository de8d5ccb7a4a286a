import { expect, test } from 'vitest';
import { addMinutes, instant } from '../calendar/instant';
import { grantsPremium } from './entitlement';

const checkedAt = instant('2027-03-15T09:00Z');
const hoursLater = (hours: number) => addMinutes(checkedAt, hours * 60);

function anEntitlement(status: string, hoursLeft: number) {
  const premiumUntil = hoursLater(hoursLeft);
  return {
    checkedAt,
    premiumUntil,
    subscription: { store: 'apple', status, accessUntil: premiumUntil },
  };
}

test('the last entitlement is trusted for 72 hours, and no longer', () => {
  const entitlement = anEntitlement('renewing', 500);

  expect(grantsPremium(entitlement, hoursLater(71.99))).toBe(true);
  expect(grantsPremium(entitlement, hoursLater(72))).toBe(false);
});

test('a subscriber who is offline on the day of the renewal keeps Premium', () => {
  expect(grantsPremium(anEntitlement('renewing', 1), hoursLater(2))).toBe(true);
});

test('a cancelled subscription ends on time, even offline', () => {
  expect(grantsPremium(anEntitlement('cancelled', 1), hoursLater(0.5))).toBe(true);
  expect(grantsPremium(anEntitlement('cancelled', 1), hoursLater(1))).toBe(false);
});

test('what the server already saw as over grants nothing', () => {
  expect(grantsPremium(anEntitlement('renewing', -1), checkedAt)).toBe(false);
});
