import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { migrate } from '../src/database/migrate';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

const serverUrl = (): URL => new URL(process.env.DATABASE_URL || DEFAULT_URL);

function urlOfDatabase(name: string): string {
  return Object.assign(serverUrl(), { pathname: name }).href;
}

/** The database that `DATABASE_URL` names, or one of our own where it names only the server. */
export function devDatabaseName(): string {
  const named = decodeURIComponent(serverUrl().pathname.slice(1));
  return named === '' || named === 'postgres' ? 'vtc_dev' : named;
}

export class PostgresUnreachable extends Error {
  constructor({ message, code }: NodeJS.ErrnoException) {
    super(
      `Cannot reach PostgreSQL at ${Object.assign(serverUrl(), { password: '' }).href}: ${message || code}\n` +
        'Start it, or give another address: DATABASE_URL=postgres://user:password@host:5432/postgres',
    );
  }
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause) => Promise.reject(new PostgresUnreachable(cause)));
  await work(client).finally(() => client.end());
}

/** Creates the database if it is missing, migrates it and gives its address. */
export async function prepareDatabase(name: string, template = 'template0'): Promise<string> {
  await administer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount) return;
    await client.query(
      `create database ${client.escapeIdentifier(name)} template ${client.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
  await migrate(urlOfDatabase(name), MIGRATIONS);
  return urlOfDatabase(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`),
  );
}
