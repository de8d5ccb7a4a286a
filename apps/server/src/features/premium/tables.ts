import type { StoreName, SubscriptionStatus } from '@vtc/core/premium/subscription';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns';
import { owner } from '../../database/tables';

/** Each subscription as its store last described it. The key leaves it a single owner. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    ...owner,
    store: text().$type<StoreName>().notNull(),
    reference: text().notNull(),
    status: text().$type<SubscriptionStatus>().notNull(),
    accessUntil: instantColumn(),
    /** Stands in for `accessUntil` while the store cannot say whether a renewal went through. */
    presumedUntil: instantColumn(),
    isTest: boolean().notNull(),
    isReplaced: boolean().notNull().default(false),
    askedAt: instantColumn().notNull(),
    askAgainAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.reference] }),
    index().on(table.ownerId),
    index().on(table.askAgainAt).where(isNotNull(table.askAgainAt)),
  ],
);

export type StoredSubscription = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<StoredSubscription, 'store' | 'reference'>;

export const hasKey = ({ store, reference }: SubscriptionKey): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.reference, reference));
