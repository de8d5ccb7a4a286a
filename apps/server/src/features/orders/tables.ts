import { BookingOrder } from '@vtc/core/orders/order';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, instantColumn } from '../../database/columns';
import { ownedRecords } from '../../database/owned-records';
import { owner } from '../../database/tables';
import { clients } from '../clients/tables';

export const orders = pgTable(
  'orders',
  {
    ...owner,
    id: uuid().notNull(),
    number: text(),
    status: text().$type<BookingOrder['status']>().notNull(),
    clientId: uuid().notNull(),
    kind: text().$type<BookingOrder['kind']>().notNull(),
    pickup: text().notNull(),
    pickupCoordinates: jsonb().$type<BookingOrder['pickupCoordinates']>(),
    stops: jsonb().$type<BookingOrder['stops']>().notNull(),
    dropoff: text(),
    dropoffCoordinates: jsonb().$type<BookingOrder['dropoffCoordinates']>(),
    scheduledAt: instantColumn().notNull(),
    previousTimes: jsonb().$type<BookingOrder['previousTimes']>().notNull(),
    bookedAt: instantColumn().notNull(),
    receivedAt: instantColumn().notNull(),
    durationMinutes: integer(),
    passengers: integer().notNull(),
    distanceMeters: integer(),
    fare: centsColumn().notNull(),
    priceBasis: text().$type<BookingOrder['priceBasis']>().notNull(),
    vatRate: integer().$type<BookingOrder['vatRate']>(),
    extras: jsonb().$type<BookingOrder['extras']>().notNull(),
    cancellationFee: centsColumn(),
    passengerName: text(),
    passengerPhone: text(),
    clientReference: text(),
    travelNumber: text(),
    notes: text(),
    handover: jsonb().$type<BookingOrder['handover']>(),
    invoiceId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }),
    unique().on(table.ownerId, table.number),
    index().on(table.ownerId, table.clientId),
    index().on(table.ownerId, table.scheduledAt),
  ],
);

export const orderRecords = ownedRecords(BookingOrder, orders);
