import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { uniq } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { FileStore } from '../../ports/file-store';

const READ_ONLY = 0o440;

async function writeWhole(path: string, content: Uint8Array): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(draft, content, { mode: READ_ONLY, flush: true });
    await rename(draft, path);
  } catch (fault) {
    await rm(draft, { force: true });
    throw fault;
  }
}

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
    async write(files) {
      const folders = uniq(files.map(({ key }) => dirname(pathOf(key))));
      for (const folder of folders) await mkdir(folder, { recursive: true });
      await Promise.all(files.map(({ key, content }) => writeWhole(pathOf(key), content)));
      for (const folder of folders) await flushFolder(folder);
    },
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}
