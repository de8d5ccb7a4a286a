import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { addMinutes, Instant, minutesBetween } from '../calendar/instant';
import { LIMITS } from '../contract/limits';
import { Id } from '../identifiers/id';
import { Cents } from '../money/cents';
import { Price } from '../money/price';
import { type BookingOrder, OrderFields } from '../orders/order';
import { orNull, paragraphs } from '../text/text-fields';
import { HandoverRole } from './handover-role';

const MINUTES_TO_FIND_ANOTHER = 120;
const MINUTES_TO_ANSWER = 15;

/** `cancelled`: the sender called the ride off. `returned`: the partner accepted, then gave it up. */
const HandoverStatus = z.enum([
  'pending',
  'accepted',
  'refused',
  'withdrawn',
  'expired',
  'cancelled',
  'returned',
]);
export type HandoverStatus = z.infer<typeof HandoverStatus>;

/** All that a partner sees before accepting. Nothing in it names the client. */
export const OfferedRide = OrderFields.pick({
  kind: true,
  pickup: true,
  stops: true,
  dropoff: true,
  scheduledAt: true,
  durationMinutes: true,
  passengers: true,
  distanceMeters: true,
});
export type OfferedRide = z.infer<typeof OfferedRide>;

export function getChangedRideFields(
  before: OfferedRide,
  after: OfferedRide,
): (keyof OfferedRide)[] {
  return OfferedRide.keyof().options.filter((field) => !isEqual(before[field], after[field]));
}

export const NewHandover = z.object({
  id: Id,
  orderId: Id,
  partnerId: Id,
  /** With it, the sender keeps the client, and the partner bills the sender this much, TTC. */
  subcontractPrice: Price.nullish(),
  message: orNull(paragraphs(LIMITS.notes)).optional(),
});
export type NewHandover = z.infer<typeof NewHandover>;

/** Each of the two drivers has a record of their own, under the same id. */
export const Handover = HandoverRole.extend({
  id: Id,
  status: HandoverStatus,
  /** The other driver, on either side. */
  partnerId: Id,
  partnerName: z.string(),
  /** This driver's own order. The partner has none before accepting. */
  orderId: Id.nullable(),
  ride: OfferedRide,
  /** What the partner bills, TTC. */
  price: Cents,
  message: z.string().nullable(),
  sentAt: Instant,
  expiresAt: Instant,
  /** The driver's plans have been upset, and they have not yet said that they know. */
  needsAttention: z.boolean(),
  /** One line per term. For the partner, the sender's last edits; for the sender, how the copy differs. */
  changeSummary: z.string().nullable(),
});
export type Handover = z.infer<typeof Handover>;

/** Two hours before the ride. A last-minute offer gets a quarter of an hour, up to the ride itself. */
export function handoverExpiry(sentAt: Instant, scheduledAt: Instant): Instant {
  const spareMinutes = minutesBetween(sentAt, scheduledAt) - MINUTES_TO_ANSWER;
  return addMinutes(scheduledAt, -clamp(spareMinutes, 0, MINUTES_TO_FIND_ANOTHER));
}

/** An offer is over as soon as its time is up, even if the sweep has not come by yet. */
export function statusAt({ status, expiresAt }: Handover, now: Instant): HandoverStatus {
  return status === 'pending' && expiresAt <= now ? 'expired' : status;
}

/** Whether the partner gave `order` back by cancelling it without a fee, even if it is not yet synced. */
export function isReturnedCopy(order: BookingOrder, { side, status }: Handover): boolean {
  const isCancelledWithoutFee = order.status === 'cancelled' && order.cancellationFee === null;
  return (
    side === 'partner' && isCancelledWithoutFee && (status === 'accepted' || status === 'returned')
  );
}
