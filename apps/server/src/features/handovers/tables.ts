import { Handover } from '@vtc/core/handovers/handover';
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { drivers, owner } from '../../database/tables';
import { orders } from '../orders/tables';

export const isLive = sql`status in ('pending', 'accepted')`;
export const awaitsAnswer = sql`status = 'pending' and side = 'sender'`;

export const handovers = pgTable(
  'handovers',
  {
    ...owner,
    id: uuid().notNull(),
    side: text().$type<Handover['side']>().notNull(),
    subcontracted: boolean().notNull(),
    status: text().$type<Handover['status']>().notNull(),
    partnerId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    partnerName: text().notNull(),
    orderId: uuid(),
    ride: jsonb().$type<Handover['ride']>().notNull(),
    price: centsColumn().notNull(),
    message: text(),
    sentAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    needsAttention: boolean().notNull(),
    changeSummary: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      columns: [table.ownerId, table.orderId],
      foreignColumns: [orders.ownerId, orders.id],
    }).onDelete('cascade'),
    index().on(table.ownerId, table.orderId),
    uniqueIndex('handovers_one_live_for_each_order').on(table.ownerId, table.orderId).where(isLive),
    index().on(table.partnerId),
    index().on(table.expiresAt).where(awaitsAnswer),
  ],
);

export const handoverRecords = ownedRecords(Handover, handovers);
