import { adoptPartnerEdits } from '@vtc/core/handovers/adopt-partner-edits';
import { describeCopyDifferences } from '@vtc/core/handovers/describe-changes';
import { type Handover, type HandoverStatus, OfferedRide } from '@vtc/core/handovers/handover';
import { handoverNews } from '@vtc/core/handovers/handover-news';
import { applyEvent } from '@vtc/core/orders/order-life';
import type { DriverWrite } from '../../database/driver-scope';
import { notify } from '../notifications/notify';
import { orderRecords } from '../orders/tables';
import { type BothRecords, type BothSides, orderOf, recordsOf, updateSide } from './both-sides';

type Settled = Exclude<HandoverStatus, 'pending'>;

/** For each outcome, the side that is notified by default and the event on the sender's order. */
const OUTCOMES = {
  accepted: { notifiedSide: 'sender', event: 'acceptHandover' },
  refused: { notifiedSide: 'sender', event: 'refuseHandover' },
  returned: { notifiedSide: 'sender', event: 'refuseHandover' },
  expired: { notifiedSide: 'sender', event: 'expireHandover' },
  withdrawn: { notifiedSide: 'partner', event: 'withdrawHandover' },
  cancelled: { notifiedSide: 'partner', event: null },
} as const;

export function tell(write: DriverWrite, handover: Handover): Promise<void> {
  return notify(write, handoverNews(handover, write.driver.timeZone));
}

async function updateReturnedOrder({ sender, partner }: BothSides): Promise<void> {
  const { handover, driver } = sender;
  const copy = await recordsOf(partner);
  const order = adoptPartnerEdits(handover, await orderOf(sender), copy);
  await orderRecords.update(sender, order.id, order);
  await updateSide(sender, {
    ride: OfferedRide.parse(order),
    changeSummary: describeCopyDifferences(handover, copy, driver.timeZone),
  });
}

/** Records `status` on both sides. `notifiedSide` is the driver who did not cause it. */
export async function settle(
  sides: BothSides,
  status: Settled,
  notifiedSide: Handover['side'] = OUTCOMES[status].notifiedSide,
): Promise<BothRecords> {
  const { event } = OUTCOMES[status];
  if (event) {
    const order = await orderOf(sides.sender);
    // An order that its driver has since cancelled, closed or billed keeps its status.
    const next = applyEvent(order, { type: event });
    await orderRecords.update(sides.sender, order.id, next.unwrapOr({ handover: null }));
    if (status === 'returned' && next.isOk()) await updateReturnedOrder(sides);
  }

  const requiresAcknowledgement =
    status !== 'accepted' && sides[notifiedSide].handover.orderId !== null;
  const record = (side: Handover['side']): Promise<Handover> =>
    updateSide(sides[side], {
      status,
      needsAttention: side === notifiedSide && requiresAcknowledgement,
      // A sender who gets the ride back must know if the partner had moved its time or route.
      ...(status !== 'returned' && { changeSummary: null }),
    });
  const records = { sender: await record('sender'), partner: await record('partner') };
  await tell(sides[notifiedSide], records[notifiedSide]);
  return records;
}
