import { Payment } from '@vtc/core/payments/payment';
import {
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

/** Part of the legal archive: append-only, and kept with the invoices when an account is erased. */
export const payments = pgTable(
  'payments',
  {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    sequence: integer().notNull(),
    kind: text().$type<Payment['kind']>().notNull(),
    reversedId: uuid(),
    recordedAt: instantColumn().notNull(),
    paidOn: dayColumn().notNull(),
    method: text().$type<Payment['method']>().notNull(),
    amount: centsColumn().notNull(),
    allocations: jsonb().$type<Payment['allocations']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    unique().on(table.ownerId, table.sequence),
    unique().on(table.ownerId, table.reversedId),
    index().on(table.ownerId, table.paidOn),
    index('payments_allocations_index').using('gin', table.allocations.op('jsonb_path_ops')),
  ],
);

export const paymentRecords = ownedRecords(Payment, payments);
