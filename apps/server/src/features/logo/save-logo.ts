import { createHash } from 'node:crypto';
import type { Logo } from '@vtc/core/contract/features/logo';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import { type Outcome, type WriteRequest, writeAs } from '../../database/write-path';
import { asLogo } from './current-logo';
import { prepareLogo } from './prepare-logo';
import { logos } from './tables';

/** The image is prepared before the driver is locked, as a large one takes a while. */
export async function saveLogo(
  context: Context,
  caller: WriteRequest,
  file: Uint8Array,
): Outcome<Logo> {
  const prepared = await prepareLogo(file);
  if (prepared.isErr()) return err(prepared.error);
  const image = prepared.value;
  const logo = { image, hash: createHash('sha256').update(image).digest('hex') };

  return writeAs(context, caller, async ({ db, driver }) => {
    await db
      .insert(logos)
      .values({ ownerId: driver.id, ...logo })
      .onConflictDoUpdate({ target: logos.ownerId, set: logo });
    return ok(asLogo(image));
  });
}
