import type { BookingOrder } from '@vtc/core/orders/order';
import { shortReference } from '@vtc/core/orders/order-reference';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const orders = sqliteTable(
  'orders',
  {
    id: text().primaryKey(),
    clientId: text()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('clientId')),
    status: text()
      .$type<BookingOrder['status']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('status')),
    scheduledAt: text()
      .$type<BookingOrder['scheduledAt']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('scheduledAt')),
    cancellationFee: integer().generatedAlwaysAs(...fieldOfRecord('cancellationFee')),
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<BookingOrder>().notNull(),
  },
  (table) => [
    // A search reads this index alone, which is far smaller than the records.
    index('orders_by_time').on(table.scheduledAt, table.clientId, table.search),
    index('orders_by_status').on(table.status, table.scheduledAt),
    index('orders_by_client').on(table.clientId, table.scheduledAt, table.status),
    index('orders_with_fee')
      .on(table.status, table.cancellationFee)
      .where(sql`cancellation_fee > 0`),
  ],
);

export const orderCollection: Collection<'order'> = {
  kind: 'order',
  table: orders,
  searchTexts: (order) => [
    order.number,
    shortReference(order),
    order.pickup,
    ...order.stops,
    order.dropoff,
    order.passengerName,
    order.clientReference,
    order.travelNumber,
  ],
};
