import type { Quote } from '@vtc/core/quotes/quote';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const quotes = sqliteTable(
  'quotes',
  {
    id: text().primaryKey(),
    issuedAt: text()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('issuedAt')),
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<Quote>().notNull(),
  },
  (table) => [index('quotes_by_time').on(table.issuedAt)],
);

export const quoteCollection: Collection<'quote'> = {
  kind: 'quote',
  table: quotes,
  searchTexts: ({ number, clientName, ride }) => [
    number,
    clientName,
    ride.pickup,
    ride.dropoff,
    ride.passengerName,
  ],
};
