import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { err, ok, type Result } from 'neverthrow';
import type { LocalData } from './command';
import type { Db } from './local-database';
import { receiveChanges, replayAndRelease } from './mirror';
import { CURSOR, readNote, writeNote } from './notes';
import { recover } from './recover';
import type { SyncContext } from './sync-context';
import { outbox } from './tables';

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

/** Each page is stored with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullChanges(
  context: SyncContext,
  onPage: (progress: PullProgress) => void,
): Promise<Result<void, Problem>> {
  const { db, transaction, data, call } = context;
  let asked = call(routes.listChanges, { query: { after: await readNote<string>(db, CURSOR) } });

  for (;;) {
    const page = await asked;
    if (page.isErr()) return err(page.error);
    if (page.value.isCallerAhead) {
      const recovered = await recover(context, page.value);
      return recovered.isOk() ? pullChanges(context, onPage) : recovered;
    }

    const { changes, cursor, hasMore, total } = page.value;
    // The next page travels while this one is stored.
    if (hasMore) asked = call(routes.listChanges, { query: { after: cursor } });

    await transaction(async (open) => {
      await receiveChanges(open, data, changes);
      await writeNote(open, CURSOR, cursor);
      if (!hasMore) await dropAccepted(open, data);
    });
    if (changes.length > 0) onPage({ received: changes.length, total });
    if (!hasMore) return ok();
  }
}
