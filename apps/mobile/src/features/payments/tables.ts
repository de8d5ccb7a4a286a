import type { Payment } from '@vtc/core/payments/payment';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    paidOn: text()
      .$type<Payment['paidOn']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('paidOn')),
    amount: integer()
      .$type<Payment['amount']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('amount')),
    record: text({ mode: 'json' }).$type<Payment>().notNull(),
  },
  (table) => [index('payments_by_day').on(table.paidOn, table.amount)],
);

export const paymentCollection: Collection<'payment'> = { kind: 'payment', table: payments };
