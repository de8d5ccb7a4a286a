import { asDeleted, type Client } from '@vtc/core/clients/client';
import type { Id } from '@vtc/core/identifiers/id';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { clientRecords } from './tables';

/**
 * The row stays even when nothing here refers to it: a phone that is offline may hold a ride for
 * this client, whose booking proof must still name them.
 */
export async function deleteClient(write: DriverWrite, id: Id): Outcome<Client> {
  const client = await clientRecords.find(write, id);
  if (!client) return err({ code: 'client_not_found' });
  return ok(await clientRecords.update(write, id, asDeleted(client, write.now)));
}
