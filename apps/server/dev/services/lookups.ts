import type { DevEnvironment, DevService } from '../dev-service';

export async function lookupService(
  _: DevEnvironment,
): Promise<DevService<'companyLookup' | 'vatCheck' | 'geocoder'>> {
  return { ports: { companyLookup: {}, vatCheck: {}, geocoder: {} } };
}
