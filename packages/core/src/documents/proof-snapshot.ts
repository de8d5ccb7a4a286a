import { compact } from 'es-toolkit/array/compact';
import type { Instant } from '../calendar/instant';
import { dayAt } from '../calendar/time-zone';
import type { Client, Language } from '../clients/client';
import { billOrders } from '../invoices/bill-orders';
import { vatExemptionOn } from '../law/vat-mentions';
import type { Wording } from '../law/wording';
import { formatMoney } from '../money/format-money';
import type { BookingProof, ProofItem } from '../orders/booking-proof';
import { formatDuration } from '../orders/duration';
import type { BookingOrder } from '../orders/order';
import type { Profile } from '../profile/profile';
import { chargesVat } from './legal-mentions';
import { type Seller, sellerOf } from './parties';

export type ProofEntry = Omit<ProofItem, 'key'>;

/** All that a booking proof's PDF says: the legal items, then what the client expects to read. */
export interface ProofSnapshot extends Pick<BookingProof, 'reference' | 'items'> {
  seller: Seller;
  language: Language;
  bookedAt: Instant;
  ride: ProofEntry[];
}

interface ProofFacts {
  order: BookingOrder;
  client: Client;
  profile: Profile;
}

function entry(label: Wording, value: string | null, ...details: string[]): ProofEntry | null {
  return value ? { label, value, details } : null;
}

function fareEntry({ order, profile }: ProofFacts): ProofEntry | null {
  // A subcontractor's fare is a price between two drivers, which the passenger is not shown.
  if (order.handover?.side === 'partner' && order.handover.subcontracted) return null;
  const label = { fr: 'Prix convenu', en: 'Agreed fare' };
  const bill = billOrders([order], profile);
  const extras =
    order.extras.length > 0
      ? [`Inclus : ${order.extras.map((extra) => extra.label).join(', ')}`]
      : [];
  if (chargesVat(bill)) {
    const split = `${formatMoney(bill.net)} HT et ${formatMoney(bill.vat)} de TVA`;
    return entry(label, `${formatMoney(bill.gross)} TTC`, split, ...extras);
  }
  const exemption = vatExemptionOn(
    dayAt(order.bookedAt, profile.timeZone),
    profile.address.postcode,
  );
  return entry(label, formatMoney(bill.gross), exemption.fr, ...extras);
}

export function proofSnapshot(
  { reference, items }: BookingProof,
  facts: ProofFacts,
): ProofSnapshot {
  const { order, client, profile } = facts;
  const duration = order.kind === 'hourlyHire' && order.durationMinutes;
  const ride = compact([
    entry({ fr: 'Arrêts', en: 'Stops' }, order.stops.join('\n')),
    entry({ fr: 'Destination', en: 'Drop-off' }, order.dropoff),
    entry(
      { fr: 'Mise à disposition', en: 'Hourly hire' },
      duration ? formatDuration(duration) : null,
    ),
    entry({ fr: 'Vol ou train', en: 'Flight or train' }, order.travelNumber),
    entry({ fr: 'Nombre de passagers', en: 'Passengers' }, String(order.passengers)),
    entry({ fr: 'Votre référence', en: 'Your reference' }, order.clientReference),
    fareEntry(facts),
  ]);
  return {
    reference,
    items,
    ride,
    seller: sellerOf(profile),
    language: client.language,
    bookedAt: order.bookedAt,
  };
}
