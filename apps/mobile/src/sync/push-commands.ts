import { isPassing, type Problem } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import { eq, ne } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import { commandNamed, idsIn } from './command';
import { editsOf, requeue } from './refusals';
import type { SyncContext } from './sync-context';
import { type OutboxEntry, outbox } from './tables';

/** Sends one entry and records the server's word. Without that word, the entry stays queued. */
async function send(
  { db, transaction, data, call }: SyncContext,
  entry: OutboxEntry,
): Promise<Result<'accepted' | 'refused' | 'corrected', Problem>> {
  const { route } = commandNamed(data, entry.command);
  const answer = await call(route, entry.request, entry.idempotencyKey);
  const problem = answer.isErr() && answer.error.code !== 'id_taken' ? answer.error : null;
  if (problem && isPassing(problem)) return err(problem);

  // The driver may have put the mistake right before the server ever heard of it.
  if (problem && entry.creates && (await db.$count(outbox, editsOf(entry)))) {
    await transaction((open) => requeue(open, entry));
    return ok('corrected');
  }

  const state = problem ? 'refused' : 'accepted';
  await db.update(outbox).set({ state, problem }).where(eq(outbox.position, entry.position));
  return ok(state);
}

/** Sends the outbox in order. A command that cannot pass holds back only those that depend on it. */
export async function pushCommands(context: SyncContext): Promise<Result<void, Problem>> {
  const entries = await context.db
    .select()
    .from(outbox)
    .where(ne(outbox.state, 'accepted'))
    .orderBy(outbox.position);
  const heldBack = new Set<Id>();

  for (const entry of entries) {
    let { state } = entry;
    const isFree = [entry.recordId, ...idsIn(entry.request)].every((id) => !heldBack.has(id));
    if (state === 'queued' && isFree) {
      const sent = await send(context, entry);
      // A fault on the server may be this command's alone. Any other failure would meet them all.
      if (sent.isErr() && sent.error.code !== 'server_fault') return err(sent.error);
      const outcome = sent.unwrapOr(entry.state);
      if (outcome === 'corrected') return pushCommands(context);
      state = outcome;
    }
    if (state === 'queued' || (state === 'refused' && entry.creates)) heldBack.add(entry.recordId);
  }
  return ok();
}
