import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, prepareDatabase } from '../../dev/postgres';

/** A migrated database and a file volume that nothing else uses. */
export async function scratchStorage() {
  const name = `vtc_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await prepareDatabase(name);
  const storageDir = await mkdtemp(join(tmpdir(), 'vtc-files-'));
  const discard = () =>
    Promise.all([dropDatabase(name), rm(storageDir, { recursive: true, force: true })]);
  return { databaseUrl, storageDir, discard };
}
