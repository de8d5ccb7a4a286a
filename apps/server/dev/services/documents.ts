import type { DevEnvironment, DevService } from '../dev-service';

export async function documentService(
  _: DevEnvironment,
): Promise<DevService<'files' | 'renderer'>> {
  return { ports: { files: {}, renderer: {} } };
}
