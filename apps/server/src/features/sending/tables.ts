import { Mailing } from '@vtc/core/sending/mailing';
import { boolean, foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';
import { clients } from '../clients/tables';

export const mailings = pgTable(
  'mailings',
  {
    ...owner,
    id: uuid().notNull(),
    documentId: uuid().notNull(),
    clientId: uuid().notNull(),
    purpose: text().$type<Mailing['purpose']>().notNull(),
    automatic: boolean().notNull(),
    recipient: text().notNull(),
    status: text().$type<Mailing['status']>().notNull(),
    statusAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      name: 'mailings_client_fk',
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
    index().on(table.ownerId, table.clientId, table.statusAt),
  ],
);

export const mailingRecords = ownedRecords(Mailing, mailings);

export const clientLinks = pgTable(
  'client_links',
  { ...owner, documentId: uuid().notNull(), token: text().notNull().unique() },
  (table) => [primaryKey({ columns: [table.ownerId, table.documentId] })],
);

/** When to see whether a client is due a reminder. Triggers add a row when the answer may change. */
export const reminderChecks = pgTable(
  'reminder_checks',
  { ...owner, clientId: uuid().notNull(), dueAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.clientId] }),
    foreignKey({
      name: 'reminder_checks_client_fk',
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
    index().on(table.dueAt),
  ],
);
