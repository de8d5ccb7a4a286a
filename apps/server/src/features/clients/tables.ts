import { Client } from '@vtc/core/clients/client';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';

/** A deleted client with no ride is erased in time, so a key from anything but a ride cascades. */
export const clients = pgTable(
  'clients',
  {
    ...owner,
    id: uuid().notNull(),
    type: text().$type<Client['type']>().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: jsonb().$type<Client['address']>(),
    siret: text(),
    legalForm: text(),
    vatNumber: text(),
    contactName: text(),
    billingEmail: text(),
    paymentTermsDays: integer().notNull(),
    remindsAutomatically: boolean().notNull(),
    language: text().$type<Client['language']>().notNull(),
    siretVerified: boolean().notNull(),
    siretCheckedAt: instantColumn(),
    vatValid: boolean(),
    deletedAt: instantColumn(),
    /** When to see whether a deleted client can be erased for good. */
    erasableAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.erasableAt).where(isNotNull(table.erasableAt)),
  ],
);

export const clientRecords = ownedRecords(Client, clients);

/** Clients whose SIRET or VAT number has had no answer yet, and when to ask again. */
export const pendingVerifications = pgTable(
  'pending_verifications',
  { ...owner, clientId: uuid().notNull(), dueAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.clientId] }),
    foreignKey({
      name: 'pending_verifications_client_fk',
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
    index().on(table.dueAt),
  ],
);
