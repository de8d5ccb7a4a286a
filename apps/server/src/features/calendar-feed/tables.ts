import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../../database/tables';

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    ...owner,
    /** Kept readable, so that the driver can add the same address to a second calendar. */
    token: text().notNull().unique(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
