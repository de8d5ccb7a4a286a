import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, prepareDatabase } from '../../dev/postgres';

/** A migrated database and a file volume that nothing else uses: empty, or a copy of others. */
export async function scratchStorage(original?: { name: string; storageDir: string }) {
  const name = `vtc_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await prepareDatabase(name, original?.name ?? process.env.TEMPLATE_DATABASE);
  const storageDir = await mkdtemp(join(tmpdir(), 'vtc-files-'));
  if (original) await cp(original.storageDir, storageDir, { recursive: true });
  const discard = () =>
    Promise.all([dropDatabase(name), rm(storageDir, { recursive: true, force: true })]);
  return { name, databaseUrl, storageDir, discard };
}
