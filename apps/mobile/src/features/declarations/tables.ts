import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { OutsideTakings } from '@vtc/core/declarations/outside-takings';
import type { TaxSettings } from '@vtc/core/declarations/tax-settings';
import type { Cents } from '@vtc/core/money/cents';
import type { VatRate } from '@vtc/core/vat/vat-rate';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type Collection, fieldOfRecord } from '../../sync/collection';

export const taxSettings = sqliteTable('tax_settings', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<TaxSettings>().notNull(),
});

export const outsideTakings = sqliteTable(
  'outside_takings',
  {
    id: text().primaryKey(),
    collectedOn: text()
      .$type<CalendarDay>()
      .notNull()
      .generatedAlwaysAs(...fieldOfRecord('collectedOn')),
    record: text({ mode: 'json' }).$type<OutsideTakings>().notNull(),
  },
  (table) => [index('outside_takings_by_day').on(table.collectedOn)],
);

/** Triggers keep these totals, so a year costs the same to read however many rides it holds. */
export const dayTotals = sqliteTable(
  'day_totals',
  {
    basis: text({ enum: ['paid', 'taxable'] }).notNull(),
    day: text().$type<CalendarDay>().notNull(),
    vatRate: integer().$type<VatRate>().notNull(),
    net: integer().$type<Cents>().notNull(),
    vat: integer().$type<Cents>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.basis, table.day, table.vatRate] })],
);

export const taxSettingsCollection: Collection<'taxSettings'> = {
  kind: 'taxSettings',
  table: taxSettings,
};

export const takingsCollection: Collection<'outsideTakings'> = {
  kind: 'outsideTakings',
  table: outsideTakings,
};
