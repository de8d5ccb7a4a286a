import { diskFileStore } from '../../src/adapters/files/disk-file-store';
import { threadedRenderer } from '../../src/adapters/renderer/threaded-renderer';
import type { DevEnvironment, DevService } from '../dev-service';

// On Node 20, `--import tsx` does nothing in a worker thread: it has to register the loader itself.
const REGISTER_TSX = `import { register } from "${import.meta.resolve('tsx/esm/api')}"; register();`;

export async function documentService({
  storageDir,
}: DevEnvironment): Promise<DevService<'files' | 'renderer'>> {
  const renderer = threadedRenderer({
    workerFile: new URL('../../src/adapters/renderer/render-worker.ts', import.meta.url),
    nodeOptions: ['--import', `data:text/javascript,${encodeURIComponent(REGISTER_TSX)}`],
    mostThreads: 1,
  });
  return { ports: { files: diskFileStore(storageDir), renderer }, close: renderer.close };
}
