import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { gt, lte } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Sweep } from '../../jobs/job';
import { type Delivery, deliver } from './deliver';
import { type DriverTurn, platformSweep } from './driver-turns';
import { watchLifecycle } from './follow-lifecycle';
import { recordProgress } from './record-progress';
import { sortArrivals } from './sort-arrivals';
import { platformArrivals, type TransmissionRow, transmissions } from './tables';
import { changeRow, findRow, type RowChanges } from './transmission-rows';

/** Longer than all the time-outs of one delivery. If its server dies, another then takes over. */
const CLAIM_MINUTES = 15;
const DIRECTORY_RECHECK_MINUTES = 24 * 60;

async function claimNext(write: DriverWrite, after: number): Promise<TransmissionRow | undefined> {
  const { dueAt, position } = transmissions;
  const [row] = await write.db
    .select()
    .from(transmissions)
    .where(owned(write, transmissions, lte(dueAt, write.now), gt(position, after)))
    .orderBy(position)
    .limit(1);
  const claim = { status: 'sending', dueAt: addMinutes(write.now, CLAIM_MINUTES) } as const;
  if (row) await changeRow(write, row.id, claim);
  return row;
}

function progressOf(delivery: Delivery, now: Instant): RowChanges {
  switch (delivery.code) {
    case 'accepted':
      return { status: 'deposited', depositedAt: delivery.submittedAt, dueAt: null };
    case 'rejected':
      return { status: 'rejected', reason: delivery.reason, dueAt: null };
    case 'pending':
      return { status: 'sending', dueAt: now };
    case 'unavailable':
      return { status: 'delayed', dueAt: now };
    case 'denied':
      // The flow itself was not judged, so a retry looks for this version before it posts anything.
      return { status: 'rejected', reason: delivery.reason, flowId: null, dueAt: null };
    case 'unlisted':
      return { status: 'unlisted', dueAt: addMinutes(now, DIRECTORY_RECHECK_MINUTES) };
  }
}

async function settle(write: DriverWrite, row: TransmissionRow, delivery: Delivery): Promise<void> {
  const current = await findRow(write, row.id);
  const isOvertaken = current?.status !== 'sending' || current.version !== row.version;
  if (isOvertaken) return;
  const progress = progressOf(delivery, write.now);
  await recordProgress(write, { ...current, status: row.status }, progress);
  if (progress.depositedAt && row.invoiceId) await watchLifecycle(write, progress.depositedAt);
}

export async function sendInOrder(turn: DriverTurn, after = 0): Promise<void> {
  const row = await turn.write((write) => claimNext(write, after));
  if (!row) return;
  const delivery = await deliver(turn, row);
  if (delivery.code === 'unavailable') turn.context.log.warn('the platform is unavailable');
  await turn.write((write) => settle(write, row, delivery));
  const waitsForNextSweep = delivery.code === 'pending' || delivery.code === 'unavailable';
  if (!turn.timeIsUp.aborted) await sendInOrder(turn, waitsForNextSweep ? row.position : after);
}

export const sendDue: Sweep = platformSweep({
  name: 'send-to-platform',
  every: 'minute',
  driversDue: ({ db, clock }) =>
    db
      .select({ ownerId: transmissions.ownerId })
      .from(transmissions)
      .where(lte(transmissions.dueAt, clock.now()))
      .union(db.select({ ownerId: platformArrivals.ownerId }).from(platformArrivals)),
  async serve(turn) {
    await sortArrivals(turn);
    await sendInOrder(turn);
  },
});
