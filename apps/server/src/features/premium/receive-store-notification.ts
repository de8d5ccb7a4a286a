import type { Refusal } from '@vtc/core/contract/problems';
import type { Done } from '@vtc/core/contract/route';
import { Receipt, StoreName } from '@vtc/core/premium/subscription';
import { err, ok, type Result } from 'neverthrow';
import type { Context } from '../../context';
import { queueRefresh } from './refresh-subscription';

/** Only a signal to ask the store, so a forged, repeated or late notification changes nothing. */
export async function receiveStoreNotification(
  context: Context,
  address: { store: string; secret: string },
  notification: unknown,
): Promise<Result<Done, Refusal<'not_found'>>> {
  const { stores, signer } = context;
  const name = StoreName.safeParse(address.store).data;
  const store = name && stores[name];
  // Digests are compared, so that the time taken says nothing about the secret.
  if (!store || signer.digest(address.secret) !== signer.digest(store.notificationSecret))
    return err({ code: 'not_found' });

  const reference = Receipt.shape.receipt.safeParse(store.receiptIn(notification)).data;
  if (reference) await queueRefresh(context, { store: name, reference });
  return ok({});
}
