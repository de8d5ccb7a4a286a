import { minutesBetween } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { deviceTokens, pushes } from './tables';

const STALE_AFTER_MINUTES = 24 * 60;

/** One job for each phone, so that a retry repeats nothing on the others. */
export const sendPush: Job<{ id: Id }> = {
  name: 'send-push',
  async run({ db, clock, log, pushChannels }, { id }) {
    const [found] = await db
      .select({ push: pushes, platform: deviceTokens.platform })
      .from(pushes)
      .innerJoin(deviceTokens, eq(deviceTokens.token, pushes.token))
      .where(eq(pushes.id, id));
    if (!found) return;

    const { push, platform } = found;
    const isStale = minutesBetween(push.queuedAt, clock.now()) > STALE_AFTER_MINUTES;
    const channel = isStale ? null : pushChannels[platform];
    const sent = await channel?.send(push.token, push.notification);
    if (sent?.isErr()) {
      const { code, reason } = sent.error;
      if (code === 'unavailable') throw new Error(`push to ${platform} is unavailable`);
      log.warn({ platform, code, reason }, 'push not delivered');
      if (code === 'dead_token') {
        await db.delete(deviceTokens).where(eq(deviceTokens.token, push.token));
      }
    }
    await db.delete(pushes).where(eq(pushes.id, id));
  },
};
