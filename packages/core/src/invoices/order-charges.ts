import type { CalendarDay } from '../calendar/calendar-day';
import { formatNumericDay } from '../calendar/format-dates';
import { dayAt } from '../calendar/time-zone';
import type { Cents } from '../money/cents';
import type { PriceBasis } from '../money/price';
import { prorate } from '../money/prorate';
import { formatDuration } from '../orders/duration';
import type { BookingOrder, Extra } from '../orders/order';
import { rideVatRate, type VatProfile } from '../vat/ride-vat-rate';
import type { InvoiceLine } from './invoice';

type PricingField = 'kind' | 'scheduledAt' | 'fare' | 'priceBasis' | 'vatRate' | 'extras';

/** An order, or anything priced like one: a quote, or a form that is still being filled in. */
export type BillableOrder = Pick<BookingOrder, PricingField> &
  Partial<Omit<BookingOrder, 'status'>>;

/** A line at its agreed price. Its net depends on the other lines at the same rate. */
export interface Charge extends Omit<InvoiceLine, 'net'> {
  price: Cents;
  priceBasis: PriceBasis;
}

function serviceWording({ kind, durationMinutes }: BillableOrder): string {
  if (kind === 'transfer') return 'Transport de personnes';
  return `Mise à disposition${durationMinutes ? ` (${formatDuration(durationMinutes)})` : ''}`;
}

/** « du 07/01/2027 : Gare de Lyon – Orly » */
export function rideWording(order: BillableOrder, servedOn: CalendarDay): string {
  const places = [order.pickup, ...(order.stops ?? []), order.dropoff].filter(Boolean);
  return `du ${formatNumericDay(servedOn)}\u00a0: ${places.join(' – ')}`;
}

export function priceExtra(
  { quantity, unitPrice, vatRate }: Extra,
  ride: Pick<BookingOrder, 'kind' | 'scheduledAt' | 'vatRate'>,
  profile: VatProfile,
): Pick<Charge, 'price' | 'vatRate'> {
  return {
    vatRate: rideVatRate({ ...ride, vatRate: vatRate ?? ride.vatRate }, profile),
    price: prorate(unitPrice, { part: Math.round(quantity * 100), whole: 100 }),
  };
}

/** The ride and its extras or, once it is cancelled, its fee alone. */
export function orderCharges(order: BillableOrder, profile: VatProfile): Charge[] {
  const servedOn = dayAt(order.scheduledAt, profile.timeZone);
  const ride: Charge = {
    kind: order.kind,
    orderId: order.id ?? null,
    servedOn,
    label: `${serviceWording(order)} ${rideWording(order, servedOn)}`,
    passengerName: order.passengerName ?? null,
    clientReference: order.clientReference ?? null,
    orderNumber: order.number ?? null,
    quantity: 1,
    vatRate: rideVatRate(order, profile),
    price: order.fare,
    priceBasis: order.priceBasis,
  };
  if (order.cancellationFee) {
    const label = `Frais d’annulation de la course ${rideWording(order, servedOn)}`;
    return [{ ...ride, kind: 'cancellationFee', label, price: order.cancellationFee }];
  }

  const extras = order.extras.map(
    (extra): Charge => ({
      ...ride,
      ...priceExtra(extra, order, profile),
      kind: 'extra',
      label: extra.label,
      passengerName: null,
      clientReference: null,
      quantity: extra.quantity,
    }),
  );
  return [ride, ...extras];
}
