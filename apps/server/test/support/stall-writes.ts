import pg from 'pg';
import { vi } from 'vitest';

/**
 * Holds up whatever writes to a table of a scratch database. By default that is the last statement
 * of a driver's write, so all the rest of its transaction is done and not yet committed.
 */
export async function stallWrites(databaseUrl: string, table = 'idempotency_keys') {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${table} in share mode`);

  const untilOneIsHeld = (action: string) =>
    vi.waitUntil(
      async () => {
        const { rowCount } = await client.query(
          `select ${action} from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
        );
        return rowCount;
      },
      { timeout: 60_000 },
    );

  return {
    reached: () => untilOneIsHeld('pid'),
    cutConnection: () => untilOneIsHeld('pg_terminate_backend(pid)'),
    release: () => client.end(),
  };
}
