import { randomUUID } from 'node:crypto';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq, fillPlaceholders, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import { CASING, type Db } from './database';
import { asQueryFault } from './database-faults';

export const { placeholder } = sql;

/** By the name of their placeholder. */
type Values = Record<string, unknown>;

/**
 * Building and planning a query cost more than running it, so those that most requests make are
 * built and planned once per connection. PostgreSQL then plans for an average driver: prepare only
 * what is found by a whole key, whose best plan is the same for all.
 */
export function prepared<Query>(
  build: (db: Db) => { prepare(name: string): Query },
): (db: Db) => Query {
  const name = randomUUID();
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query;
  };
}

interface Preparable<Answer> {
  prepare(name: string): Pick<Preparable<Answer>, 'execute'>;
  execute(values: Values): Promise<Answer>;
}

/**
 * A query on the rows of one driver that have one of `ids`. It is prepared for a single id, which is
 * the usual case. A plan made for any list might walk through all of a long-standing driver's rows.
 */
export function preparedByIds<Answer>(
  key: { ownerId: PgColumn; id: PgColumn },
  build: (db: Db, hasKey: SQL | undefined) => Preparable<Answer>,
): (db: Db, values: Values & { ownerId: Id; ids: readonly Id[] }) => Promise<Answer> {
  const isOwned = eq(key.ownerId, placeholder('ownerId'));
  const forOne = prepared((db) => build(db, and(isOwned, eq(key.id, placeholder('id')))));
  return (db, values) =>
    values.ids.length === 1
      ? forOne(db).execute({ ...values, id: values.ids[0] })
      : build(db, and(isOwned, sql`${key.id} = any(${placeholder('ids')})`)).execute(values);
}

type Write = (db: Db, values: Values) => Promise<void>;

/** For a write in plain SQL, which Drizzle cannot prepare. */
export function preparedWrite(statement: SQL): Write {
  const name = randomUUID();
  const { sql: text, params } = new PgDialect(CASING).sqlToQuery(statement);
  return async (db, values) => {
    await db.$client
      .query({ name, text, values: fillPlaceholders(params, values) })
      .catch(asQueryFault);
  };
}

/** Inserts one row. Its values are encoded here, as Drizzle would turn null into JSON's. */
export function preparedInsert(table: PgTable, columns: Record<string, PgColumn>): Write {
  const insert = prepared((db) =>
    db.insert(table).values(mapValues(columns, (_, field) => sql`${placeholder(field)}`)),
  );
  return async (db, row) => {
    await insert(db).execute(
      mapValues(columns, (column, field) =>
        row[field] == null ? null : column.mapToDriverValue(row[field]),
      ),
    );
  };
}
