import { randomUUID } from 'node:crypto';
import { type Client, ClientFields, newClient } from '@vtc/core/clients/client';
import type { Profile } from '@vtc/core/profile/profile';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { clientRecords, clients } from '../clients/tables';
import { verifyLater } from '../clients/verify-later';
import type { OrderRecords, Side } from './both-sides';

function senderAsClient(profile: Profile): Client {
  const details = pick(profile, ['siret', 'vatNumber', 'address', 'phone', 'email']);
  return newClient({ ...details, id: randomUUID(), type: 'company', name: profile.legalName });
}

function copyOf(client: Client): Client {
  const details = pick(client, ClientFields.keyof().options);
  return newClient({ ...details, id: randomUUID(), remindsAutomatically: false });
}

/** A name alone is not enough: two people who share one must not share their invoices. */
function isSameAs({ siret, name, phone }: Client): SQL | undefined {
  if (siret) return eq(clients.siret, siret);
  return phone ? and(eq(clients.name, name), eq(clients.phone, phone)) : sql`false`;
}

/** Whom the partner will bill, added to their clients unless already among them. */
export async function clientForPartner(partner: Side, sender: OrderRecords): Promise<Client> {
  const client = partner.handover.subcontracted
    ? senderAsClient(sender.profile)
    : copyOf(sender.client);
  const [known] = await clientRecords.findWhere(
    partner,
    and(isSameAs(client), isNull(clients.deletedAt)),
  );
  // The booking proof needs the phone.
  if (known) return clientRecords.update(partner, known.id, { phone: known.phone ?? client.phone });

  await clientRecords.insert(partner, client);
  await verifyLater(partner, [client]);
  return client;
}
