import { Invoice } from '@vtc/core/invoices/invoice';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, dayColumn, instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';

/** Issued documents outlive their driver, client and orders, so no foreign key leads to those. */
export const issuedDocument = {
  ownerId: uuid().notNull(),
  id: uuid().notNull(),
  number: text().notNull(),
  year: integer().notNull(),
  sequence: integer().notNull(),
  issuedAt: instantColumn().notNull(),
  issuedOn: dayColumn().notNull(),
  retainUntil: dayColumn().notNull(),
  clientId: uuid().notNull(),
  clientName: text().notNull(),
  vatOnDebits: boolean().notNull(),
  lines: jsonb().$type<Invoice['lines']>().notNull(),
  vatBreakdown: jsonb().$type<Invoice['vatBreakdown']>().notNull(),
  net: centsColumn().notNull(),
  vat: centsColumn().notNull(),
  gross: centsColumn().notNull(),
};

export const invoices = pgTable(
  'invoices',
  {
    ...issuedDocument,
    kind: text().$type<Invoice['kind']>().notNull(),
    orderIds: uuid().array().notNull(),
    dueOn: dayColumn().notNull(),
    credited: centsColumn().notNull(),
    paid: centsColumn().notNull(),
    balance: centsColumn().notNull(),
    status: text().$type<Invoice['status']>().notNull(),
    overdue: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    unique().on(table.ownerId, table.number),
    unique().on(table.ownerId, table.year, table.sequence),
    index().on(table.ownerId, table.issuedOn),
    index().on(table.ownerId, table.clientId),
    index('invoices_falling_due_index')
      .on(table.dueOn, table.ownerId)
      .where(sql`balance > 0 and not overdue`),
    index('invoices_overdue_index').on(table.ownerId, table.clientId).where(sql`overdue`),
    check('invoices_totals', sql`net + vat = gross`),
    check('invoices_balance', sql`balance = gross - credited - paid`),
    check('invoices_limits', sql`credited between 0 and gross and paid <= gross`),
  ],
);

export const invoiceRecords = ownedRecords(Invoice, invoices);

/** Each invoice of each order, deposits included. Only triggers on `invoices` write here. */
export const invoicedOrders = pgTable(
  'invoiced_orders',
  {
    ownerId: uuid().notNull(),
    orderId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    /** False for a deposit invoice, and once the invoice is credited in full. */
    holdsOrder: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.orderId, table.invoiceId] }),
    foreignKey({
      columns: [table.ownerId, table.invoiceId],
      foreignColumns: [invoices.ownerId, invoices.id],
    }).onDelete('cascade'),
    index().on(table.invoiceId),
    uniqueIndex('one_live_invoice_per_order')
      .on(table.ownerId, table.orderId)
      .where(sql`holds_order`),
  ],
);

/** Invoices that have become overdue, until their driver has been told. */
export const overdueNotices = pgTable(
  'overdue_notices',
  { ...owner, invoiceId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.invoiceId] })],
);
