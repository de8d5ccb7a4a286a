import type { Instant } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import type { StoreName } from '@vtc/core/premium/subscription';
import { and, eq, lte } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Outcome } from '../../database/write-path';
import type { StoreSubscription } from '../../ports/stores';
import { watchPaidMonth } from '../referrals/reward-referrals';
import { amendStored, changeSubscriptions, ENDED, findStored } from './stored-subscriptions';
import { hasKey, subscriptions } from './tables';
import { whenToAskAgain } from './when-to-ask';

type StoreWord = StoreSubscription & { store: StoreName; askedAt: Instant };

async function save(write: DriverWrite, word: StoreWord): Promise<void> {
  const { store, reference, status, accessUntil, isTest, askedAt, paidMonth } = word;
  const askAgainAt = whenToAskAgain(word, write.now);
  const state = { status, accessUntil, presumedUntil: null, isTest, askedAt, askAgainAt };
  // A slow answer must not undo a later one.
  const isOutdated = and(lte(subscriptions.askedAt, askedAt), eq(subscriptions.isReplaced, false));
  await write.db
    .insert(subscriptions)
    .values({ ownerId: write.driver.id, store, reference, ...state })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.reference],
      set: state,
      setWhere: owned(write, subscriptions, isOutdated),
    });
  if (paidMonth) await watchPaidMonth(write, store, paidMonth);
}

/** Apple keeps the reference when its customer subscribes again, even for another account of ours. */
function takeFrom(context: Context, formerOwnerId: Id, word: StoreWord): Outcome<void> {
  return changeSubscriptions(context, formerOwnerId, (write) =>
    write.db.delete(subscriptions).where(owned(write, subscriptions, hasKey(word))),
  );
}

/** Google may go on describing a replaced purchase as valid, so its end is ours to remember. */
async function endReplaced(context: Context, word: StoreWord): Outcome<void> {
  if (!word.replaces || !word.accessUntil) return ok();
  const replaced = await findStored(context, { store: word.store, reference: word.replaces });
  return replaced ? amendStored(context, replaced, { ...ENDED, isReplaced: true }) : ok();
}

/** Gives a subscription to the one account that it was bought for, which a claimant must be. */
export async function recordSubscription(
  context: Context,
  word: StoreWord,
  claimantId?: Id,
): Outcome<void> {
  const stored = await findStored(context, word);
  const ownerId = word.driverId ?? stored?.ownerId;
  if (!ownerId || (claimantId && claimantId !== ownerId))
    return err({ code: 'receipt_of_another_account' });

  if (stored && stored.ownerId !== ownerId) {
    const taken = await takeFrom(context, stored.ownerId, word);
    if (taken.isErr()) return taken;
  }
  const saved = await changeSubscriptions(context, ownerId, (write) => save(write, word));
  if (saved.isErr()) return saved;
  // Its outcome is not needed: the store is asked again shortly, and says if it is still waiting.
  await word.acknowledge?.();
  // Last, so that a server that dies midway leaves no paying driver without Premium.
  return endReplaced(context, word);
}
