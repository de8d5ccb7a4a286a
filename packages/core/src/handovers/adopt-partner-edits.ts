import { intersection, isEqual, pick } from 'es-toolkit';
import { billOrders } from '../invoices/bill-orders';
import { changeOrder, type OrderChanges } from '../orders/change-order';
import { convertToGross } from '../orders/convert-price-basis';
import type { BookingOrder } from '../orders/order';
import type { VatProfile } from '../vat/ride-vat-rate';
import { type Handover, OfferedRide } from './handover';

interface DriverOrder {
  order: BookingOrder;
  profile: VatProfile;
}

const SERVICE_FIELDS = ['kind', 'pickup', 'stops', 'dropoff', 'durationMinutes'];

/**
 * The sender's order once it is returned, with the ride fields that the partner changed. If the
 * partner repriced a changed service for the client, it also takes that fare.
 */
export function adoptPartnerEdits(
  { ride, price, subcontracted }: Pick<Handover, 'ride' | 'price' | 'subcontracted'>,
  sender: DriverOrder,
  partner: DriverOrder,
): BookingOrder {
  const editedFields = OfferedRide.keyof().options.filter(
    (field) => !isEqual(partner.order[field], ride[field]),
  );
  const changes: OrderChanges = pick(partner.order, editedFields);
  const isRepriced = !subcontracted && billOrders([partner.order], partner.profile).gross !== price;
  if (isRepriced && intersection(editedFields, SERVICE_FIELDS).length > 0) {
    changes.priceBasis = 'gross';
    changes.fare = convertToGross(partner.order, partner.profile).fare;
    changes.extras = convertToGross(sender.order, sender.profile).extras;
  }
  return changeOrder(sender.order, changes).unwrapOr(sender.order);
}
