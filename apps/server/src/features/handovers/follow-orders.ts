import { describeChanges } from '@vtc/core/handovers/describe-changes';
import { type Handover, handoverExpiry, OfferedRide } from '@vtc/core/handovers/handover';
import { mergeSenderChanges, type OrderField } from '@vtc/core/handovers/merge-sender-changes';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { expectedEnd } from '@vtc/core/orders/agenda';
import type { BookingOrder } from '@vtc/core/orders/order';
import { applyEvent, BOOKED, isCancelled } from '@vtc/core/orders/order-life';
import { isEqual, union } from 'es-toolkit';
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

/** Keeps the lines that the partner has not acknowledged, so a second edit does not hide the first. */
function summarizeChanges(
  { handover, driver }: Side,
  { order, profile }: OrderRecords,
  changedOrder: BookingOrder,
): string {
  const unreadLines = (handover.needsAttention && handover.changeSummary?.split('\n')) || [];
  const newLines = describeChanges(
    { ride: order, price: billOrders([order], profile).gross },
    { ride: changedOrder, price: billOrders([changedOrder], profile).gross },
    driver.timeZone,
  );
  return [...unreadLines, ...newLines].slice(-MAX_SUMMARY_LINES).join('\n');
}

async function passOnChanges({ sender, partner }: BothSides, fields: OrderField[]): Promise<void> {
  const { handover } = sender;
  const senderRecords = await recordsOf(sender);
  const offer = currentOffer(sender, senderRecords);
  const isSameOffer = isEqual([offer.ride, offer.price], [handover.ride, handover.price]);
  if (!isSameOffer) await updateSide(sender, offer);
  if (handover.status === 'pending') {
    if (!isSameOffer) await tell(partner, await updateSide(partner, offer));
    return;
  }

  const partnerRecords = await recordsOf(partner);
  const rideFields = OfferedRide.keyof().options.filter(
    (key) => !isEqual(handover.ride[key], offer.ride[key]),
  );
  const copy = mergeSenderChanges({
    handover,
    sender: senderRecords,
    partner: partnerRecords,
    changedFields: union(fields, rideFields),
  });
  if (isSameOffer && isEqual(copy, partnerRecords.order)) return;
  await orderRecords.update(partner, copy.id, copy);
  const changeSummary = summarizeChanges(partner, partnerRecords, copy);
  await tell(partner, await updateSide(partner, { ...offer, needsAttention: true, changeSummary }));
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
  else await passOnChanges(sides, senderFields);
}
