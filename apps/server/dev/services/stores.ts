import type { DevEnvironment, DevService } from '../dev-service';

export async function storeService(_: DevEnvironment): Promise<DevService<'stores'>> {
  return { ports: { stores: {} } };
}
