import type { DevEnvironment, DevService } from '../dev-service';

export async function pushService(_: DevEnvironment): Promise<DevService<'pushChannels'>> {
  return { ports: { pushChannels: {} } };
}
