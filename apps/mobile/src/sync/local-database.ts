import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Mutex } from 'es-toolkit/promise/mutex';
import migrations from '../../migrations/bundle.json';
import type { Sqlite } from '../ports/sqlite';

export type Db = SqliteRemoteDatabase;

export interface LocalDatabase {
  /** Each query waits for any open transaction, so a screen never sees half a change. */
  db: Db;
  transaction<Value>(work: (db: Db) => Promise<Value>): Promise<Value>;
  erase(): Promise<void>;
}

function connect(query: Sqlite['query']): Db {
  return drizzle(
    async (statement, params, method) => {
      const rows = await query(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle ignores `casing` unless the options come third, after the callback for batches.
    undefined,
    { casing: 'snake_case' },
  );
}

async function migrate(db: Db): Promise<void> {
  const [applied] = await db.get<[number]>(sql`pragma user_version`);
  if (applied >= migrations.length) return;
  for (const statement of migrations.slice(applied).flat()) await db.run(sql.raw(statement));
  await db.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

export async function openLocalDatabase(sqlite: Sqlite): Promise<LocalDatabase> {
  const turn = new Mutex();
  async function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    await turn.acquire();
    return work().finally(() => turn.release());
  }

  const direct = connect(sqlite.query);
  const database: LocalDatabase = {
    db: connect((statement, params) => inTurn(() => sqlite.query(statement, params))),
    transaction: (work) => inTurn(async () => direct.transaction(() => work(direct))),
    // The turn is never given back, so work still under way stops here instead of failing.
    erase: () => turn.acquire().then(sqlite.erase),
  };
  await database.transaction(migrate);
  return database;
}
