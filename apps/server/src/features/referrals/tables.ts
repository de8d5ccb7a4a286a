import type { StoreName } from '@vtc/core/premium/subscription';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { owner } from '../../database/tables';

export const referrers = pgTable(
  'referrers',
  {
    ...owner,
    code: text().notNull().unique(),
    /** Counted here, as a referral is erased with the account of the driver who was referred. */
    monthsEarned: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);

/** Owned by the driver who entered a code. */
export const referrals = pgTable(
  'referrals',
  {
    ...owner,
    referrerId: uuid().references(() => referrers.ownerId, { onDelete: 'set null' }),
    /** The payment for the month under way, which completes the referral if it stands at `dueAt`. */
    payment: jsonb().$type<{ store: StoreName; id: string }>(),
    dueAt: instantColumn(),
    isComplete: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId] }),
    index().on(table.referrerId),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);
