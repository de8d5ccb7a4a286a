import type { Logo } from '@vtc/core/contract/features/logo';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Outcome } from '../../database/write-path';
import { logos } from './tables';

export async function removeLogo(write: DriverWrite): Outcome<Logo> {
  await write.db.delete(logos).where(owned(write, logos));
  return ok({ image: null });
}
