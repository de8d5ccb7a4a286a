import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as migrateTables } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';

/** Brings a database up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrateJobQueue({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    await migrateTables(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}
