import type { Mailing } from '@vtc/core/sending/mailing';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const mailings = sqliteTable(
  'mailings',
  {
    id: text().primaryKey(),
    documentId: text().generatedAlwaysAs(...fieldOfRecord('documentId')),
    clientId: text().generatedAlwaysAs(...fieldOfRecord('clientId')),
    statusAt: text().generatedAlwaysAs(...fieldOfRecord('statusAt')),
    record: text({ mode: 'json' }).$type<Mailing>().notNull(),
  },
  (table) => [
    index('mailings_by_document').on(table.documentId, table.statusAt),
    index('mailings_by_client').on(table.clientId, table.statusAt),
  ],
);

export const mailingCollection: Collection<'mailing'> = { kind: 'mailing', table: mailings };
