import type { DeviceToken, Notification } from '@vtc/core/notifications/notification';
import { foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { owner } from '../../database/tables';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    ...owner,
    token: text().notNull().unique(),
    platform: text().$type<DeviceToken['platform']>().notNull(),
    registeredAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.token] })],
);

/** A notification on its way to one phone. The row goes once it has been sent. */
export const pushes = pgTable(
  'pushes',
  {
    ...owner,
    id: uuid().primaryKey().defaultRandom(),
    token: text().notNull(),
    notification: jsonb().$type<Notification>().notNull(),
    queuedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.token),
    foreignKey({
      columns: [table.ownerId, table.token],
      foreignColumns: [deviceTokens.ownerId, deviceTokens.token],
    }).onDelete('cascade'),
  ],
);
