import type { Problem } from '@vtc/core/contract/problems';
import type { AnswerOf } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import { eq } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniq } from 'es-toolkit/array/uniq';
import { err, ok, type Result } from 'neverthrow';
import { markMirroredAttempts } from './attempt-once';
import type { LocalData } from './command';
import type { Db } from './local-database';
import { receiveChanges, replayAndRelease } from './mirror';
import { CURSOR, readNote, writeNote } from './notes';
import { recover } from './recover';
import type { SyncContext } from './sync-context';
import { outbox } from './tables';

const MOST_CHANGES_AT_ONCE = 5_000;

type Page = AnswerOf<typeof routes.listChanges>;

export interface PullProgress {
  received: number;
  /** Known only for a pull that starts from nothing. */
  total: number | null;
}

/**
 * An accepted command is dropped only now that the feed has shown its effect. Its own answer would
 * not do: one that is replayed after a lost reply can be older than what the mirror holds.
 */
async function dropAccepted(db: Db, data: LocalData): Promise<void> {
  const dropped = await db
    .delete(outbox)
    .where(eq(outbox.state, 'accepted'))
    .returning({ id: outbox.recordId });
  if (dropped.length > 0) await replayAndRelease(db, data, uniq(dropped.map(({ id }) => id)));
}

/** Joins the feed's pages until they hold `wanted` changes. A mishap is left for the next call to meet. */
async function askPage(
  { call }: SyncContext,
  after: string | undefined,
  wanted = 0,
): Promise<Result<Page, Problem>> {
  const first = await call(routes.listChanges, { query: { after } });
  if (first.isErr()) return first;
  let page = first.value;
  while (!page.isCallerAhead && page.hasMore && page.changes.length < wanted) {
    const next = await call(routes.listChanges, { query: { after: page.cursor } });
    if (next.isErr() || next.value.isCallerAhead) break;
    // A record that changed meanwhile comes again, and only its later version counts.
    const earlier = differenceBy(page.changes, next.value.changes, ({ kind, id }) => kind + id);
    page = { ...next.value, changes: [...earlier, ...next.value.changes] };
  }
  return ok(page);
}

/** Each page is stored with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullChanges(
  context: SyncContext,
  onPage: (progress: PullProgress) => void,
): Promise<Result<void, Problem>> {
  const { db, transaction, data, clock } = context;
  let asked = askPage(context, await readNote<string>(db, CURSOR));
  let received = 0;

  for (;;) {
    const page = await asked;
    if (page.isErr()) return err(page.error);
    if (page.value.isCallerAhead) {
      const recovered = await recover(context, page.value);
      return recovered.isOk() ? pullChanges(context, onPage) : recovered;
    }

    const { changes, cursor, hasMore, total } = page.value;
    received += changes.length;
    // The next page travels while this one is stored. Ids are random, so each commit rewrites much
    // of each index: pages grow with the indexes to keep that cost in proportion.
    if (hasMore) asked = askPage(context, cursor, Math.min(received, MOST_CHANGES_AT_ONCE));

    await transaction(async (open) => {
      await receiveChanges(open, data, changes);
      await markMirroredAttempts(open, changes, clock.now());
      await writeNote(open, CURSOR, cursor);
      if (!hasMore) await dropAccepted(open, data);
    });
    if (changes.length > 0) onPage({ received: changes.length, total });
    if (!hasMore) return ok();
  }
}
