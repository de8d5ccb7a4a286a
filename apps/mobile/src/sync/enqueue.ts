import { checkInput } from '@vtc/core/contract/check-input';
import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { type RequestOf, type Route, requestSchemaOf } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import { findRecord } from './collection';
import { type Command, commandName } from './command';
import { replayOutbox } from './mirror';
import { requeue } from './refusals';
import type { SyncContext } from './sync-context';
import { outbox, serverCopies } from './tables';

/** Changes the local record and queues the command, in one transaction: both happen, or neither. */
export async function enqueue<R extends Route>(
  { transaction, data, driverId, newId }: SyncContext,
  command: Command<R>,
  typed: RequestOf<R>,
): Promise<Result<void, Problem>> {
  const checked = checkInput(requestSchemaOf(command.route), typed, { depth: 1 });
  if (checked.isErr()) return err(toProblem(checked.error));

  const { kind, route } = command;
  const request: { params?: { id?: Id }; body?: { id?: Id } } = checked.value as object;
  const recordId = request.params?.id ?? request.body?.id ?? driverId;
  const collection = data.collections.find((candidate) => candidate.kind === kind);
  invariant(
    collection && data.commands.includes(command),
    'a command is listed in its feature’s local data',
  );

  await transaction(async (db) => {
    const record = await findRecord(db, collection, recordId);
    await db.insert(serverCopies).values({ id: recordId, kind, record }).onConflictDoNothing();
    const creates = record === null && command.apply(null, checked.value) !== null;
    await db.insert(outbox).values({
      idempotencyKey: newId(),
      command: commandName(command),
      request,
      kind,
      recordId,
      creates,
    });

    // Editing a record that the server would not create is how a driver mends it.
    if (route.method === 'PATCH') {
      const isRefusedCreation = and(eq(outbox.creates, true), eq(outbox.state, 'refused'));
      const [creation] = await db
        .select()
        .from(outbox)
        .where(and(eq(outbox.recordId, recordId), isRefusedCreation));
      if (creation) await requeue(db, creation);
    }
    await replayOutbox(db, data, [recordId]);
  });
  return ok();
}
