import { addMinutes, type Instant, minutesBetween } from '@vtc/core/calendar/instant';
import type { StoreSubscription } from '../../ports/stores';

export const RETRY_MINUTES = 15;
const DAY_MINUTES = 24 * 60;

/**
 * Daily, in case a notification is lost. Then shortly before access ends, so that an outage is
 * noticed while the driver still has Premium, and once more as it ends.
 */
export function whenToAskAgain(subscription: StoreSubscription, now: Instant): Instant | null {
  const { status, accessUntil, acknowledge } = subscription;
  if (status === 'ended') return null;
  if (!accessUntil) return addMinutes(now, DAY_MINUTES);

  const minutesLeft = minutesBetween(now, accessUntil);
  if (acknowledge || minutesLeft <= 0) return addMinutes(now, RETRY_MINUTES);
  if (minutesLeft <= RETRY_MINUTES) return accessUntil;
  return addMinutes(now, Math.min(DAY_MINUTES, minutesLeft - RETRY_MINUTES));
}
