import type { Entitlement } from '@vtc/core/premium/entitlement';
import type { Receipt } from '@vtc/core/premium/subscription';
import { err } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { getEntitlement } from './get-entitlement';
import { recordSubscription } from './record-subscription';

/** Copies the store's state rather than adding time, so a receipt sent again gains nothing. */
export async function submitReceipt(
  read: DriverRead,
  { store, receipt }: Receipt,
  context: Context,
): Outcome<Entitlement> {
  const found = await context.stores[store]?.findSubscription(receipt);
  if (!found) return err({ code: 'store_not_configured', store });
  if (found.isErr())
    return err({
      code: found.error === 'unknown' ? 'receipt_unknown' : 'store_unavailable',
      store,
    });

  const word = { ...found.value, store, askedAt: read.now };
  const recorded = await recordSubscription(context, word, read.driver.id);
  if (recorded.isErr()) return err(recorded.error);
  return getEntitlement(read, context);
}
