import { type NewClient, newClient } from '@vtc/core/clients/client';
import type { Done } from '@vtc/core/contract/route';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { clients } from '../clients/tables';
import { verifyLater } from '../clients/verify-later';

/** Known ids are skipped, so an import that was cut short can be sent again from its start. */
export async function addClientBatch(write: DriverWrite, inputs: NewClient[]): Outcome<Done> {
  const batch = inputs.map(newClient);
  await write.db
    .insert(clients)
    .values(batch.map((client) => ({ ...client, ownerId: write.driver.id })))
    .onConflictDoNothing();
  await verifyLater(write, batch);
  return ok({});
}
