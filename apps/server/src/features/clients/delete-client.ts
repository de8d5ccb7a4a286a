import { addMinutes } from '@vtc/core/calendar/instant';
import { asDeleted, type Client } from '@vtc/core/clients/client';
import type { Id } from '@vtc/core/identifiers/id';
import { eq, isNotNull, lte, notExists } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { type Outcome, writeAs } from '../../database/write-path';
import type { Sweep } from '../../jobs/job';
import { deleteFlatFaresOf } from '../flat-fares/delete-flat-fares';
import { invoices } from '../invoices/tables';
import { orders } from '../orders/tables';
import { clientRecords, clients } from './tables';

/** A phone that is offline may hold a ride for the client, and must still be able to send it. */
const MINUTES_BEFORE_ERASURE = 180 * 24 * 60;

export async function deleteClient(write: DriverWrite, id: Id): Outcome<Client> {
  const client = await clientRecords.find(write, id);
  if (!client) return err({ code: 'client_not_found' });

  const deleted = asDeleted(client, write.now);
  await write.db
    .update(clients)
    .set({ ...deleted, erasableAt: addMinutes(write.now, MINUTES_BEFORE_ERASURE) })
    .where(owned(write, clients, eq(clients.id, id)));
  await deleteFlatFaresOf(write, id);
  return ok(deleted);
}

async function eraseThoseWithoutHistory(write: DriverWrite): Outcome<void> {
  const { db, now } = write;
  const isDue = lte(clients.erasableAt, now);
  const hasNoHistory = [orders, invoices].map((table) =>
    notExists(
      db
        .select({ id: table.id })
        .from(table)
        .where(owned(write, table, eq(table.clientId, clients.id))),
    ),
  );
  await db
    .delete(clients)
    .where(owned(write, clients, isDue, isNotNull(clients.deletedAt), ...hasNoHistory));
  await db
    .update(clients)
    .set({ erasableAt: null })
    .where(owned(write, clients, isDue));
  return ok();
}

export const eraseDeletedClients: Sweep = {
  name: 'erase-deleted-clients',
  every: 'hour',
  async run(context) {
    const owners = await context.db
      .selectDistinct({ driverId: clients.ownerId })
      .from(clients)
      .where(lte(clients.erasableAt, context.clock.now()));
    for (const owner of owners) await writeAs(context, owner, eraseThoseWithoutHistory);
  },
};
