import type { DevEnvironment, DevService } from '../dev-service';

export async function platformService(_: DevEnvironment): Promise<DevService<'platform'>> {
  return { ports: { platform: null } };
}
