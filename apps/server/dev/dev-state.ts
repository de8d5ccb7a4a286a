import pg from 'pg';

/** What stand-ins remember across a restart. It has a schema of its own, apart from the product's. */
export interface DevState {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
  close(): Promise<void>;
}

export async function openDevState(databaseUrl: string): Promise<DevState> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 1_000 });
  // An idle connection that is cut is simply opened again.
  pool.on('error', () => {});
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('dev state'));
    create schema if not exists dev;
    create table if not exists dev.state (key text primary key, value jsonb not null)`);

  return {
    async get(key) {
      const { rows } = await pool.query('select value from dev.state where key = $1', [key]);
      return rows[0]?.value;
    },
    async set(key, value) {
      await pool.query(
        'insert into dev.state values ($1, $2) on conflict (key) do update set value = $2',
        [key, JSON.stringify(value)],
      );
    },
    close: () => pool.end(),
  };
}
