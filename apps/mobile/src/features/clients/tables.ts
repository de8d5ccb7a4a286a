import type { Client } from '@vtc/core/clients/client';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    deletedAt: text().generatedAlwaysAs(...fieldOfRecord('deletedAt')),
    /** Starts with the name, so it also gives the alphabetical order. */
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<Client>().notNull(),
  },
  (table) => [index('clients_by_name').on(table.deletedAt, table.search)],
);

export const clientCollection: Collection<'client'> = {
  kind: 'client',
  table: clients,
  searchTexts: ({ name, siret, contactName, email, phone }) => [
    name,
    siret,
    contactName,
    email,
    phone,
    phone?.replace('+33', '0'),
  ],
};
