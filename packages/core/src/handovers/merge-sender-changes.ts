import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { partition } from 'es-toolkit/array/partition';
import { pickBy } from 'es-toolkit/object/pickBy';
import { billOrders } from '../invoices/bill-orders';
import { changeOrder, type OrderChanges } from '../orders/change-order';
import { convertToGross } from '../orders/convert-price-basis';
import type { BookingOrder, OrderFields } from '../orders/order';
import type { VatProfile } from '../vat/ride-vat-rate';
import type { Handover } from './handover';
import { isPartnerExtra, partnerTerms, type SenderRecords } from './partner-terms';

export type OrderField = keyof OrderFields;

const FARE_FIELDS: OrderField[] = ['fare', 'priceBasis'];
const PRICE_FIELDS: OrderField[] = [...FARE_FIELDS, 'extras', 'vatRate'];

interface MergeInput {
  /** As it was before the sender's change. */
  handover: Pick<Handover, 'subcontracted' | 'price'>;
  sender: SenderRecords;
  partner: { order: BookingOrder; profile: VatProfile };
  changedFields: OrderField[];
}

/** Replaces the sender's extras. The partner's own stay, as does their fare unless the sender's changed. */
function mergePrices({ handover, sender, partner, changedFields }: MergeInput): OrderChanges {
  const isRepriced =
    intersection(changedFields, PRICE_FIELDS).length > 0 ||
    billOrders([sender.order], sender.profile).gross !== handover.price;
  if (handover.subcontracted || !isRepriced) return {};

  const { fare, extras, priceBasis, vatRate } = partnerTerms(handover, sender);
  const current = convertToGross(partner.order, partner.profile);
  const [ownExtras, senderExtras] = partition(current.extras, isPartnerExtra);
  const withoutOwnExtras = {
    ...partner.order,
    priceBasis,
    fare: current.fare,
    extras: senderExtras,
  };
  const hasOwnFare = billOrders([withoutOwnExtras], partner.profile).gross !== handover.price;
  const keepsOwnFare = hasOwnFare && intersection(changedFields, FARE_FIELDS).length === 0;
  return {
    priceBasis,
    ...(changedFields.includes('vatRate') && { vatRate }),
    fare: keepsOwnFare ? current.fare : fare,
    extras: [...extras, ...ownExtras],
  };
}

/** The partner's copy with the sender's `changedFields` applied, so the partner's other edits stay. */
export function mergeSenderChanges(input: MergeInput): BookingOrder {
  const { handover, sender, partner, changedFields } = input;
  const rideFields = difference(changedFields, PRICE_FIELDS);
  const rideChanges = pickBy(partnerTerms(handover, sender), (_, field) =>
    rideFields.includes(field),
  );
  return changeOrder(partner.order, { ...rideChanges, ...mergePrices(input) }).unwrapOr(
    partner.order,
  );
}
