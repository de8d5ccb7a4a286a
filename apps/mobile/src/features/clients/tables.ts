import type { Client } from '@vtc/core/clients/client';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Collection } from '../../sync/collection';

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<Client>().notNull(),
  },
  (table) => [index('clients_by_name').on(table.search)],
);

export const clientCollection: Collection<'client'> = {
  kind: 'client',
  table: clients,
  searchTexts: (client) => [client.name, client.siret, client.contactName],
};
