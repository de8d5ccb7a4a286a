import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Result } from 'neverthrow';
import pg from 'pg';
import type { Logger } from 'pino';
import { asQueryFault } from './database-faults';

/** Runs queries, on the pool or inside one transaction. */
export type Db = NodePgDatabase & { $client: Pick<pg.ClientBase, 'query'> };

export interface DatabaseOptions {
  url: string;
  poolSize: number;
}

export interface Database {
  pool: pg.Pool;
  db: Db;
  /** Commits a success. A refusal, like a throw, leaves nothing behind. */
  transaction<Value, Refused>(
    work: (db: Db) => Promise<Result<Value, Refused>>,
  ): Promise<Result<Value, Refused>>;
}

export const CASING = { casing: 'snake_case' } as const;

const connect = (client: pg.Pool | pg.PoolClient): Db => drizzle({ client, ...CASING });

export function openDatabase({ url, poolSize }: DatabaseOptions, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 5_000,
    lock_timeout: 2_500,
    // Frees a driver's lock when the server that holds it vanishes without closing its socket.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without these listeners a cut connection ends the process. Its query fails by itself.
  const noteLostConnection = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', noteLostConnection);
  pool.on('connect', (client) => client.on('error', noteLostConnection));

  const handles = new WeakMap<pg.PoolClient, Db>();

  return {
    pool,
    db: connect(pool),
    async transaction(work) {
      const client = await pool.connect().catch(asQueryFault);
      const db = handles.get(client) ?? connect(client);
      handles.set(client, db);
      try {
        await client.query('begin').catch(asQueryFault);
        const result = await work(db);
        await client.query(result.isOk() ? 'commit' : 'rollback').catch(asQueryFault);
        client.release();
        return result;
      } catch (fault) {
        await client.query('rollback').then(() => client.release(), client.release);
        throw fault;
      }
    },
  };
}
