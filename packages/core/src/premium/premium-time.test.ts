import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes, instant } from '../calendar/instant';
import { extendByAMonth, followPaidTime } from './premium-time';

const on = (day: string | null) => (day ? instant(`2027-${day}`) : null);

test.each([
  ['a first purchase', null, null, '04-15', '03-15', '04-15'],
  ['a renewal', '04-15', '04-15', '05-15', '04-14', '05-15'],
  ['a renewal that is learnt of late', '04-15', '04-15', '05-15', '04-17', '05-15'],
  ['a renewal with 30 days in the bank', '05-15', '04-15', '05-15', '04-14', '06-14'],
  ['an expiry', '04-15', '04-15', null, '04-20', '04-15'],
  ['a refund', '04-15', '04-15', null, '03-20', '03-20'],
  ['a refund with 30 days in the bank', '05-15', '04-15', null, '03-20', '04-19'],
  ['a purchase with 10 free days left', '05-15', null, '06-05', '05-05', '06-15'],
])('Premium follows %s', (_, premiumUntil, before, after, today, expected) => {
  const paidUntil = { before: on(before), after: on(after) };

  expect(followPaidTime(on(premiumUntil), paidUntil, on(today))).toBe(on(expected));
});

test('however paid time changes, the bank keeps its length', () => {
  const now = on('03-15');
  const minutes = fc.integer({ min: 0, max: 500_000 });
  fc.assert(
    fc.property(minutes, fc.array(minutes), (banked, paidSpans) => {
      let before = now;
      let premiumUntil = addMinutes(now, banked);
      for (const after of paidSpans.map((span) => addMinutes(now, span))) {
        premiumUntil = followPaidTime(premiumUntil, { before, after }, now);
        before = after;
      }
      expect(premiumUntil).toBe(addMinutes(before, banked));
    }),
  );
});

test.each([
  ['after the Premium time that is left', '04-15', '05-15'],
  ['today when Premium has run out', '02-01', '04-20'],
  ['today when there never was any', null, '04-20'],
  ['on a 31st and ends with the shorter month', '03-31', '04-30'],
])('a free month starts %s', (_, premiumUntil, expected) => {
  expect(extendByAMonth(on(premiumUntil), on('03-20'))).toBe(on(expected));
});
