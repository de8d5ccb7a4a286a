import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { and, eq, like, ne, type SQL } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import { findRecord } from './collection';
import { collectionOf, idsIn } from './command';
import type { Db } from './local-database';
import { replayAndRelease, replayOutbox } from './mirror';
import type { SyncContext } from './sync-context';
import { type OutboxEntry, outbox } from './tables';

const onSameRecord = ({ kind, recordId }: OutboxEntry): SQL | undefined =>
  and(eq(outbox.kind, kind), eq(outbox.recordId, recordId));

export const editsOf = (creation: OutboxEntry): SQL | undefined =>
  and(onSameRecord(creation), like(outbox.command, 'PATCH %'));

/** A creation takes in the edits made since, or the server would refuse it for the same reason. */
async function withLaterEdits(db: Db, creation: OutboxEntry): Promise<OutboxEntry['request']> {
  const edits = await db.select().from(outbox).where(editsOf(creation)).orderBy(outbox.position);
  const body = Object.assign({}, ...[creation, ...edits].map(({ request }) => request.body));
  await db.delete(outbox).where(editsOf(creation));
  return { ...creation.request, body };
}

export async function requeue(db: Db, entry: OutboxEntry): Promise<void> {
  const request = entry.creates ? await withLaterEdits(db, entry) : entry.request;
  await db
    .update(outbox)
    .set({ state: 'queued', problem: null, request })
    .where(eq(outbox.position, entry.position));
}

/** An order whose client was discarded could neither be shown nor sent, so such a client stays. */
async function discardCreation(
  { db, data }: SyncContext,
  creation: OutboxEntry,
): Promise<Result<void, Problem>> {
  const namesIt = (value: object | null): boolean => idsIn(value).includes(creation.recordId);
  const others = await db.select().from(outbox).where(ne(outbox.recordId, creation.recordId));
  const dependents = others.filter(({ request }) => namesIt(request));

  for (const { kind, recordId } of dependents) {
    if (namesIt(await findRecord(db, collectionOf(data, kind), recordId)))
      return err(toProblem({ code: 'client_still_needed' }));
  }
  for (const dependent of dependents) if (dependent.creates) await requeue(db, dependent);
  await db.delete(outbox).where(onSameRecord(creation));
  return ok(await replayAndRelease(db, data, [creation.recordId]));
}

export type Decision = 'retry' | 'discard';

/** Apart from the server's yes, the only way out of the outbox: the driver's own decision. */
export function decideOnRefusal(
  context: SyncContext,
  position: number,
  decision: Decision,
): Promise<Result<void, Problem>> {
  const { transaction, data } = context;
  return transaction(async (db) => {
    const isThisOne = and(eq(outbox.position, position), eq(outbox.state, 'refused'));
    const [entry] = await db.select().from(outbox).where(isThisOne);
    if (!entry) return ok();
    if (decision === 'retry') {
      await requeue(db, entry);
      return ok(await replayOutbox(db, data, [entry.recordId]));
    }
    if (entry.creates) return discardCreation({ ...context, db }, entry);
    await db.delete(outbox).where(isThisOne);
    return ok(await replayAndRelease(db, data, [entry.recordId]));
  });
}
