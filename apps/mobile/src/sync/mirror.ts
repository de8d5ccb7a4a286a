import type { Id } from '@vtc/core/identifiers/id';
import type { Change } from '@vtc/core/sync/records';
import { inArray, notInArray, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Collection } from './collection';
import { commandNamed, type LocalData } from './command';
import type { Db } from './local-database';
import { toSearchColumn } from './search';
import { outbox, serverCopies } from './tables';

// Keeps a statement under SQLite's limit on bound values, and lets the screen draw between two.
const RECORDS_PER_STATEMENT = 500;

async function storeIn(
  db: Db,
  { kind, table, searchTexts }: Collection,
  all: Change[],
): Promise<void> {
  const changes = all.filter((change) => change.kind === kind);
  const deletedIds = changes.flatMap(({ id, record }) => (record ? [] : id));
  const rows = changes.flatMap(({ id, record }) =>
    record ? { id, record, search: searchTexts && toSearchColumn(searchTexts(record)) } : [],
  );
  if (deletedIds.length > 0) await db.delete(table).where(inArray(table.id, deletedIds));
  if (rows.length === 0) return;

  // The rows go as one JSON value: binding each of their columns would hold up the screen.
  const columns = table.search ? ['record', 'search'] : ['record'];
  const list = (term: (column: string) => string): SQL => sql.raw(columns.map(term).join());
  await db.run(sql`
    insert into ${table} (id, ${list((column) => column)})
    select value ->> 'id', ${list((column) => `value ->> '${column}'`)}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${list((column) => `${column} = excluded.${column}`)}`);
}

async function store(db: Db, { collections }: LocalData, changes: Change[]): Promise<void> {
  for (const collection of collections) await storeIn(db, collection, changes);
}

/** Sets what screens see of these records: the server's version with the outbox applied on top. */
export async function replayOutbox(db: Db, data: LocalData, recordIds: Id[]): Promise<void> {
  for (const ids of chunk(recordIds, RECORDS_PER_STATEMENT)) {
    const copies = await db.select().from(serverCopies).where(inArray(serverCopies.id, ids));
    const entries = await db
      .select()
      .from(outbox)
      .where(inArray(outbox.recordId, ids))
      .orderBy(outbox.position);
    const entriesOf = groupBy(entries, ({ kind, recordId }) => kind + recordId);

    const replayed = (copies as Change[]).map((copy) => ({
      ...copy,
      record: (entriesOf[copy.kind + copy.id] ?? [])
        // A refused edit gives way to the server's version. A refused new order keeps its proof.
        .filter((entry) => entry.state !== 'refused' || entry.creates)
        .reduce(
          (record, { command, request }) => commandNamed(data, command).apply(record, request),
          copy.record,
        ),
    }));
    await store(db, data, replayed);
  }
}

/** To call after entries have left the outbox. */
export async function replayAndRelease(db: Db, data: LocalData, recordIds: Id[]): Promise<void> {
  await replayOutbox(db, data, recordIds);
  const stillWaiting = db.select({ id: outbox.recordId }).from(outbox);
  await db.delete(serverCopies).where(notInArray(serverCopies.id, stillWaiting));
}

async function receiveSome(db: Db, data: LocalData, changes: Change[]): Promise<void> {
  await store(db, data, changes);

  const copies = await db
    .select({ id: serverCopies.id, kind: serverCopies.kind })
    .from(serverCopies)
    .where(
      inArray(
        serverCopies.id,
        changes.map(({ id }) => id),
      ),
    );
  const hasEntries = new Set(copies.map(({ kind, id }) => kind + id));
  const contested = changes.filter(({ kind, id }) => hasEntries.has(kind + id));
  if (contested.length === 0) return;
  await db
    .insert(serverCopies)
    .values(contested)
    .onConflictDoUpdate({
      target: [serverCopies.id, serverCopies.kind],
      set: { record: sql`excluded.record` },
    });
  await replayOutbox(
    db,
    data,
    contested.map(({ id }) => id),
  );
}

/** Takes in records from the change feed, which alone says what the server holds. */
export async function receiveChanges(db: Db, data: LocalData, changes: Change[]): Promise<void> {
  for (const some of chunk(changes, RECORDS_PER_STATEMENT)) await receiveSome(db, data, some);
}
