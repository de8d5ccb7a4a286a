import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { isPassing, type Problem, toProblem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import type { Change } from '@vtc/core/sync/records';
import { and, eq, inArray, isNull, lt, ne } from 'drizzle-orm';
import { noop } from 'es-toolkit/function/noop';
import { err, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import { idsIn } from './command';
import type { Db } from './local-database';
import type { SyncContext } from './sync-context';
import { attempts, outbox } from './tables';

const FORGOTTEN_AFTER_MINUTES = 60;

/** Builds a request around the id of what it creates. */
export type Intent<R extends Route> = (id: Id) => RequestOf<R>;

/** The screen that a request is made from. */
export interface RequestScreen {
  openedAt: Instant;
  isFocused(): boolean;
}

interface AttemptOptions {
  screen?: RequestScreen;
  /** Awaited while the attempt is still saved. It must not throw. */
  onReply(result: Result<unknown, Problem>): Promise<void>;
}

/**
 * Sends a request that needs the server's word. Its id, which is also its idempotency key, is saved
 * first: asking again for the same thing, even after a lost reply and a restart, does it once.
 * If the earlier result was already in the mirror at `screen.openedAt`, this is a new request.
 */
export async function attemptOnce<R extends Route>(
  { db, call, clock, newId }: SyncContext,
  route: R,
  requestWith: Intent<R>,
  { screen, onReply }: AttemptOptions,
): Promise<Result<AnswerOf<R>, Problem>> {
  const anonymous = requestWith('');
  // An invoice made now would bill the server's version of a ride, not the one that the driver typed.
  const isUnsent = and(ne(outbox.state, 'accepted'), inArray(outbox.recordId, idsIn(anonymous)));
  if (await db.$count(outbox, isUnsent)) return err(toProblem({ code: 'unsent_changes' }));

  const intent = JSON.stringify([route.method, route.path, anonymous]);
  if (screen) {
    await db
      .delete(attempts)
      .where(and(eq(attempts.intent, intent), lt(attempts.mirroredAt, screen.openedAt)));
  }
  const triedAt = clock.now();
  const [attempt] = await db
    .insert(attempts)
    .values({ intent, id: newId(), triedAt })
    .onConflictDoUpdate({ target: attempts.intent, set: { triedAt } })
    .returning();
  invariant(attempt, 'an upsert returns its row');

  const request = requestWith(attempt.id);
  const result = await call(route, request, attempt.id);
  await onReply(result);

  // A driver who left the screen has not seen the new record, and may submit the same form again.
  const isRecordUnseen = idsIn(request).includes(attempt.id) && screen?.isFocused() === false;
  const mayBeRepeated = result.isOk() ? isRecordUnseen : isPassing(result.error);
  // The answer stands even if the phone fails to write: an attempt left behind only expires later.
  if (!mayBeRepeated) await db.delete(attempts).where(eq(attempts.intent, intent)).catch(noop);
  return result;
}

/** Sets `mirroredAt` on each pending attempt whose record is among `changes`. */
export async function markMirroredAttempts(db: Db, changes: Change[], now: Instant): Promise<void> {
  if (changes.length === 0) return;
  const pending = await db.select().from(attempts).where(isNull(attempts.mirroredAt));
  for (const attempt of pending) {
    if (changes.some(({ id }) => id === attempt.id))
      await db.update(attempts).set({ mirroredAt: now }).where(eq(attempts.id, attempt.id));
  }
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
