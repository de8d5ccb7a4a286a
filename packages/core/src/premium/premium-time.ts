import { DateTime } from 'luxon';
import { type Instant, instant } from '../calendar/instant';

// Premium time is paid time followed by referral months. Whatever lies past the end of paid time is
// therefore the bank, and needs no record of its own.

const millisecondsLeft = (until: Instant | null, now: Instant): number =>
  Math.max(0, Date.parse(until ?? now) - Date.parse(now));

/** The end of Premium once paid time has been lengthened or cut short. The bank moves with it. */
export function followPaidTime(
  premiumUntil: Instant | null,
  paidUntil: { before: Instant | null; after: Instant | null },
  now: Instant,
): Instant | null {
  const gained = millisecondsLeft(paidUntil.after, now) - millisecondsLeft(paidUntil.before, now);
  if (gained === 0) return premiumUntil;
  return instant(Date.parse(now) + millisecondsLeft(premiumUntil, now) + gained);
}

/** The month follows the time that is left, or starts now if there is none. */
export function extendByAMonth(premiumUntil: Instant | null, now: Instant): Instant {
  const start = Date.parse(now) + millisecondsLeft(premiumUntil, now);
  return instant(DateTime.fromMillis(start, { zone: 'utc' }).plus({ months: 1 }).toMillis());
}
