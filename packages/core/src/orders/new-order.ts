import { z } from 'zod';
import { Instant } from '../calendar/instant';
import { Id } from '../identifiers/id';
import type { Profile } from '../profile/profile';
import { type BookingOrder, OrderFields } from './order';
import { statusOnceBooked } from './order-life';

export const MISSING_DROPOFF = 'Indiquez la destination.';

export function lacksDropoff({ kind, dropoff }: Partial<OrderFields>): boolean {
  return kind !== 'hourlyHire' && !dropoff;
}

export const NewOrder = OrderFields.partial()
  .required({ clientId: true, pickup: true, scheduledAt: true, passengers: true, fare: true })
  .extend({ id: Id, bookedAt: Instant, draft: z.boolean().optional() })
  .refine((order) => !lacksDropoff(order), { path: ['dropoff'], error: MISSING_DROPOFF });
export type NewOrder = z.infer<typeof NewOrder>;

/** Reads no clock, so the server makes the same order as the phone did, however late it hears of it. */
export function newOrder(
  { draft, ...input }: NewOrder,
  { priceBasis }: Pick<Profile, 'priceBasis'>,
): BookingOrder {
  return {
    kind: 'transfer',
    pickupCoordinates: null,
    stops: [],
    dropoff: null,
    dropoffCoordinates: null,
    durationMinutes: null,
    distanceMeters: null,
    priceBasis,
    vatRate: null,
    extras: [],
    passengerName: null,
    passengerPhone: null,
    clientReference: null,
    travelNumber: null,
    notes: null,
    ...input,
    number: null,
    status: draft ? 'draft' : statusOnceBooked(input),
    receivedAt: null,
    previousTimes: [],
    cancellationFee: null,
    handover: null,
    invoiceId: null,
  };
}
