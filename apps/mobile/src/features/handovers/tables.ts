import type { Handover } from '@vtc/core/handovers/handover';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const handovers = sqliteTable(
  'handovers',
  {
    id: text().primaryKey(),
    orderId: text().generatedAlwaysAs(...fieldOfRecord('orderId')),
    side: text()
      .$type<Handover['side']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('side')),
    status: text()
      .$type<Handover['status']>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('status')),
    scheduledAt: text()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('ride.scheduledAt')),
    record: text({ mode: 'json' }).$type<Handover>().notNull(),
  },
  (table) => [
    index('handovers_by_order').on(table.orderId),
    index('handovers_by_time').on(table.scheduledAt),
    index('handovers_by_side').on(table.side, table.scheduledAt),
  ],
);

export const handoverCollection: Collection<'handover'> = { kind: 'handover', table: handovers };
