import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from './local-database';
import { replayAndRelease, replayOutbox } from './mirror';
import type { SyncContext } from './sync-context';
import { type OutboxEntry, outbox } from './tables';

const onSameRecord = ({ kind, recordId }: OutboxEntry): SQL | undefined =>
  and(eq(outbox.kind, kind), eq(outbox.recordId, recordId));

/** A creation takes in the edits made since, or the server would refuse it for the same reason. */
async function withLaterEdits(db: Db, creation: OutboxEntry): Promise<OutboxEntry['request']> {
  const entries = await db
    .select()
    .from(outbox)
    .where(onSameRecord(creation))
    .orderBy(outbox.position);
  const edits = entries.filter(({ command }) => command.startsWith('PATCH '));
  const body = Object.assign({}, ...[creation, ...edits].map(({ request }) => request.body));
  for (const { position } of edits) await db.delete(outbox).where(eq(outbox.position, position));
  return { ...creation.request, body };
}

export async function requeue(db: Db, entry: OutboxEntry): Promise<void> {
  const request = entry.creates ? await withLaterEdits(db, entry) : entry.request;
  await db
    .update(outbox)
    .set({ state: 'queued', problem: null, request })
    .where(eq(outbox.position, entry.position));
}

export type Decision = 'retry' | 'discard';

/** Apart from the server's yes, the only way out of the outbox: the driver's own decision. */
export function decideOnRefusal(
  { transaction, data }: SyncContext,
  position: number,
  decision: Decision,
): Promise<void> {
  return transaction(async (db) => {
    const isThisOne = and(eq(outbox.position, position), eq(outbox.state, 'refused'));
    const [entry] = await db.select().from(outbox).where(isThisOne);
    if (!entry) return;
    if (decision === 'retry') {
      await requeue(db, entry);
      await replayOutbox(db, data, [entry.recordId]);
    } else {
      await db.delete(outbox).where(entry.creates ? onSameRecord(entry) : isThisOne);
      await replayAndRelease(db, data, [entry.recordId]);
    }
  });
}
