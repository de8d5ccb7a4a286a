import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const flatFares = sqliteTable(
  'flat_fares',
  {
    id: text().primaryKey(),
    clientId: text().generatedAlwaysAs(...fieldOfRecord('clientId')),
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<FlatFare>().notNull(),
  },
  (table) => [index('flat_fares_by_client').on(table.clientId)],
);

export const flatFareCollection: Collection<'flatFare'> = {
  kind: 'flatFare',
  table: flatFares,
  searchTexts: ({ pickup, dropoff }) => [pickup, dropoff],
};
