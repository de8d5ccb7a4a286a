import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Cents } from '@vtc/core/money/cents';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Triggers keep these totals, so the dashboard costs the same after ten years as after one month.

export const clientTotals = sqliteTable(
  'client_totals',
  {
    clientId: text().primaryKey(),
    /** As invoiced, for a client whose record is gone. */
    clientName: text().notNull(),
    /** TTC, net of credits. */
    invoiced: integer().$type<Cents>().notNull(),
  },
  (table) => [index('client_totals_by_amount').on(table.invoiced)],
);

export const monthTotals = sqliteTable('month_totals', {
  /** Its first day. */
  month: text().$type<CalendarDay>().primaryKey(),
  collected: integer().$type<Cents>().notNull(),
});
