import type { Handover, HandoverStatus } from '@vtc/core/handovers/handover';
import { handoverNews } from '@vtc/core/handovers/handover-news';
import { applyEvent } from '@vtc/core/orders/order-life';
import type { DriverWrite } from '../../database/driver-scope';
import { notify } from '../notifications/notify';
import { orderRecords } from '../orders/tables';
import { type BothRecords, type BothSides, orderOf, updateSide } from './both-sides';

type Settled = Exclude<HandoverStatus, 'pending'>;

/** Who is told of each outcome, and what it does to the sender's order. */
const OUTCOMES = {
  accepted: { told: 'sender', event: 'acceptHandover' },
  refused: { told: 'sender', event: 'refuseHandover' },
  returned: { told: 'sender', event: 'refuseHandover' },
  expired: { told: 'sender', event: 'expireHandover' },
  withdrawn: { told: 'partner', event: 'withdrawHandover' },
  cancelled: { told: 'partner', event: null },
} as const;

export function tell(write: DriverWrite, handover: Handover): Promise<void> {
  return notify(write, handoverNews(handover, write.driver.timeZone));
}

/** Records an outcome on both sides, and tells the driver who did not bring it about. */
export async function settle(sides: BothSides, status: Settled): Promise<BothRecords> {
  const { told, event } = OUTCOMES[status];
  if (event) {
    const order = await orderOf(sides.sender);
    // An order that its driver has since cancelled, closed or billed keeps its status.
    const next = applyEvent(order, { type: event }).unwrapOr({ handover: null });
    await orderRecords.update(sides.sender, order.id, next);
  }

  const upsetsPlans = status !== 'accepted' && sides[told].handover.orderId !== null;
  const record = (side: Handover['side']): Promise<Handover> =>
    updateSide(sides[side], { status, needsAttention: side === told && upsetsPlans });
  const records = { sender: await record('sender'), partner: await record('partner') };
  await tell(sides[told], records[told]);
  return records;
}
