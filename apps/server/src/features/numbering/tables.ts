import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../../database/tables';

export const counters = pgTable(
  'counters',
  {
    ...owner,
    series: text().notNull(),
    year: integer().notNull(),
    lastSequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.series, table.year] })],
);
