import { isPassing, type Problem } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import { eq, ne } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import { commandNamed } from './command';
import type { SyncContext } from './sync-context';
import { type OutboxEntry, outbox } from './tables';

/** The records that a request refers to, and so depends on. */
export function idsIn(request: object): Id[] {
  return JSON.stringify(request).match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];
}

/** Sends one entry and records the server's word. Without that word, the entry stays queued. */
async function send(
  { db, data, call }: SyncContext,
  entry: OutboxEntry,
): Promise<Result<'accepted' | 'refused', Problem>> {
  const { route } = commandNamed(data, entry.command);
  const answer = await call(route, entry.request, entry.idempotencyKey);
  const problem = answer.isErr() && answer.error.code !== 'id_taken' ? answer.error : null;
  if (problem && isPassing(problem)) return err(problem);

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
      state = sent.unwrapOr(state);
    }
    if (state === 'queued' || (state === 'refused' && entry.creates)) heldBack.add(entry.recordId);
  }
  return ok();
}
