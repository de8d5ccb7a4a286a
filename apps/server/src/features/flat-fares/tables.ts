import { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import { foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';
import { clients } from '../clients/tables';

export const flatFares = pgTable(
  'flat_fares',
  {
    ...owner,
    id: uuid().notNull(),
    clientId: uuid(),
    pickup: text().notNull(),
    pickupCoordinates: jsonb().$type<FlatFare['pickupCoordinates']>(),
    dropoff: text().notNull(),
    dropoffCoordinates: jsonb().$type<FlatFare['dropoffCoordinates']>(),
    fare: centsColumn().notNull(),
    priceBasis: text().$type<FlatFare['priceBasis']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.clientId),
    foreignKey({
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
  ],
);

export const flatFareRecords = ownedRecords(FlatFare, flatFares);
