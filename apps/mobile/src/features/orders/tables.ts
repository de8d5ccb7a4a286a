import type { BookingOrder } from '@vtc/core/orders/order';
import { shortReference } from '@vtc/core/orders/order-reference';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
    search: text().notNull(),
    record: text({ mode: 'json' }).$type<BookingOrder>().notNull(),
  },
  (table) => [
    index('orders_by_time').on(table.scheduledAt),
    index('orders_by_status').on(table.status, table.scheduledAt),
    index('orders_by_client').on(table.clientId, table.scheduledAt),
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
