import { and, lte } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Sweep } from '../../jobs/job';
import { withBothSides } from './both-sides';
import { settle } from './settle';
import { awaitsAnswer, handovers } from './tables';

export const expireHandovers: Sweep = {
  name: 'expire-handovers',
  every: 'minute',
  async run(context) {
    const due = await context.db
      .select({ driverId: handovers.ownerId, id: handovers.id })
      .from(handovers)
      .where(and(awaitsAnswer, lte(handovers.expiresAt, context.clock.now())));
    for (const { driverId, id } of due) {
      await withBothSides(context, { driverId }, { id, side: 'sender' }, async (sides) => {
        const { handover, now } = sides.sender;
        const isStillDue = handover.status === 'pending' && handover.expiresAt <= now;
        if (isStillDue) await settle(sides, 'expired');
        return ok();
      });
    }
  },
};
