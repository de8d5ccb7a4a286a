import type { Notification } from '@vtc/core/notifications/notification';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { queueJob } from '../../jobs/job';
import { sendPush } from './send-push';
import { deviceTokens, pushes } from './tables';

/** Reaches each of the driver's phones once the write has committed, and never if it has not. */
export async function notify(write: DriverWrite, notification: Notification): Promise<void> {
  const phones = await write.db
    .select({ ownerId: deviceTokens.ownerId, token: deviceTokens.token })
    .from(deviceTokens)
    .where(owned(write, deviceTokens))
    // A dead token is removed without the driver's lock, and must not vanish before the insert.
    .for('key share');
  if (phones.length === 0) return;

  const queued = await write.db
    .insert(pushes)
    .values(phones.map((phone) => ({ ...phone, notification, queuedAt: write.now })))
    .returning({ id: pushes.id });
  for (const push of queued) await queueJob(write, sendPush, push);
}
