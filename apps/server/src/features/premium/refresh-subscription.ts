import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { TRUSTED_MINUTES } from '@vtc/core/premium/entitlement';
import { lte } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { Outcome } from '../../database/write-path';
import { type Job, queueJob, type Sweep } from '../../jobs/job';
import { recordSubscription } from './record-subscription';
import { amendStored, ENDED, findStored } from './stored-subscriptions';
import { type StoredSubscription, type SubscriptionKey, subscriptions } from './tables';
import { RETRY_MINUTES } from './when-to-ask';

/** An outage takes nothing away: a renewal that falls due during one is presumed, for a while. */
function duringOutage(
  { status, accessUntil }: StoredSubscription,
  now: Instant,
): Partial<StoredSubscription> {
  const askAgainAt = addMinutes(now, RETRY_MINUTES);
  const isRenewalDue = status === 'renewing' && accessUntil && accessUntil <= askAgainAt;
  return {
    askAgainAt,
    presumedUntil: isRenewalDue ? addMinutes(accessUntil, TRUSTED_MINUTES) : null,
  };
}

/** A store forgets what expired long ago. Any sooner, our settings are at fault, so paid time stands. */
function whenForgotten(
  { accessUntil }: StoredSubscription,
  now: Instant,
): Partial<StoredSubscription> {
  return accessUntil && now < accessUntil ? { askAgainAt: accessUntil } : ENDED;
}

async function refresh(context: Context, key: SubscriptionKey): Outcome<void> {
  const { store, reference } = key;
  const stored = await findStored(context, key);
  const askedAt = context.clock.now();
  const found =
    (await context.stores[store]?.findSubscription(reference, stored)) ?? err('unavailable');

  if (found.isOk()) return recordSubscription(context, { ...found.value, store, askedAt });
  const isDown = found.error === 'unavailable';
  if (isDown) context.log.warn({ store }, 'store unavailable');
  if (!stored) return isDown ? err({ code: 'store_unavailable', store }) : ok();
  const amendment = isDown ? duringOutage(stored, askedAt) : whenForgotten(stored, askedAt);
  return amendStored(context, stored, amendment);
}

export const refreshSubscription: Job<SubscriptionKey> = {
  name: 'refresh-subscription',
  async run(context, key) {
    const refreshed = await refresh(context, key);
    // Any other refusal is final: the subscription is for no account that exists here.
    if (refreshed.isErr() && ['busy', 'store_unavailable'].includes(refreshed.error.code))
      throw new Error(`Subscription not refreshed: ${refreshed.error.code}`);
  },
};

export function getRefreshJobKey(
  { signer }: Context,
  { store, reference }: SubscriptionKey,
): string {
  return signer.digest(`subscription:${store}:${reference}`);
}

export function queueRefresh(context: Context, key: SubscriptionKey): Promise<void> {
  return queueJob(context, refreshSubscription, key, getRefreshJobKey(context, key));
}

export const refreshDueSubscriptions: Sweep = {
  name: 'refresh-due-subscriptions',
  every: 'minute',
  async run(context) {
    const due = await context.db
      .select({ store: subscriptions.store, reference: subscriptions.reference })
      .from(subscriptions)
      .where(lte(subscriptions.askAgainAt, context.clock.now()));
    for (const key of due) await queueRefresh(context, key);
  },
};
