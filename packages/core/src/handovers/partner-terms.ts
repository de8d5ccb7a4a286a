import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import type { Client } from '../clients/client';
import { convertToGross } from '../orders/convert-price-basis';
import type { BookingOrder, Extra, OrderFields } from '../orders/order';
import type { VatProfile } from '../vat/ride-vat-rate';
import { type Handover, OfferedRide } from './handover';

/** The sender's notes stay with the sender: they may hold anything, the client's price included. */
export type PartnerTerms = Omit<OrderFields, 'clientId' | 'notes'>;

export interface SenderRecords {
  order: BookingOrder;
  client: Pick<Client, 'name' | 'phone'>;
  profile: VatProfile;
}

/** On the partner's copy, the extras that came from the sender have no `id`. */
export const isPartnerExtra = ({ id }: Extra): boolean => id !== undefined;

/** In TTC, so that the client pays what was agreed whatever the partner's VAT regime. */
function grossPrices({ order, profile }: SenderRecords): Pick<PartnerTerms, 'fare' | 'extras'> {
  const { fare, extras } = convertToGross(order, profile);
  return {
    fare,
    extras: extras.map((extra) => ({ ...omit(extra, ['id']), vatRate: extra.vatRate || null })),
  };
}

/** What the partner's copy takes from the sender's order. */
export function partnerTerms(
  { subcontracted, price }: Pick<Handover, 'subcontracted' | 'price'>,
  records: SenderRecords,
): PartnerTerms {
  const { order, client } = records;
  const ride = {
    ...OfferedRide.parse(order),
    ...pick(order, ['pickupCoordinates', 'dropoffCoordinates', 'travelNumber']),
    priceBasis: 'gross',
    vatRate: order.vatRate || null,
  } as const;
  if (!subcontracted) {
    const details = pick(order, ['passengerName', 'passengerPhone', 'clientReference']);
    return { ...ride, ...details, ...grossPrices(records) };
  }
  return {
    ...ride,
    fare: price,
    extras: [],
    passengerName: order.passengerName ?? client.name,
    passengerPhone: order.passengerPhone ?? client.phone,
    clientReference: order.number,
  };
}
