import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import invariant from 'tiny-invariant';
import type { DriverRead, DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { type TransmissionRow, transmissions } from './tables';

type NewRow = Omit<typeof transmissions.$inferInsert, 'ownerId'>;
export type RowChanges = Partial<NewRow>;

export async function findRow(read: DriverRead, id: Id): Promise<TransmissionRow | undefined> {
  const [row] = await read.db
    .select()
    .from(transmissions)
    .where(owned(read, transmissions, eq(transmissions.id, id)));
  return row;
}

export async function insertRow(write: DriverWrite, values: NewRow): Promise<TransmissionRow> {
  const [row] = await write.db
    .insert(transmissions)
    .values({ ...values, ownerId: write.driver.id })
    .returning();
  invariant(row, 'an insert returns its row');
  return row;
}

export async function changeRow(write: DriverWrite, id: Id, changes: RowChanges): Promise<void> {
  await write.db
    .update(transmissions)
    .set(changes)
    .where(owned(write, transmissions, eq(transmissions.id, id)));
}

/** What makes a transmission whose flow has had its verdict go out again, as a new flow. */
export function nextVersion({ now }: DriverWrite, { version }: TransmissionRow): RowChanges {
  return { version: version + 1, flowId: null, status: 'waiting', reason: null, dueAt: now };
}
