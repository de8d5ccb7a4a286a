import { CreditNote } from '@vtc/core/credit-notes/credit-note';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedRecords } from '../../database/owned-records';
import { issuedDocument } from '../invoices/tables';

export const creditNotes = pgTable(
  'credit_notes',
  {
    ...issuedDocument,
    /** No foreign key: an invoice of an earlier year is purged before its credit note. */
    invoiceId: uuid().notNull(),
    invoiceNumber: text().notNull(),
    reason: text().notNull(),
    creditedDeposits: jsonb().$type<CreditNote['creditedDeposits']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    unique().on(table.ownerId, table.number),
    unique().on(table.ownerId, table.year, table.sequence),
    index().on(table.ownerId, table.issuedOn),
    check('credit_notes_totals', sql`net + vat = gross`),
  ],
);

export const creditNoteRecords = ownedRecords(CreditNote, creditNotes);
