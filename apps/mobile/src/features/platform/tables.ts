import type { Transmission } from '@vtc/core/platform/transmission';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const transmissions = sqliteTable(
  'transmissions',
  {
    id: text().primaryKey(),
    invoiceId: text().generatedAlwaysAs(...fieldOfRecord('invoiceId')),
    status: text()
      .$type<Transmission['status']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('status')),
    lastDay: text()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('to')),
    record: text({ mode: 'json' }).$type<Transmission>().notNull(),
  },
  (table) => [
    index('transmissions_by_invoice').on(table.invoiceId),
    index('transmissions_by_status').on(table.status, table.lastDay),
    index('transmissions_by_day').on(table.lastDay),
  ],
);

export const transmissionCollection: Collection<'transmission'> = {
  kind: 'transmission',
  table: transmissions,
};
