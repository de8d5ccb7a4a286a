import type { Id } from '@vtc/core/identifiers/id';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { z } from 'zod';
import type { DriverRead, DriverWrite } from './driver-scope';
import { preparedByIds, preparedInsert } from './prepared';

type OwnedTable = PgTable & { ownerId: PgColumn };

/** The condition of every query on a driver's rows: no id reaches another driver's. */
export function owned(
  { driver }: DriverRead,
  table: OwnedTable,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(table.ownerId, driver.id), ...conditions);
}

export interface OwnedRecords<Item> {
  find(read: DriverRead, id: Id): Promise<Item | undefined>;
  /** In no particular order; unknown ids are left out. */
  findAll(read: DriverRead, ids: readonly Id[]): Promise<Item[]>;
  findWhere(
    read: DriverRead,
    condition: SQL | undefined,
    ...order: (PgColumn | SQL)[]
  ): Promise<Item[]>;
  insert(write: DriverWrite, item: Item): Promise<Item>;
  update(write: DriverWrite, id: Id, changes: Partial<Item>): Promise<Item>;
  delete(write: DriverWrite, id: Id): Promise<void>;
}

/** Reads and writes a table's rows as the contract's records, always within one driver's rows. */
export function ownedRecords<Item extends { id: Id }>(
  schema: z.ZodType<Item> & { shape: object },
  table: OwnedTable & { id: PgColumn; $inferSelect: NoInfer<Item> },
): OwnedRecords<Item> {
  const anyTable: PgTable = table;
  const fields = pick(getTableColumns(anyTable), Object.keys(schema.shape));
  const withId = (read: DriverRead, id: Id): SQL | undefined =>
    owned(read, table, eq(table.id, id));

  const findWhere: OwnedRecords<Item>['findWhere'] = async (read, condition, ...order) =>
    (await read.db
      .select(fields)
      .from(anyTable)
      .where(owned(read, table, condition))
      .orderBy(...order)) as Item[];

  const select = preparedByIds(table, (db, hasKey) =>
    db.select(fields).from(anyTable).where(hasKey),
  );
  const findAll: OwnedRecords<Item>['findAll'] = ({ db, driver }, ids) =>
    select(db, { ownerId: driver.id, ids }) as Promise<Item[]>;
  const insertOne = preparedInsert(anyTable, { ...fields, ownerId: table.ownerId });

  return {
    findWhere,
    findAll,
    find: async (read, id) => (await findAll(read, [id]))[0],
    async insert({ db, driver }, item) {
      await insertOne(db, { ...item, ownerId: driver.id });
      return item;
    },
    async update(write, id, changes) {
      const [updated] = await write.db
        .update(anyTable)
        .set({ ...changes, id })
        .where(withId(write, id))
        .returning(fields);
      invariant(updated, 'a record is found before it is updated');
      return updated as Item;
    },
    async delete(write, id) {
      await write.db.delete(anyTable).where(withId(write, id));
    },
  };
}
