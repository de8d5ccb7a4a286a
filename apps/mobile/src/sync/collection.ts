import type { Id } from '@vtc/core/identifiers/id';
import type { RecordKind, RecordOf } from '@vtc/core/sync/records';
import { inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './local-database';

/** The phone's copy of one kind of record. Only the sync code writes to its table. */
export interface Collection<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /**
   * `record` holds the whole record as JSON, so fields from a newer server are kept. What queries
   * filter or sort on is a column generated from it, with `fieldOfRecord`.
   */
  table: SQLiteTable & { id: SQLiteColumn; record: SQLiteColumn; search?: SQLiteColumn };
  /** The texts that fill the table's `search` column. */
  searchTexts?(record: RecordOf<Kind>): (string | null | undefined)[];
}

/** The arguments of `generatedAlwaysAs` for a column that copies one field of the record. */
export function fieldOfRecord(path: string): [SQL, { mode: 'stored' }] {
  return [sql.raw(`record ->> '$.${path}'`), { mode: 'stored' }];
}

/** In no particular order; unknown ids are left out. */
export async function findRecords<Kind extends RecordKind>(
  db: Db,
  { table }: Collection<Kind>,
  ids: Id[],
): Promise<RecordOf<Kind>[]> {
  const rows = await db.select({ record: table.record }).from(table).where(inArray(table.id, ids));
  return rows.map(({ record }) => record as RecordOf<Kind>);
}

export async function findRecord<Kind extends RecordKind>(
  db: Db,
  collection: Collection<Kind>,
  id: Id,
): Promise<RecordOf<Kind> | null> {
  const [record] = await findRecords(db, collection, [id]);
  return record ?? null;
}
