import type { OrderField } from '@vtc/core/handovers/merge-sender-changes';
import { expectedEnd } from '@vtc/core/orders/agenda';
import type { BookingOrder } from '@vtc/core/orders/order';
import { applyEvent, BOOKED, isCancelled } from '@vtc/core/orders/order-life';
import { orderRecords } from '../orders/tables';
import { type BothSides, orderOf, type Side } from './both-sides';
import { relaySenderChanges } from './relay-sender-changes';
import { settle } from './settle';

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
  else await relaySenderChanges(sides, senderFields);
}
