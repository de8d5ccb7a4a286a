import type { Done } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Outcome } from '../../database/write-path';
import { flatFareRecords, flatFares } from './tables';

/** Never refused, as two phones that are offline can each delete the same fare. */
export async function deleteFlatFare(write: DriverWrite, id: Id): Outcome<Done> {
  await flatFareRecords.delete(write, id);
  return ok({});
}

export async function deleteFlatFaresOf(write: DriverWrite, clientId: Id): Promise<void> {
  await write.db.delete(flatFares).where(owned(write, flatFares, eq(flatFares.clientId, clientId)));
}
