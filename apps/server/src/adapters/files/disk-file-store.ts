import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import invariant from 'tiny-invariant';
import type { FileStore } from '../../ports/file-store';

const READ_ONLY = 0o440;

/** A rename survives a power cut only once its folder has reached the disk. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function diskFileStore(directory: string): FileStore {
  const root = resolve(directory);

  function pathOf(key: string): string {
    const path = resolve(root, key);
    invariant(path.startsWith(root + sep), 'a key stays inside the store');
    return path;
  }

  return {
    read: (key) =>
      readFile(pathOf(key)).catch((fault: NodeJS.ErrnoException) =>
        fault.code === 'ENOENT' ? undefined : Promise.reject(fault),
      ),
    async write(key, content) {
      const path = pathOf(key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(draft, content, { mode: READ_ONLY, flush: true });
        await rename(draft, path);
      } catch (fault) {
        await rm(draft, { force: true });
        throw fault;
      }
      await flushFolder(dirname(path));
    },
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}
