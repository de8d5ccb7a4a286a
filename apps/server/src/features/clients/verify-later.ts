import { addMinutes } from '@vtc/core/calendar/instant';
import type { Client } from '@vtc/core/clients/client';
import { awaitsVerification } from '@vtc/core/clients/verification';
import { eq, lte, sql } from 'drizzle-orm';
import { chunk, isEqual } from 'es-toolkit';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import { type DriverWrite, readAs } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { writeAs } from '../../database/write-path';
import type { Sweep } from '../../jobs/job';
import { askRegisters, withAnswers } from './ask-registers';
import { clientRecords, pendingVerifications as pending } from './tables';

/** Well under the register's allowance, so that a large import leaves room for drivers who wait. */
const CLIENTS_PER_SWEEP = 60;
const CLIENTS_AT_ONCE = 3;
const RETRY_MINUTES = 30;

type Pending = typeof pending.$inferSelect;

/** Hands the sweep those of the clients that still await an answer. */
export async function verifyLater(
  { db, driver, now }: DriverWrite,
  clients: Client[],
): Promise<void> {
  const rows = clients
    .filter(awaitsVerification)
    .map(({ id }) => ({ ownerId: driver.id, clientId: id, dueAt: now }));
  if (rows.length > 0) await db.insert(pending).values(rows).onConflictDoNothing();
}

/** Postponing them first is both the next try and what keeps another server off them. */
function claimDue({ db, clock }: Context): Promise<Pending[]> {
  const now = clock.now();
  const due = db
    .select({ ownerId: pending.ownerId, clientId: pending.clientId })
    .from(pending)
    .where(lte(pending.dueAt, now))
    .orderBy(pending.dueAt)
    .limit(CLIENTS_PER_SWEEP)
    .for('update', { skipLocked: true });
  return db
    .update(pending)
    .set({ dueAt: addMinutes(now, RETRY_MINUTES) })
    .where(sql`(${pending.ownerId}, ${pending.clientId}) in ${due}`)
    .returning();
}

async function verify(context: Context, { ownerId, clientId }: Pending): Promise<void> {
  const read = await readAs(context, ownerId);
  const seen = read && (await clientRecords.find(read, clientId));
  if (!seen) return;
  const answers = await askRegisters(context, seen);

  await writeAs(context, { driverId: ownerId }, async (write) => {
    const current = await clientRecords.find(write, clientId);
    if (!current) return ok();
    const client = withAnswers(current, answers, write.now);
    if (!isEqual(client, current)) await clientRecords.update(write, clientId, client);
    if (!awaitsVerification(client)) {
      await write.db.delete(pending).where(owned(write, pending, eq(pending.clientId, clientId)));
    }
    return ok();
  });
}

export const verifyPendingClients: Sweep = {
  name: 'verify-pending-clients',
  every: 'minute',
  async run(context) {
    for (const group of chunk(await claimDue(context), CLIENTS_AT_ONCE)) {
      await Promise.all(group.map((due) => verify(context, due)));
    }
  },
};
