import { formatInstant, formatNumericDay } from '@vtc/core/calendar/format-dates';
import type { TimeZone } from '@vtc/core/calendar/time-zone';
import type { Client } from '@vtc/core/clients/client';
import { formatPhone } from '@vtc/core/identifiers/phone';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isCancelled } from '@vtc/core/orders/order-life';
import { orderReference } from '@vtc/core/orders/order-reference';
import type { RecordKind } from '@vtc/core/sync/records';
import { eq } from 'drizzle-orm';
import { chunk, keyBy, sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { type OwnedRecords, owned } from '../../database/owned-records';
import { changes } from '../../database/tables';
import { type Columns, csvFile } from '../../downloads/csv';
import type { ZipEntry } from '../../downloads/zip';
import { BULK_PAGE_SIZE } from '../../http/bulk-throttle';
import { clientRecords } from '../clients/tables';
import type { Feeds } from '../feature';
import { orderRecords } from '../orders/tables';

/** Its headings are those that the import of clients understands. */
const CLIENTS: Columns<Client> = {
  Nom: (client) => client.name,
  Type: (client) => (client.type === 'company' ? 'Entreprise' : 'Particulier'),
  Contact: (client) => client.contactName,
  Téléphone: (client) => client.phone && formatPhone(client.phone),
  'E-mail': (client) => client.email,
  'E-mail de facturation': (client) => client.billingEmail,
  Adresse: (client) => client.address?.street ?? null,
  'Code postal': (client) => client.address?.postcode ?? null,
  Ville: (client) => client.address?.city ?? null,
  Pays: (client) => client.address?.country ?? null,
  SIRET: (client) => client.siret,
  'N° de TVA': (client) => client.vatNumber,
};

type NamedOrder = BookingOrder & { clientName: string | null };

const orderColumns = (zone: TimeZone): Columns<NamedOrder> => ({
  Référence: orderReference,
  'Réservée le': (order) => formatInstant(order.bookedAt, zone, formatNumericDay),
  'Prévue le': (order) => formatInstant(order.scheduledAt, zone, formatNumericDay),
  Client: (order) => order.clientName,
  Passager: (order) => order.passengerName,
  'Prise en charge': (order) => order.pickup,
  Dépose: (order) => order.dropoff,
  'Prix hors suppléments': (order) => order.fare,
  'HT ou TTC': (order) => (order.priceBasis === 'net' ? 'HT' : 'TTC'),
  Annulée: (order) => (isCancelled(order) ? 'Oui' : 'Non'),
  Facturée: (order) => (order.invoiceId ? 'Oui' : 'Non'),
  Notes: (order) => order.notes,
});

export async function* pagesOfKind<Item>(
  read: DriverRead,
  kind: RecordKind,
  feed: Pick<OwnedRecords<Item>, 'findAll'>,
): AsyncGenerator<Item[]> {
  const stamps = await read.db
    .select({ id: changes.id })
    .from(changes)
    .where(owned(read, changes, eq(changes.kind, kind)))
    .orderBy(changes.revision);
  const ids = stamps.map(({ id }) => id);
  for (const page of chunk(ids, BULK_PAGE_SIZE)) yield feed.findAll(read, page);
}

async function* presentClients(read: DriverRead): AsyncGenerator<Client[]> {
  for await (const page of pagesOfKind(read, 'client', clientRecords)) {
    yield page.filter((client) => !client.deletedAt);
  }
}

async function* namedOrders(read: DriverRead): AsyncGenerator<NamedOrder[]> {
  for await (const page of pagesOfKind(read, 'order', orderRecords)) {
    const clientIds = page.map((order) => order.clientId);
    const clients = keyBy(await clientRecords.findAll(read, clientIds), ({ id }) => id);
    yield sortBy(page, ['scheduledAt']).map((order) => ({
      ...order,
      clientName: clients[order.clientId]?.name ?? null,
    }));
  }
}

async function* jsonArray(pages: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[\n';
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + page.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** Clients and rides for a spreadsheet, then every field of every kind that a phone mirrors. */
export function* copiedRecords(read: DriverRead, feeds: Feeds): Generator<ZipEntry> {
  yield { name: 'clients.csv', input: csvFile(CLIENTS, presentClients(read)) };
  yield {
    name: 'courses.csv',
    input: csvFile(orderColumns(read.driver.timeZone), namedOrders(read)),
  };
  for (const [kind, feed] of Object.entries(feeds)) {
    const pages = pagesOfKind<unknown>(read, kind as RecordKind, feed);
    yield { name: `donnees/${kind}.json`, input: jsonArray(pages) };
  }
}
