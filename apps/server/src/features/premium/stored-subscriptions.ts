import type { Instant } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import { followPaidTime } from '@vtc/core/premium/premium-time';
import { and, eq, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { drivers } from '../../database/tables';
import { type Outcome, writeAs } from '../../database/write-path';
import { hasKey, type StoredSubscription, type SubscriptionKey, subscriptions } from './tables';

export async function findStored(
  { db }: Context,
  key: SubscriptionKey,
): Promise<StoredSubscription | undefined> {
  const [stored] = await db.select().from(subscriptions).where(hasKey(key));
  return stored;
}

async function paidUntil(write: DriverWrite): Promise<Instant | null> {
  const { accessUntil, presumedUntil } = subscriptions;
  const [paid] = await write.db
    .select({ until: sql`max(greatest(${accessUntil}, ${presumedUntil}))`.mapWith(accessUntil) })
    .from(subscriptions)
    .where(owned(write, subscriptions));
  return paid?.until ?? null;
}

/** The one way that a driver's subscriptions change, so that `premiumUntil` always follows them. */
export function changeSubscriptions(
  context: Context,
  driverId: Id,
  change: (write: DriverWrite) => Promise<unknown>,
): Outcome<void> {
  return writeAs(context, { driverId }, async (write) => {
    const before = await paidUntil(write);
    await change(write);
    const after = await paidUntil(write);
    const premiumUntil = followPaidTime(write.driver.premiumUntil, { before, after }, write.now);
    await write.db.update(drivers).set({ premiumUntil }).where(eq(drivers.id, driverId));
    return ok();
  });
}

export const ENDED = {
  status: 'ended',
  accessUntil: null,
  presumedUntil: null,
  askAgainAt: null,
} as const;

/** Does nothing if the store has been heard from since `stored` was read. */
export function amendStored(
  context: Context,
  stored: StoredSubscription,
  fields: Partial<StoredSubscription>,
): Outcome<void> {
  const isUnchanged = and(hasKey(stored), eq(subscriptions.askedAt, stored.askedAt));
  return changeSubscriptions(context, stored.ownerId, (write) =>
    write.db
      .update(subscriptions)
      .set(fields)
      .where(owned(write, subscriptions, isUnchanged)),
  );
}
