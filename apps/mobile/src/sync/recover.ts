import type { ChangePage } from '@vtc/core/contract/features/sync';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import type { Change } from '@vtc/core/sync/records';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { err, ok, type Result } from 'neverthrow';
import { append } from './enqueue';
import { receiveChanges, replayOutbox } from './mirror';
import { CURSOR, readNote, writeNote } from './notes';
import type { SyncContext } from './sync-context';
import { outbox, serverCopies } from './tables';

/** The note that keeps what a restore lost and no command can bring back, such as invoices. */
export const LOST_RECORDS = 'sync.lost';

const keyOf = ({ kind, id }: Pick<Change, 'kind' | 'id'>): string => kind + id;

type Comparison = Map<string, { mine: Change; theirs: Change['record'] }>;

/** Every record as the server last confirmed it to this phone, with no unsent change on top. */
async function confirmedRecords({ db, data }: SyncContext): Promise<Change[]> {
  const copies = new Map((await db.select().from(serverCopies)).map((copy) => [keyOf(copy), copy]));
  const kinds = data.collections.map(async ({ kind, table }) => {
    const rows = await db.select({ id: table.id, record: table.record }).from(table);
    return rows.map((row) => ({ kind, ...row, ...copies.get(kind + row.id) }) as Change);
  });
  return (await Promise.all(kinds)).flat();
}

/** The records that the restored server lacks, or holds in an older state. */
async function compareWithServer(
  context: SyncContext,
  firstPage: ChangePage,
): Promise<Result<Comparison, Problem>> {
  const confirmed = await context.transaction((db) => confirmedRecords({ ...context, db }));
  const behind: Comparison = new Map(
    confirmed.map((mine) => [keyOf(mine), { mine, theirs: null }]),
  );

  for (let page = firstPage; ;) {
    for (const change of page.changes) {
      const pair = behind.get(keyOf(change));
      // What was written since the restore is newer than anything that this phone has seen.
      if (pair && page.isFromBackup && !isEqual(pair.mine.record, change.record))
        pair.theirs = change.record;
      else behind.delete(keyOf(change));
    }
    if (!page.hasMore) return ok(behind);
    const next = await context.call(routes.listChanges, { query: { after: page.cursor } });
    if (next.isErr()) return err(next.error);
    page = next.value;
  }
}

/**
 * The server was restored from a backup older than this phone's mirror. The mirror is put back in
 * step with it, and the difference goes to the head of the outbox, in one transaction.
 */
export async function recover(
  context: SyncContext,
  firstPage: ChangePage,
): Promise<Result<void, Problem>> {
  const compared = await compareWithServer(context, firstPage);
  if (compared.isErr()) return err(compared.error);
  const pairs = [...compared.value.values()];
  const { data } = context;

  await context.transaction(async (db) => {
    const waiting = await db.select().from(outbox).orderBy(outbox.position);
    const copies = (await db.delete(serverCopies).returning()) as Change[];
    await db.delete(outbox);
    await receiveChanges(db, data, copies);
    await receiveChanges(
      db,
      data,
      pairs.map(({ mine, theirs }) => ({ ...mine, record: theirs })),
    );

    const { writes, lost } = data.resend(pairs);
    const recordIds: string[] = [];
    for (const write of [...writes, ...waiting])
      recordIds.push(await append({ ...context, db }, write));
    await replayOutbox(db, data, recordIds);
    await writeNote(db, LOST_RECORDS, [
      ...((await readNote<Change[]>(db, LOST_RECORDS)) ?? []),
      ...lost,
    ]);
    await writeNote(db, CURSOR, undefined);
  });
  return ok();
}
