import { addMinutes } from '@vtc/core/calendar/instant';
import { expectedEnd, TO_DRIVE } from '@vtc/core/orders/agenda';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isCancelled } from '@vtc/core/orders/order-life';
import { countOf } from '@vtc/core/text/count-of';
import { eq, gte, inArray } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { ICalEventData } from 'ical-generator';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { changes } from '../../database/tables';
import { clients } from '../clients/tables';
import { orders } from '../orders/tables';

const MINUTES_OF_HISTORY = 31 * 24 * 60;
const MOST_EVENTS = 2_000;

interface Ride {
  order: BookingOrder;
  clientName: string;
  revision: number;
}

/** A closed ride may have been a partner's to drive, or have billed only its cancellation. */
function isDriversOwn({ order }: Ride): boolean {
  if (TO_DRIVE.includes(order.status)) return true;
  return order.handover?.side !== 'sender' && !isCancelled(order);
}

/** Calendars get shared, so an event holds no price, phone number or note. */
function eventOf({ order, clientName, revision }: Ride): ICalEventData {
  const purpose = order.kind === 'hourlyHire' ? 'Mise à disposition' : order.dropoff;
  return {
    id: order.id,
    sequence: revision,
    start: order.scheduledAt,
    end: expectedEnd(order),
    summary: `${order.passengerName ?? clientName} – ${purpose}`,
    location: order.pickup,
    description: compact([
      `Bon de commande ${order.number}`,
      `Client\u00a0: ${clientName}`,
      ...order.stops.map((stop) => `Étape\u00a0: ${stop}`),
      order.dropoff && `Destination\u00a0: ${order.dropoff}`,
      order.travelNumber && `Vol ou train\u00a0: ${order.travelNumber}`,
      countOf(order.passengers, 'passager'),
    ]).join('\n'),
  };
}

export async function rideEvents(read: DriverRead): Promise<ICalEventData[]> {
  const isRecent = gte(orders.scheduledAt, addMinutes(read.now, -MINUTES_OF_HISTORY));
  const stands = inArray(orders.status, [...TO_DRIVE, 'done', 'invoiced']);
  const rides = await read.db
    .select({ order: orders, clientName: clients.name, revision: changes.revision })
    .from(orders)
    .innerJoin(clients, owned(read, clients, eq(clients.id, orders.clientId)))
    .innerJoin(changes, owned(read, changes, eq(changes.kind, 'order'), eq(changes.id, orders.id)))
    .where(owned(read, orders, isRecent, stands))
    .orderBy(orders.scheduledAt)
    .limit(MOST_EVENTS);
  return rides.filter(isDriversOwn).map((ride) => ({ ...eventOf(ride), stamp: read.now }));
}
