import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../database/columns';

export const rateWindows = pgTable(
  'rate_windows',
  {
    /** A keyed hash of the limit's name and its subject, so that no address is stored. */
    key: text().primaryKey(),
    used: integer().notNull(),
    endsAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.endsAt)],
);
