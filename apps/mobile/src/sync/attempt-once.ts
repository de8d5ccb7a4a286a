import { addMinutes } from '@vtc/core/calendar/instant';
import { isPassing, type Problem, toProblem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq, inArray, lt, ne } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { err, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import { idsIn } from './command';
import type { SyncContext } from './sync-context';
import { attempts, outbox } from './tables';

const FORGOTTEN_AFTER_MINUTES = 60;

/** Builds a request around the id of what it creates. */
export type Intent<R extends Route> = (id: Id) => RequestOf<R>;

/**
 * Sends a request that needs the server's word. Its id, which is also its idempotency key, is saved
 * first: asking again for the same thing, even after a lost reply and a restart, does it once.
 */
export async function attemptOnce<R extends Route>(
  { db, call, clock, newId }: SyncContext,
  route: R,
  requestWith: Intent<R>,
): Promise<Result<AnswerOf<R>, Problem>> {
  const anonymous = requestWith('');
  // An invoice made now would bill the server's version of a ride, not the one that the driver typed.
  const isUnsent = and(ne(outbox.state, 'accepted'), inArray(outbox.recordId, idsIn(anonymous)));
  if (await db.$count(outbox, isUnsent)) return err(toProblem({ code: 'unsent_changes' }));

  const intent = JSON.stringify([route.method, route.path, anonymous]);
  const triedAt = clock.now();
  const [attempt] = await db
    .insert(attempts)
    .values({ intent, id: newId(), triedAt })
    .onConflictDoUpdate({ target: attempts.intent, set: { triedAt } })
    .returning();
  invariant(attempt, 'an upsert returns its row');

  const result = await call(route, requestWith(attempt.id), attempt.id);
  // The answer stands even if the phone fails to write: an attempt left behind only expires later.
  if (result.isOk() || !isPassing(result.error))
    await db.delete(attempts).where(eq(attempts.intent, intent)).catch(noop);
  return result;
}

/**
 * To call after a full sync, when the screens show what became of each old attempt. A driver who
 * then asks for the same thing, such as a second payment of the same amount, means a new one.
 */
export async function forgetOldAttempts({ db, clock }: SyncContext): Promise<void> {
  await db
    .delete(attempts)
    .where(lt(attempts.triedAt, addMinutes(clock.now(), -FORGOTTEN_AFTER_MINUTES)));
}
