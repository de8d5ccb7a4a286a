import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';

/** The lives of this database: a new one starts each time it is restored from a backup. */
export const databaseLives = pgTable('database_lives', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** What PostgreSQL knows it by. A restore does not preserve it. */
  fingerprint: text().notNull(),
  /** Renewed each minute, so in a backup it tells when that was taken. */
  seenAt: instantColumn().notNull(),
  /** When the restore was noticed. What was written since `seenAt` is lost. */
  endedAt: instantColumn(),
});

/** Numbers used on documents that a restore lost. Like the archive, they outlive the account. */
export const lostNumbers = pgTable(
  'lost_numbers',
  {
    ownerId: uuid().notNull(),
    year: integer().notNull(),
    first: integer().notNull(),
    last: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.year, table.first] })],
);
