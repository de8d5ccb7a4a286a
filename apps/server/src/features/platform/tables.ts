import type { VatReturns } from '@vtc/core/platform/connection';
import type { ReportedEntry } from '@vtc/core/platform/reported-entry';
import { Transmission } from '@vtc/core/platform/transmission';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, dayColumn, instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';

export const platformConnections = pgTable(
  'platform_connections',
  {
    ...owner,
    connectedAt: instantColumn().notNull(),
    vatReturns: text().$type<VatReturns>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);

/** What connected drivers have issued or collected since the last sweep. A trigger fills it. */
export const platformArrivals = pgTable(
  'platform_arrivals',
  {
    ...owner,
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<'invoice' | 'creditNote' | 'payment'>().notNull(),
    recordId: uuid().notNull(),
    vatReturns: text().$type<VatReturns>().notNull(),
    /** Recorded before the driver connected: it may be e-reported, but is never e-invoiced. */
    isBackfill: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.position] })],
);
export type Arrival = typeof platformArrivals.$inferSelect;

export const transmissions = pgTable(
  'transmissions',
  {
    ...owner,
    id: uuid().notNull().defaultRandom(),
    kind: text().$type<Transmission['kind']>().notNull(),
    invoiceId: uuid(),
    documentNumber: text(),
    from: dayColumn().notNull(),
    to: dayColumn().notNull(),
    gross: centsColumn().notNull(),
    isCorrection: boolean().notNull().default(false),
    status: text().$type<Transmission['status']>().notNull().default('waiting'),
    reason: text(),
    depositedAt: instantColumn(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The name of its flows at the platform. For a document, its number. */
    name: text().notNull(),
    /** Each version is one flow. Only a rejection or a correction calls for another. */
    version: integer().notNull().default(1),
    /** Null until the platform is known to hold this version. */
    flowId: text(),
    /** When the server next works on it. Null while there is nothing to do. */
    dueAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('transmissions_due_index').on(table.dueAt).where(sql`due_at is not null`),
    index('transmissions_queue_index')
      .on(table.ownerId, table.position)
      .where(sql`due_at is not null`),
    unique().on(table.ownerId, table.name),
    index().on(table.ownerId, table.invoiceId),
    index().on(table.ownerId, table.kind, table.to),
  ],
);
export type TransmissionRow = typeof transmissions.$inferSelect;

export const transmissionRecords = ownedRecords(Transmission, transmissions);

/** The amounts in a report or in a payment's status. */
export const reportedEntries = pgTable(
  'reported_entries',
  {
    ...owner,
    transmissionId: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The first version of the transmission to include it. */
    version: integer().notNull(),
    entry: jsonb().$type<ReportedEntry>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.transmissionId, table.position] }),
    foreignKey({
      name: 'reported_entries_transmission_fk',
      columns: [table.ownerId, table.transmissionId],
      foreignColumns: [transmissions.ownerId, transmissions.id],
    }).onDelete('cascade'),
  ],
);

/** Drivers with a recent invoice at the platform, which a buyer may still answer. */
export const lifecycleWatches = pgTable(
  'lifecycle_watches',
  {
    ...owner,
    /** By the platform's clock. */
    readUpTo: instantColumn().notNull(),
    until: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] }), index().on(table.until)],
);
