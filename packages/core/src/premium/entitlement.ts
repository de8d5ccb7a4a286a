import { z } from 'zod';
import { addMinutes, Instant } from '../calendar/instant';
import { isPremium } from './is-premium';
import { StoreName, Subscription } from './subscription';

export const Entitlement = z.object({
  /** Paid time, followed by the referral months in the bank. */
  premiumUntil: Instant.nullable(),
  subscription: Subscription.nullable(),
  /** Those that this server can check a purchase with. The app sells through no other. */
  stores: z.array(StoreName),
  checkedAt: Instant,
});
export type Entitlement = z.infer<typeof Entitlement>;

/** How long the last answer stands while the server, or the store, cannot be asked again. */
export const TRUSTED_MINUTES = 72 * 60;

/** What a phone concludes from the last entitlement that it received. */
export function grantsPremium(entitlement: Entitlement, now: Instant): boolean {
  const { checkedAt, subscription } = entitlement;
  if (now >= addMinutes(checkedAt, TRUSTED_MINUTES)) return false;
  // A renewal that fell due since then is taken to have gone through.
  return isPremium(entitlement, subscription?.status === 'renewing' ? checkedAt : now);
}

/** Whether a store subscription is running, as opposed to referral months or nothing. */
export function isSubscribed({ subscription, checkedAt }: Entitlement): boolean {
  return isPremium({ premiumUntil: subscription?.accessUntil ?? null }, checkedAt);
}
