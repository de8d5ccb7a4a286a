import type { CreditNote } from '@vtc/core/credit-notes/credit-note';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';
import { documentColumns } from '../invoices/document-columns';

export const creditNotes = sqliteTable(
  'credit_notes',
  {
    ...documentColumns,
    invoiceId: text()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('invoiceId')),
    record: text({ mode: 'json' }).$type<CreditNote>().notNull(),
  },
  (table) => [
    index('credit_notes_by_invoice').on(table.invoiceId),
    index('credit_notes_by_number').on(table.year, table.sequence),
    index('credit_notes_by_client').on(table.clientId, table.year, table.sequence),
  ],
);

export const creditNoteCollection: Collection<'creditNote'> = {
  kind: 'creditNote',
  table: creditNotes,
  searchTexts: (note) => [note.number, note.clientName],
};
