import { describeChanges } from '@vtc/core/handovers/describe-changes';
import { type Handover, handoverExpiry, OfferedRide } from '@vtc/core/handovers/handover';
import { partnerTerms } from '@vtc/core/handovers/partner-terms';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { sumCents } from '@vtc/core/money/cents';
import { expectedEnd } from '@vtc/core/orders/agenda';
import { changeOrder } from '@vtc/core/orders/change-order';
import type { BookingOrder, OrderFields } from '@vtc/core/orders/order';
import { applyEvent, BOOKED, isCancelled } from '@vtc/core/orders/order-life';
import { difference, intersection, isEqual, pickBy, union } from 'es-toolkit';
import { orderRecords } from '../orders/tables';
import {
  type BothSides,
  type OrderRecords,
  orderOf,
  recordsOf,
  type Side,
  updateSide,
} from './both-sides';
import { settle, tell } from './settle';

export type OrderField = keyof OrderFields;

const PRICE_FIELDS: OrderField[] = ['fare', 'extras', 'priceBasis', 'vatRate'];

const MAX_SUMMARY_LINES = 20;

function currentOffer(
  { handover, now }: Side,
  { order, profile }: OrderRecords,
): Pick<Handover, 'ride' | 'price' | 'expiresAt'> {
  const isMoved = order.scheduledAt !== handover.ride.scheduledAt;
  return {
    ride: OfferedRide.parse(order),
    price: handover.subcontracted ? handover.price : billOrders([order], profile).gross,
    expiresAt: isMoved ? handoverExpiry(now, order.scheduledAt) : handover.expiresAt,
  };
}

/** The price fields move together, except that a change of extras leaves a partner's own fare. */
function getCarriedPriceFields(
  handover: Handover,
  copy: BookingOrder,
  fields: OrderField[],
): OrderField[] {
  const changedFields = intersection(fields, PRICE_FIELDS);
  if (handover.subcontracted || changedFields.length === 0) return [];
  const senderExtras = copy.extras.filter(({ id }) => id === undefined);
  const agreedFare = handover.price - sumCents(senderExtras, ({ unitPrice }) => unitPrice);
  const hasOwnFare = copy.priceBasis === 'gross' && copy.fare !== agreedFare;
  return hasOwnFare && isEqual(changedFields, ['extras']) ? changedFields : PRICE_FIELDS;
}

/** Only what the sender changed is carried over, so the partner's own edits survive. */
function changedCopy(
  { handover }: Side,
  copy: BookingOrder,
  records: OrderRecords,
  fields: OrderField[],
): BookingOrder {
  const carried = union(
    difference(fields, PRICE_FIELDS),
    getCarriedPriceFields(handover, copy, fields),
  );
  const terms = partnerTerms(handover, records);
  // Extras copied from the sender have no `id`.
  const extras = [...terms.extras, ...copy.extras.filter(({ id }) => id !== undefined)];
  const changes = pickBy({ ...terms, extras }, (_, field) => carried.includes(field));
  return changeOrder(copy, changes).unwrapOr(copy);
}

/** Keeps the lines that the partner has not acknowledged, so a second edit does not hide the first. */
function summarizeChanges(
  { handover, driver }: Side,
  offer: Pick<Handover, 'ride' | 'price'>,
): string {
  const unreadLines = (handover.needsAttention && handover.changeSummary?.split('\n')) || [];
  const newLines = describeChanges(handover, offer, driver.timeZone);
  return [...unreadLines, ...newLines].slice(-MAX_SUMMARY_LINES).join('\n');
}

async function passOnChanges(
  { sender, partner }: BothSides,
  copy: BookingOrder | null,
  fields: OrderField[],
): Promise<void> {
  const { ride, price } = sender.handover;
  const records = await recordsOf(sender);
  const offer = currentOffer(sender, records);
  const moved = OfferedRide.keyof().options.filter((key) => !isEqual(ride[key], offer.ride[key]));
  const changed = copy && changedCopy(partner, copy, records, union(fields, moved));
  if (isEqual([offer.ride, offer.price, changed], [ride, price, copy])) return;

  if (changed) await orderRecords.update(partner, changed.id, changed);
  await updateSide(sender, offer);
  const notice = copy && { needsAttention: true, changeSummary: summarizeChanges(partner, offer) };
  await tell(partner, await updateSide(partner, { ...offer, ...notice }));
}

/** A past ride can stay `confirmed` until it is invoiced, so its status alone is not enough. */
const isPastEnd = (copy: BookingOrder, { now }: Side): boolean => expectedEnd(copy) <= now;

/** A ride that the partner has already driven stays theirs to bill, and so is not the sender's again. */
async function relaySenderCancellation(
  sides: BothSides,
  order: BookingOrder,
  copy: BookingOrder | null,
): Promise<void> {
  await settle(sides, 'cancelled');
  if (copy && (!BOOKED.includes(copy.status) || isPastEnd(copy, sides.partner))) return;
  if (copy) await orderRecords.update(sides.partner, copy.id, { status: 'cancelled' });
  await orderRecords.update(sides.sender, order.id, { handover: null });
}

/**
 * Settles as `returned` if `copy.cancellationFee` is null and the ride has not ended. Otherwise
 * cancels `order`. With a fee, `order.handover` is kept, so the sender cannot also bill the client.
 */
async function relayPartnerCancellation(
  sides: BothSides,
  order: BookingOrder,
  copy: BookingOrder,
): Promise<void> {
  if (copy.cancellationFee === null && !isPastEnd(copy, sides.partner)) {
    await settle(sides, 'returned');
    return;
  }
  await settle(sides, 'cancelled', 'sender');
  const cancelled = applyEvent(order, { type: 'cancel' }).unwrapOr(order);
  const handover = copy.cancellationFee === null ? null : order.handover;
  await orderRecords.update(sides.sender, order.id, { ...cancelled, handover });
}

/** Brings a handover in line with its two orders as they now stand, so it is safe to run twice. */
export async function followOrders(sides: BothSides, senderFields: OrderField[]): Promise<void> {
  const { status } = sides.sender.handover;
  if (status !== 'pending' && status !== 'accepted') return;
  const order = await orderOf(sides.sender);
  const copy = status === 'accepted' ? await orderOf(sides.partner) : null;

  if (isCancelled(order)) await relaySenderCancellation(sides, order, copy);
  else if (copy && isCancelled(copy)) await relayPartnerCancellation(sides, order, copy);
  else await passOnChanges(sides, copy, senderFields);
}
