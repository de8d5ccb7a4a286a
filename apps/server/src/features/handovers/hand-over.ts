import {
  type Handover,
  handoverExpiry,
  type NewHandover,
  OfferedRide,
} from '@vtc/core/handovers/handover';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { isLiveDeposit } from '@vtc/core/invoices/standing';
import type { BookingOrder } from '@vtc/core/orders/order';
import { applyEvent } from '@vtc/core/orders/order-life';
import { eq } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Outcome } from '../../database/write-path';
import { invoicesOfOrders } from '../invoices/invoices-of-orders';
import { orderRecords } from '../orders/tables';
import { partnershipWith } from '../partners/find-partnerships';
import { getProfile } from '../profile/get-profile';
import { tell } from './settle';
import { handoverRecords, handovers } from './tables';

async function putOnOffer(sender: DriverWrite, request: NewHandover): Outcome<BookingOrder> {
  const order = await orderRecords.find(sender, request.orderId);
  if (!order) return err({ code: 'order_not_found' });
  if (order.handover?.side === 'partner') return err({ code: 'ride_already_handed' });

  const subcontracted = Boolean(request.subcontractPrice);
  const offered = applyEvent(order, { type: 'handOver', subcontracted });
  if (offered.isErr()) return offered;
  if (order.scheduledAt <= sender.now) return err({ code: 'ride_already_started' });
  if (!subcontracted && (await invoicesOfOrders(sender, [order.id])).some(isLiveDeposit)) {
    return err({ code: 'deposit_prevents_transfer' });
  }
  // Offering the ride again is the sender's answer to an earlier refusal.
  await sender.db
    .update(handovers)
    .set({ needsAttention: false })
    .where(owned(sender, handovers, eq(handovers.orderId, order.id)));
  return ok(await orderRecords.update(sender, order.id, offered.value));
}

export async function handOver(
  sender: DriverWrite,
  partner: DriverWrite | undefined,
  request: NewHandover,
): Outcome<Handover> {
  const order = await putOnOffer(sender, request);
  if (order.isErr()) return err(order.error);
  const profile = await getProfile(sender);
  if (profile.isErr()) return err(profile.error);
  const partnership = await partnershipWith(sender, request.partnerId);
  if (!partner || partnership?.status !== 'active' || !partnership.business) {
    return err({ code: 'partnership_required' });
  }

  const sent = await handoverRecords.insert(sender, {
    id: request.id,
    side: 'sender',
    subcontracted: Boolean(request.subcontractPrice),
    status: 'pending',
    partnerId: request.partnerId,
    partnerName: partnership.business.name,
    orderId: request.orderId,
    ride: OfferedRide.parse(order.value),
    price: request.subcontractPrice ?? billOrders([order.value], profile.value).gross,
    message: request.message ?? null,
    sentAt: sender.now,
    expiresAt: handoverExpiry(sender.now, order.value.scheduledAt),
    needsAttention: false,
    changeSummary: null,
  });
  const received = await handoverRecords.insert(partner, {
    ...sent,
    side: 'partner',
    partnerId: sender.driver.id,
    partnerName: profile.value.legalName,
    orderId: null,
  });
  await tell(partner, received);
  return ok(sent);
}
