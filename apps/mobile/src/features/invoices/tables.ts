import type { Invoice } from '@vtc/core/invoices/invoice';
import { formatDecimal } from '@vtc/core/money/format-money';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';
import { documentColumns } from './document-columns';

export const invoices = sqliteTable(
  'invoices',
  {
    ...documentColumns,
    /** The only one, for a deposit invoice. */
    firstOrderId: text().generatedAlwaysAs(...fieldOfRecord('orderIds[0]')),
    issuedOn: text()
      .$type<Invoice['issuedOn']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('issuedOn')),
    status: text()
      .$type<Invoice['status']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('status')),
    overdue: integer({ mode: 'boolean' })
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('overdue')),
    gross: integer()
      .$type<Invoice['gross']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('gross')),
    credited: integer()
      .$type<Invoice['credited']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('credited')),
    balance: integer()
      .$type<Invoice['balance']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('balance')),
    record: text({ mode: 'json' }).$type<Invoice>().notNull(),
  },
  (table) => [
    // A search reads this index alone, which is far smaller than the records.
    index('invoices_by_number').on(table.year, table.sequence, table.search),
    index('invoices_by_client').on(table.clientId, table.year, table.sequence),
    index('invoices_by_client_balance').on(table.clientId, table.balance),
    index('invoices_by_debtor').on(table.clientId, table.balance).where(sql`balance > 0`),
    index('invoices_by_order').on(table.firstOrderId),
    index('invoices_by_day').on(table.issuedOn),
    index('invoices_overdue').on(table.overdue, table.year, table.sequence, table.balance),
    index('invoices_to_be_paid')
      .on(table.year, table.sequence, table.balance)
      .where(sql`balance > 0`),
    index('invoices_credited').on(table.year, table.sequence).where(sql`credited > 0`),
  ],
);

export const invoiceCollection: Collection<'invoice'> = {
  kind: 'invoice',
  table: invoices,
  searchTexts: (invoice) => [
    invoice.number,
    invoice.clientName,
    formatDecimal(invoice.gross),
    ...invoice.lines.flatMap((line) => [line.passengerName, line.clientReference]),
  ],
};
