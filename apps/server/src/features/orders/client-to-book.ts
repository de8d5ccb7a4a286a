import type { Client } from '@vtc/core/clients/client';
import type { Id } from '@vtc/core/identifiers/id';
import type { DriverWrite } from '../../database/driver-scope';
import { clientRecords } from '../clients/tables';

/** A phone that was offline may book a client whom another has deleted: the client comes back. */
export async function clientToBook(write: DriverWrite, id: Id): Promise<Client | undefined> {
  const client = await clientRecords.find(write, id);
  return client?.deletedAt ? clientRecords.update(write, id, { deletedAt: null }) : client;
}
