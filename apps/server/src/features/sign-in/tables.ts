import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { owner } from '../../database/tables';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    digest: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    ...owner,
    id: uuid().primaryKey(),
    /** How many times its refresh token has been replaced. */
    generation: integer().notNull(),
    refreshedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.refreshedAt)],
);
