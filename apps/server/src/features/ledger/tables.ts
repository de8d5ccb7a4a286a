import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { dayColumn } from '../../database/columns';
import type { ChainedKind } from './digest';

/** One link for each invoice, credit note and payment, in the order in which they were recorded. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ownerId: uuid().notNull(),
    position: integer().notNull(),
    kind: text().$type<ChainedKind>().notNull(),
    recordId: uuid().notNull(),
    /** SHA-256 of the previous entry's hash followed by the record's digest. */
    hash: text().notNull(),
    retainUntil: dayColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.position] }),
    unique().on(table.ownerId, table.kind, table.recordId),
    index().on(table.retainUntil),
  ],
);

/** The two ends of a driver's chain, without which entries could be cut from either unnoticed. */
export const ledgers = pgTable('ledgers', {
  ownerId: uuid().primaryKey(),
  lastPosition: integer().notNull(),
  lastHash: text().notNull(),
  /** The last entry that the retention purge has removed. */
  purgedPosition: integer().notNull().default(0),
  purgedHash: text().notNull().default(''),
});
