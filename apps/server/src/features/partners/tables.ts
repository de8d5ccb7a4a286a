import type { Partnership } from '@vtc/core/partners/partnership';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { drivers } from '../../database/tables';

/** One row for both drivers, written with both locked. */
export const partnerships = pgTable(
  'partnerships',
  {
    id: uuid().primaryKey(),
    inviterId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    inviteeId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    status: text().$type<Partnership['status']>().notNull(),
  },
  ({ inviterId, inviteeId, status }) => [
    index().on(inviterId),
    index().on(inviteeId),
    uniqueIndex('partnerships_one_for_each_pair')
      .on(sql`least(${inviterId}, ${inviteeId})`, sql`greatest(${inviterId}, ${inviteeId})`)
      .where(sql`${status} <> 'removed'`),
  ],
);
