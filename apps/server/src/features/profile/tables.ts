import { Profile } from '@vtc/core/profile/profile';
import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';

export const profiles = pgTable(
  'profiles',
  {
    ...owner,
    id: uuid().notNull(),
    email: text().notNull(),
    timeZone: text().$type<Profile['timeZone']>().notNull(),
    legalName: text().notNull(),
    tradeName: text(),
    legalForm: text().$type<Profile['legalForm']>().notNull(),
    siret: text().notNull(),
    shareCapital: centsColumn(),
    rcsCity: text(),
    address: jsonb().$type<Profile['address']>().notNull(),
    phone: text().notNull(),
    vtcRegistration: text(),
    vatNumber: text(),
    vatRate: integer().$type<Profile['vatRate']>().notNull(),
    vatRegimes: jsonb().$type<Profile['vatRegimes']>().notNull(),
    vatOnDebits: boolean().notNull(),
    priceBasis: text().$type<Profile['priceBasis']>().notNull(),
    perKmRate: centsColumn().notNull(),
    minFare: centsColumn().notNull(),
    hourlyRate: centsColumn(),
    waitingRate: centsColumn(),
    iban: text().notNull(),
    carriageTerms: text().notNull(),
    insurance: jsonb().$type<Profile['insurance']>(),
    mediator: jsonb().$type<Profile['mediator']>(),
    vehicle: jsonb().$type<Profile['vehicle']>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

export const profileRecords = ownedRecords(Profile, profiles);
