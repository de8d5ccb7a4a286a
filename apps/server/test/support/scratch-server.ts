import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type DevServerOptions, startDevServer } from '../../dev/dev-server';
import { dropDatabase, prepareDatabase } from '../../dev/postgres';
import { remoteControl } from './remote-control';

/** A migrated database and a file volume that nothing else uses. */
export async function scratchStorage() {
  const name = `vtc_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await prepareDatabase(name);
  const storageDir = await mkdtemp(join(tmpdir(), 'vtc-files-'));
  const discard = () =>
    Promise.all([dropDatabase(name), rm(storageDir, { recursive: true, force: true })]);
  return { databaseUrl, storageDir, discard };
}

/** A dev server on scratch storage. Its jobs wait for `runJobs`, unless `jobs.start` is called. */
export async function startScratchServer(options: Partial<DevServerOptions> = {}) {
  const { discard, ...storage } = await scratchStorage();
  const server = await startDevServer({ ...storage, ...options });
  return {
    ...server,
    ...storage,
    ...remoteControl(server.url),
    async close() {
      await server.close();
      await discard();
    },
  };
}

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;
