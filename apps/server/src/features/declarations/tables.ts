import { OutsideTakings } from '@vtc/core/declarations/outside-takings';
import { TaxSettings } from '@vtc/core/declarations/tax-settings';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, dayColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';

export const taxSettings = pgTable(
  'tax_settings',
  {
    ...owner,
    id: uuid().notNull(),
    declaresBy: text().$type<TaxSettings['declaresBy']>().notNull(),
    startedOn: dayColumn(),
    hasAcre: boolean().notNull(),
    paysFlatIncomeTax: boolean().notNull(),
    paysChamberLevy: boolean().notNull(),
    ownRate: integer(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

export const taxSettingsRecords = ownedRecords(TaxSettings, taxSettings);

export const outsideTakings = pgTable(
  'outside_takings',
  {
    ...owner,
    id: uuid().notNull(),
    source: text().notNull(),
    collectedOn: dayColumn().notNull(),
    gross: centsColumn().notNull(),
    vatRate: integer().$type<OutsideTakings['vatRate']>().notNull(),
    method: text().$type<OutsideTakings['method']>().notNull(),
    reference: text(),
    alreadyDeclared: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.collectedOn),
  ],
);

export const takingsRecords = ownedRecords(OutsideTakings, outsideTakings);
