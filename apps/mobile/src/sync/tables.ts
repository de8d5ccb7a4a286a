import type { Instant } from '@vtc/core/calendar/instant';
import type { Problem } from '@vtc/core/contract/problems';
import type { RecordKind } from '@vtc/core/sync/records';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Write } from './command';

/** What the driver changed on this phone and the mirror does not yet have from the server. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    idempotencyKey: text().notNull(),
    command: text().notNull(),
    request: text({ mode: 'json' }).$type<Write['request']>().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    recordId: text().notNull(),
    /** Whether the record exists only through this command. */
    creates: integer({ mode: 'boolean' }).notNull(),
    state: text().$type<'queued' | 'accepted' | 'refused'>().notNull().default('queued'),
    problem: text({ mode: 'json' }).$type<Problem>(),
  },
  (table) => [index('outbox_record').on(table.recordId)],
);
export type OutboxEntry = typeof outbox.$inferSelect;

/** The server's version of each record that has outbox entries: what they are replayed on. */
export const serverCopies = sqliteTable(
  'server_copies',
  {
    id: text().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    record: text({ mode: 'json' }).$type<object>(),
  },
  (table) => [primaryKey({ columns: [table.id, table.kind] })],
);

/** Online-only requests whose outcome is not known yet, with the id to repeat them under. */
export const attempts = sqliteTable('attempts', {
  intent: text().primaryKey(),
  id: text().notNull(),
  triedAt: text().$type<Instant>().notNull(),
  /** When the change feed delivered the record with this `id`. */
  mirroredAt: text().$type<Instant>(),
});

/** Small values that stay on this phone: the sync cursor, form drafts, remembered choices. */
export const notes = sqliteTable('notes', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
