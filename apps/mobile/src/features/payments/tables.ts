import type { Payment } from '@vtc/core/payments/payment';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    sequence: integer()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('sequence')),
    kind: text()
      .$type<Payment['kind']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('kind')),
    reversedId: text().generatedAlwaysAs(...fieldOfRecord('reversedId')),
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
  (table) => [
    index('payments_by_day').on(table.paidOn, table.sequence, table.amount),
    index('payments_by_reversed').on(table.reversedId),
  ],
);

/** Which payments concern which invoice. Triggers fill it from `payments`. */
export const allocations = sqliteTable(
  'allocations',
  { invoiceId: text().notNull(), paymentId: text().notNull() },
  (table) => [
    index('allocations_by_invoice').on(table.invoiceId),
    index('allocations_by_payment').on(table.paymentId),
  ],
);

export const paymentCollection: Collection<'payment'> = { kind: 'payment', table: payments };
