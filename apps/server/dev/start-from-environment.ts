import { fileURLToPath } from 'node:url';
import { type DevServer, type DevServerOptions, startDevServer } from './dev-server';
import { devDatabaseName, PostgresUnreachable, prepareDatabase } from './postgres';

const DEFAULT_STORAGE_DIR = fileURLToPath(new URL('../../../.data/files', import.meta.url));

export const DEV_PORT = Number(process.env.PORT || 3000);

/** The dev server as a person starts it: on the data it finds, with its jobs running. */
export async function startFromEnvironment(
  options: Partial<DevServerOptions> = {},
): Promise<DevServer> {
  const databaseUrl = await prepareDatabase(devDatabaseName()).catch((fault: unknown) => {
    if (!(fault instanceof PostgresUnreachable)) throw fault;
    console.error(fault.message);
    return process.exit(1);
  });
  const server = await startDevServer({
    databaseUrl,
    storageDir: process.env.STORAGE_DIR || DEFAULT_STORAGE_DIR,
    port: DEV_PORT,
    announce: console.log,
    ...options,
  });
  await server.jobs.start();
  return server;
}
