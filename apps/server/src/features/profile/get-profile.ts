import type { Refusal } from '@vtc/core/contract/problems';
import type { Profile } from '@vtc/core/profile/profile';
import { err, ok, type Result } from 'neverthrow';
import type { DriverRead } from '../../database/driver-scope';
import { profileRecords } from './tables';

export async function getProfile(
  read: DriverRead,
): Promise<Result<Profile, Refusal<'profile_not_found'>>> {
  const profile = await profileRecords.find(read, read.driver.id);
  return profile ? ok(profile) : err({ code: 'profile_not_found' });
}
