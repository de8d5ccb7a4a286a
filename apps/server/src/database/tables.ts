import type { TimeZone } from '@vtc/core/calendar/time-zone';
import type { RecordKind } from '@vtc/core/sync/records';
import {
  bigint,
  boolean,
  index,
  json,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from './columns';

/** The account. Each of a driver's writes locks this row, so it holds only what they all need. */
export const drivers = pgTable('drivers', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instantColumn().notNull(),
  timeZone: text().$type<TimeZone>().notNull().default('Europe/Paris'),
  premiumUntil: instantColumn(),
  /** Part of every sync cursor. It changes when the database is restored from a backup. */
  epoch: uuid().notNull().defaultRandom(),
  /** The driver's last revision in that backup. */
  backupRevision: bigint({ mode: 'number' }).notNull().default(0),
  /** False from a restore until the driver has said which invoice number they used last. */
  isNumberingConfirmed: boolean().notNull().default(true),
});
export type Driver = typeof drivers.$inferSelect;

/** Spread into a table whose rows are erased with their driver's account. */
export const owner = {
  ownerId: uuid()
    .notNull()
    .references(() => drivers.id, { onDelete: 'cascade' }),
};

export const revisions = pgSequence('revisions');

/** The latest revision of each mirrored record. Only the `record_change` trigger writes here. */
export const changes = pgTable(
  'changes',
  {
    ...owner,
    kind: text().$type<RecordKind>().notNull(),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.kind, table.id] }),
    index().on(table.ownerId, table.revision),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    ...owner,
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] }), index().on(table.createdAt)],
);
