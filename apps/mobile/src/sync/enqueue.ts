import { checkInput } from '@vtc/core/contract/check-input';
import { type Problem, type Refusal, toProblem } from '@vtc/core/contract/problems';
import {
  type CheckedRequestOf,
  type RequestOf,
  type Route,
  requestSchemaOf,
} from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq } from 'drizzle-orm';
import { err, ok, Result } from 'neverthrow';
import { findRecord } from './collection';
import { type Command, collectionOf, commandName, commandNamed, type Write } from './command';
import { replayOutbox } from './mirror';
import { requeue } from './refusals';
import type { SyncContext } from './sync-context';
import { outbox, serverCopies } from './tables';

function getRecordId({ params, body }: Write['request'], driverId: Id): Id {
  const { id = driverId }: { id?: Id } = { ...body, ...params };
  return id;
}

/** Gives the id of the record that the command concerns. */
export async function append(
  { db, data, driverId, newId }: SyncContext,
  { command: name, request }: Write,
): Promise<Id> {
  const command = commandNamed(data, name);
  const { kind, route } = command;
  const recordId = getRecordId(request, driverId);
  const record = await findRecord(db, collectionOf(data, kind), recordId);
  const creates = record === null && command.apply(null, request) !== null;
  await db.insert(serverCopies).values({ id: recordId, kind, record }).onConflictDoNothing();
  await db.insert(outbox).values({
    idempotencyKey: newId(),
    command: name,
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
  return recordId;
}

async function validateRequests(
  { db, data, driverId }: SyncContext,
  { kind, validate }: Command,
  requests: CheckedRequestOf<Route>[],
): Promise<Result<void, Refusal>> {
  if (!validate) return ok();
  for (const request of requests) {
    const record = await findRecord(db, collectionOf(data, kind), getRecordId(request, driverId));
    const validation = record && validate(record, request);
    if (validation?.isErr()) return err(validation.error);
  }
  return ok();
}

/** Changes the local records and queues their commands in one transaction: all of it, or none. */
export async function enqueue<R extends Route>(
  context: SyncContext,
  command: Command<R>,
  typed: RequestOf<R>[],
): Promise<Result<void, Problem>> {
  const schema = requestSchemaOf<Route>(command.route);
  const checked = Result.combine(typed.map((request) => checkInput(schema, request, { depth: 1 })));
  if (checked.isErr()) return err(toProblem(checked.error));

  return context.transaction(async (db) => {
    const validation = await validateRequests({ ...context, db }, command, checked.value);
    if (validation.isErr()) return err(toProblem(validation.error));

    const recordIds: Id[] = [];
    for (const request of checked.value)
      recordIds.push(await append({ ...context, db }, { command: commandName(command), request }));
    await replayOutbox(db, context.data, recordIds);
    return ok();
  });
}
