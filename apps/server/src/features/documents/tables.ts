import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import { sql } from 'drizzle-orm';
import { foreignKey, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { dayColumn, instantColumn } from '../../database/columns';

/** The legal archive of invoices and credit notes. It outlives the driver's account. */
export const documents = pgTable(
  'documents',
  {
    ownerId: uuid().notNull(),
    /** The invoice's or the credit note's. */
    id: uuid().notNull(),
    number: text().notNull(),
    retainUntil: dayColumn().notNull(),
    snapshot: json().$type<BillingSnapshot>().notNull(),
    logoHash: text(),
    /** SHA-256 of the files as first stored. Null while they are pending, then set for good. */
    pdfHash: text(),
    xmlHash: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.retainUntil),
    index().on(table.ownerId, table.logoHash).where(sql`logo_hash is not null`),
    index('documents_pending_index').on(table.ownerId).where(sql`pdf_hash is null`),
  ],
);

/** Files made again after a loss, whose bytes differ from the first, as after a change of layout. */
export const documentDuplicates = pgTable(
  'document_duplicates',
  {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    pdfHash: text().notNull(),
    xmlHash: text().notNull(),
    renderedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.pdfHash] }),
    foreignKey({
      columns: [table.ownerId, table.id],
      foreignColumns: [documents.ownerId, documents.id],
    }).onDelete('cascade'),
  ],
);
