import type { Logo } from '@vtc/core/contract/features/logo';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { logos } from './tables';

export async function currentLogo(read: DriverRead): Promise<Buffer | null> {
  const [logo] = await read.db.select().from(logos).where(owned(read, logos));
  return logo?.image ?? null;
}

export const asLogo = (png: Buffer | null): Logo => ({
  image: png && `data:image/png;base64,${png.toString('base64')}`,
});
