import type { Instant } from '@vtc/core/calendar/instant';
import { type TimeZone, type WallTime, wallTimeAt } from '@vtc/core/calendar/time-zone';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { Price } from '@vtc/core/money/price';
import { formatKilometers, parseDistance } from '@vtc/core/orders/distance';
import { formatDuration, parseDuration } from '@vtc/core/orders/duration';
import { lacksDropoff, MISSING_DROPOFF } from '@vtc/core/orders/new-order';
import { Distance, Duration, Extra, OrderFields } from '@vtc/core/orders/order';
import type { Destination } from '@vtc/core/orders/route-link';
import { orNull } from '@vtc/core/text/text-fields';
import { compact } from 'es-toolkit/array/compact';
import { memoize } from 'es-toolkit/function/memoize';
import type { Result } from 'neverthrow';
import { z } from 'zod';
import { amountAsTyped, pickedMoment, typedAmount, typedNumber } from '../../../forms/typed-values';
import type { DraftForm } from '../../../forms/use-draft-form';

const rules = OrderFields.shape;

/** A place field, whose address is judged by `rule`. The error goes on the field as a whole. */
export function typedPlace<Address>(
  rule: z.ZodType<Address>,
): z.ZodType<Omit<Destination, 'address'> & { address: Address }, Destination> {
  return z.custom<Destination>().transform(({ address, coordinates }, check) => {
    const checked = rule.safeParse(address);
    if (checked.success) return { address: checked.data, coordinates };
    for (const { message } of checked.error.issues) check.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

function parseQuantity(typed: string): Result<number, string> {
  return parseAmount(typed)
    .map((hundredths) => hundredths / 100)
    .mapErr(() => 'Saisissez une quantité, par exemple 1 ou 1,5.');
}

export const TypedExtra = Extra.extend({
  quantity: typedNumber(parseQuantity, Extra.shape.quantity),
  unitPrice: typedAmount(Price),
});

const TypedFields = OrderFields.omit({
  scheduledAt: true,
  pickupCoordinates: true,
  dropoffCoordinates: true,
}).extend({
  prefills: z.custom<Record<'distanceMeters' | 'fare', Prefill>>(),
  clientId: z.string().min(1, 'Choisissez un client.'),
  pickup: typedPlace(rules.pickup),
  stops: z.array(z.object({ place: typedPlace(rules.dropoff) })),
  dropoff: typedPlace(rules.dropoff),
  distanceMeters: orNull(typedNumber(parseDistance, Distance)),
  durationMinutes: orNull(typedNumber(parseDuration, Duration)),
  fare: typedAmount(Price),
  extras: z.array(TypedExtra),
});

/**
 * The last `value` that the app copied or suggested into a field, and the route that it was for.
 * It is a form value so that a draft saves it. The schema strips it on submit.
 */
interface Prefill {
  value: string;
  addresses: string[];
}

export type TypedOrder = z.input<typeof TypedFields> & { scheduledAt: WallTime };
export type OrderForm = DraftForm<TypedOrder, OrderFields>;

function buildOrderFormSchema(zone: TimeZone): z.ZodType<OrderFields, TypedOrder> {
  return TypedFields.extend({ scheduledAt: pickedMoment(zone) as z.ZodType<Instant, WallTime> })
    .refine(({ kind, dropoff }) => !lacksDropoff({ kind, dropoff: dropoff.address }), {
      path: ['dropoff'],
      error: MISSING_DROPOFF,
      // Said along with the other errors, rather than once they are mended.
      when: () => true,
    })
    .transform(({ pickup, stops, dropoff, prefills: _, ...fields }) => ({
      ...fields,
      pickup: pickup.address,
      pickupCoordinates: pickup.coordinates,
      stops: compact(stops.map(({ place }) => place.address)),
      dropoff: dropoff.address,
      dropoffCoordinates: dropoff.coordinates,
      // The form shows one measure for each kind of ride; the other may hold what was typed before.
      ...(fields.kind === 'transfer' ? { durationMinutes: null } : { distanceMeters: null }),
    }));
}

/** Memoized by `zone`: it is called on every render. */
export const getOrderFormSchema = memoize(buildOrderFormSchema);

export type StartingFields = Partial<OrderFields> & Pick<OrderFields, 'scheduledAt' | 'priceBasis'>;

export const NO_PLACE: Destination = { address: '', coordinates: null };

export function asTyped(order: StartingFields, zone: TimeZone): TypedOrder {
  const { distanceMeters, durationMinutes, passengerPhone, stops = [], extras = [] } = order;
  const addresses = [order.pickup ?? '', ...stops, order.dropoff ?? ''];
  const distance = distanceMeters ? formatKilometers(distanceMeters) : '';
  const fare = amountAsTyped(order.fare);
  return {
    prefills: { distanceMeters: { value: distance, addresses }, fare: { value: fare, addresses } },
    clientId: order.clientId ?? '',
    kind: order.kind ?? 'transfer',
    pickup: { address: order.pickup ?? '', coordinates: order.pickupCoordinates ?? null },
    stops: stops.map((address) => ({ place: { ...NO_PLACE, address } })),
    dropoff: { address: order.dropoff ?? '', coordinates: order.dropoffCoordinates ?? null },
    scheduledAt: wallTimeAt(order.scheduledAt, zone),
    passengers: order.passengers ?? 1,
    distanceMeters: distance,
    durationMinutes: durationMinutes ? formatDuration(durationMinutes) : '',
    fare,
    priceBasis: order.priceBasis,
    vatRate: order.vatRate ?? null,
    extras: extras.map((extra) => ({
      ...extra,
      quantity: String(extra.quantity).replace('.', ','),
      unitPrice: amountAsTyped(extra.unitPrice),
      vatRate: extra.vatRate ?? null,
    })),
    passengerName: order.passengerName ?? '',
    passengerPhone: passengerPhone ? formatPhone(passengerPhone) : '',
    clientReference: order.clientReference ?? '',
    travelNumber: order.travelNumber ?? '',
    notes: order.notes ?? '',
  };
}
