import { formatInstant } from '../calendar/format-dates';
import type { TimeZone } from '../calendar/time-zone';
import { billOrders } from '../invoices/bill-orders';
import { formatMoney } from '../money/format-money';
import { formatDuration } from '../orders/duration';
import type { BookingOrder } from '../orders/order';
import type { VatProfile } from '../vat/ride-vat-rate';
import type { Handover } from './handover';
import { isPartnerExtra } from './partner-terms';

export type Terms = Pick<Handover, 'ride' | 'price'>;

export function getTerms(order: BookingOrder, profile: VatProfile): Terms {
  return { ride: order, price: billOrders([order], profile).gross };
}

function formatTerms({ ride, price }: Terms, zone: TimeZone): Record<string, string> {
  return {
    Prestation: ride.kind === 'transfer' ? 'transfert' : 'mise à disposition',
    Horaire: formatInstant(ride.scheduledAt, zone),
    'Prise en charge': ride.pickup,
    Étapes: ride.stops.join(' – ') || 'aucune',
    Destination: ride.dropoff ?? 'aucune',
    Durée: ride.durationMinutes ? formatDuration(ride.durationMinutes) : 'aucune',
    Passagers: String(ride.passengers),
    'Prix TTC': formatMoney(price),
  };
}

/** One French line for each term that differs between `before` and `after`. */
export function describeChanges(
  before: Terms,
  after: Terms,
  zone: TimeZone,
  beforeLabel = 'avant',
): string[] {
  const previousValues = formatTerms(before, zone);
  return Object.entries(formatTerms(after, zone))
    .filter(([label, value]) => value !== previousValues[label])
    .map(
      ([label, value]) =>
        `${label}\u00a0: ${value} (${beforeLabel}\u00a0: ${previousValues[label]})`,
    );
}

/** For the sender: how the partner's `copy` differs from the `offer`. */
export function describeCopyDifferences(
  offer: Terms,
  copy: { order: BookingOrder; profile: VatProfile },
  zone: TimeZone,
): string {
  const copyTerms = getTerms(copy.order, copy.profile);
  const extraLines = copy.order.extras
    .filter(isPartnerExtra)
    .map(({ label }) => `Supplément ajouté\u00a0: ${label}`);
  return [...describeChanges(offer, copyTerms, zone, 'votre proposition'), ...extraLines].join(
    '\n',
  );
}
