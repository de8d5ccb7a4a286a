import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { Instant } from '../calendar/instant';
import { LIMITS } from '../contract/limits';
import { HandoverRole } from '../handovers/handover-role';
import { Id } from '../identifiers/id';
import { Phone } from '../identifiers/phone';
import { cents } from '../money/cents';
import { formatMoney } from '../money/format-money';
import { Price, PriceBasis } from '../money/price';
import { line, orNull, paragraphs } from '../text/text-fields';
import { VatRate } from '../vat/vat-rate';
import { formatDistance } from './distance';

export const OrderStatus = z.enum([
  'draft',
  'confirmed',
  'handed_pending',
  'handed_accepted',
  'handed_refused',
  'done',
  'invoiced',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof OrderStatus>;

/** Kept only when it is exact: a suggestion that the driver picked, never a town's centre. */
export const Coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof Coordinates>;

/** Priced on the order's basis, and at the ride's rate unless it has its own. */
export const Extra = z.object({
  /** Set by the driver's app, so `addExtra` is idempotent. An extra copied by a handover has none. */
  id: Id.optional(),
  label: line(LIMITS.name, 'Nommez ce supplément.'),
  quantity: z
    .number()
    .positive('La quantité doit être supérieure à zéro.')
    .max(10_000, 'Cette quantité est trop grande.')
    .multipleOf(0.01),
  unitPrice: Price,
  vatRate: VatRate.nullish(),
});
export type Extra = z.infer<typeof Extra>;

/** Their sum is bounded too, so that no total of rides outgrows exact whole numbers. */
const Extras = z
  .array(Extra)
  .max(LIMITS.extrasPerOrder)
  .refine(
    (extras) => sumBy(extras, ({ quantity, unitPrice }) => quantity * unitPrice) <= LIMITS.amount,
    `Les suppléments ne peuvent pas dépasser ${formatMoney(cents(LIMITS.amount))} au total.`,
  );

export const Duration = z
  .int()
  .positive()
  .max(
    LIMITS.durationMinutes,
    `Une course dure ${LIMITS.durationMinutes / 60 / 24} jours au plus.`,
  );

export const Distance = z
  .int()
  .nonnegative()
  .max(LIMITS.distanceMeters, `Une course fait ${formatDistance(LIMITS.distanceMeters)} au plus.`);

export const OrderFields = z.object({
  clientId: Id,
  kind: z.enum(['transfer', 'hourlyHire']),
  pickup: line(LIMITS.address, 'Indiquez le lieu de prise en charge.'),
  pickupCoordinates: orNull(Coordinates),
  stops: z.array(line(LIMITS.address)).max(LIMITS.stopsPerOrder),
  dropoff: orNull(line(LIMITS.address)),
  dropoffCoordinates: orNull(Coordinates),
  scheduledAt: Instant,
  durationMinutes: orNull(Duration),
  passengers: z
    .int('Indiquez le nombre de passagers.')
    .min(1, 'Il faut au moins un passager.')
    .max(LIMITS.passengers, `${LIMITS.passengers} passagers au plus.`),
  distanceMeters: orNull(Distance),
  fare: Price,
  priceBasis: PriceBasis,
  vatRate: orNull(VatRate),
  extras: Extras,
  passengerName: orNull(line(LIMITS.name)),
  passengerPhone: orNull(Phone),
  clientReference: orNull(line(LIMITS.reference)),
  /** Of the passenger's flight or train. */
  travelNumber: orNull(line(LIMITS.reference)),
  notes: orNull(paragraphs(LIMITS.notes)),
});
export type OrderFields = z.infer<typeof OrderFields>;

export const BookingOrder = OrderFields.extend({
  id: Id,
  /** `BC-2027-0001`. Null for a draft, and until the order has reached the server. */
  number: z.string().nullable(),
  status: OrderStatus,
  bookedAt: Instant,
  receivedAt: Instant.nullable(),
  /** The pickup times that `scheduledAt` has replaced, oldest first. */
  previousTimes: z.array(Instant),
  cancellationFee: Price.nullable(),
  /** Set while the ride is offered to a partner or in their hands, and on the partner's copy. */
  handover: HandoverRole.nullable(),
  /** The one live invoice that bills this order, deposits aside. */
  invoiceId: Id.nullable(),
});
export type BookingOrder = z.infer<typeof BookingOrder>;
