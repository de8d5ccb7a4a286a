import type { Id } from '@vtc/core/identifiers/id';
import type { Transmission } from '@vtc/core/platform/transmission';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead, DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Outcome } from '../../database/write-path';
import { openTurn } from './driver-turns';
import { sendInOrder } from './send-due';
import { sortArrivals } from './sort-arrivals';
import {
  platformArrivals,
  platformConnections,
  transmissionRecords,
  transmissions,
} from './tables';

const SENDING_MS = 10_000;

const { ownerId, status, dueAt, position } = transmissions;

/** Whether anything would still leave with no help from the driver or the buyer. */
async function hasWorkUnderWay({ db }: Context, driverId: Id): Promise<boolean> {
  const isUnderWay = and(eq(ownerId, driverId), isNotNull(dueAt), ne(status, 'unlisted'));
  const unsorted = await db.$count(platformArrivals, eq(platformArrivals.ownerId, driverId));
  return unsorted + (await db.$count(transmissions, isUnderWay)) > 0;
}

async function bringReportsForward(write: DriverWrite): Promise<void> {
  await write.db
    .update(transmissions)
    .set({ dueAt: write.now })
    .where(owned(write, transmissions, eq(status, 'waiting'), isNotNull(dueAt)));
}

/**
 * Before an account is deleted, sends what is left, the reports of open periods included. A driver
 * who has opted out is not made to wait for the platform, so an account can always be deleted.
 */
export async function leavePlatform(context: Context, driverId: Id): Outcome<void> {
  const { db, platform } = context;
  if (!platform || !(await hasWorkUnderWay(context, driverId))) return ok();
  const timeIsUp = AbortSignal.timeout(SENDING_MS);
  const turn = await openTurn({ context, platform, timeIsUp }, driverId);
  if (!turn) return ok();

  await sortArrivals(turn);
  await turn.write(bringReportsForward);
  await sendInOrder(turn);

  const isConnected =
    (await db.$count(platformConnections, owned(turn.read, platformConnections))) > 0;
  const mustWait = isConnected && (await hasWorkUnderWay(context, driverId));
  return mustWait ? err({ code: 'transmissions_under_way' }) : ok();
}

export function unsentTransmissions(read: DriverRead): Promise<Transmission[]> {
  const isUnsent = inArray(status, ['waiting', 'sending', 'delayed', 'unlisted', 'rejected']);
  return transmissionRecords.findWhere(read, isUnsent, position);
}
