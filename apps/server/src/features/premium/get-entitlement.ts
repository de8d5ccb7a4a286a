import type { Entitlement } from '@vtc/core/premium/entitlement';
import { StoreName } from '@vtc/core/premium/subscription';
import { eq, sql } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { drivers } from '../../database/tables';
import type { Outcome } from '../../database/write-path';
import { subscriptions } from './tables';

export async function getEntitlement(
  { db, driver }: DriverRead,
  context: Context,
): Outcome<Entitlement> {
  const { store, status, accessUntil } = subscriptions;
  const [found] = await db
    .select({ premiumUntil: drivers.premiumUntil, subscription: { store, status, accessUntil } })
    .from(drivers)
    .leftJoin(subscriptions, eq(subscriptions.ownerId, drivers.id))
    .where(eq(drivers.id, driver.id))
    .orderBy(sql`${accessUntil} desc nulls last`, eq(status, 'ended'))
    .limit(1);
  if (!found) return err({ code: 'sign_in_required' });

  const stores = StoreName.options.filter((name) => context.stores[name]);
  return ok({ ...found, stores, checkedAt: context.clock.now() });
}
