import { diskFileStore } from '../../src/adapters/files/disk-file-store';
import type { DevEnvironment, DevService } from '../dev-service';

export async function documentService({
  storageDir,
}: DevEnvironment): Promise<DevService<'files' | 'renderer'>> {
  return { ports: { files: diskFileStore(storageDir), renderer: {} } };
}
