import type { QuoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import { Quote } from '@vtc/core/quotes/quote';
import {
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytesColumn, dayColumn, instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';
import { clients } from '../clients/tables';

export const quotes = pgTable(
  'quotes',
  {
    ...owner,
    id: uuid().notNull(),
    number: text().notNull(),
    issuedAt: instantColumn().notNull(),
    validUntil: dayColumn().notNull(),
    clientId: uuid().notNull(),
    clientName: text().notNull(),
    ride: jsonb().$type<Quote['ride']>().notNull(),
    bill: jsonb().$type<Quote['bill']>().notNull(),
    snapshot: jsonb().$type<QuoteSnapshot>().notNull(),
    /** The driver's logo at `issuedAt`. Unlike an invoice's, it is deleted with the account. */
    logo: bytesColumn(),
    status: text().$type<Quote['status']>().notNull(),
    orderId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    unique().on(table.ownerId, table.number),
    foreignKey({
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
    index().on(table.ownerId, table.clientId),
  ],
);

export const quoteRecords = ownedRecords(Quote, quotes);
