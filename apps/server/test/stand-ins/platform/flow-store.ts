import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize } from 'es-toolkit';

export interface FlowMetadata {
  flowId: string;
  name: string;
  trackingId?: string;
  flowSyntax: string;
  flowType: string;
  flowDirection: 'In' | 'Out';
  submittedAt: string;
  updatedAt: string;
  acknowledgement: { status: 'Pending' | 'Ok' | 'Error'; details?: object[] };
}

interface StoredFlow {
  organizationId: string;
  metadata: FlowMetadata;
  base64: string;
}

export interface FlowStore {
  add(flow: StoredFlow): Promise<void>;
  /** Oldest first. */
  all(): Promise<StoredFlow[]>;
}

/** On disk, so that like a real platform it outlives a server and is the same for several. */
export function flowStore(folder: string): FlowStore {
  const read = memoize(async (name: string) =>
    JSON.parse(await readFile(join(folder, name), 'utf8')),
  );
  return {
    async add(flow) {
      const moment = (performance.timeOrigin + performance.now()).toFixed(3);
      const path = join(folder, `${moment}-${flow.metadata.flowId}`);
      await mkdir(folder, { recursive: true });
      await writeFile(path, JSON.stringify(flow));
      await rename(path, `${path}.json`);
    },
    async all() {
      const names = existsSync(folder) ? await readdir(folder) : [];
      return Promise.all(
        names
          .filter((name) => name.endsWith('.json'))
          .sort()
          .map(read),
      );
    },
  };
}
