import { randomUUID } from 'node:crypto';
import { type Handover, type HandoverStatus, statusAt } from '@vtc/core/handovers/handover';
import { partnerTerms } from '@vtc/core/handovers/partner-terms';
import { newOrder } from '@vtc/core/orders/new-order';
import type { BookingOrder } from '@vtc/core/orders/order';
import { err, ok } from 'neverthrow';
import type { Outcome } from '../../database/write-path';
import { insertOrder } from '../orders/create-order';
import { profileRecords } from '../profile/tables';
import { type BothSides, orderOf, recordsOf, type Side, updateSide } from './both-sides';
import { clientForPartner } from './client-for-partner';
import { settle } from './settle';

/** A cancellation counts from the moment it is made, before its job has carried it across. */
async function currentStatus(sender: Side): Promise<HandoverStatus> {
  const status = statusAt(sender.handover, sender.now);
  const isOnOffer = (await orderOf(sender)).status === 'handed_pending';
  return status === 'pending' && !isOnOffer ? 'cancelled' : status;
}

async function copyOrder({ sender, partner }: BothSides): Promise<BookingOrder> {
  const { subcontracted, message } = partner.handover;
  const records = await recordsOf(sender);
  const { bookedAt, previousTimes } = records.order;
  const terms = partnerTerms(partner.handover, records);
  const client = await clientForPartner(partner, records);
  return insertOrder(partner, {
    ...newOrder(
      { ...terms, id: randomUUID(), clientId: client.id, bookedAt, notes: message },
      terms,
    ),
    previousTimes,
    handover: { side: 'partner', subcontracted },
  });
}

export async function acceptHandover(sides: BothSides): Outcome<Handover> {
  const { sender, partner } = sides;
  const handoverStatus = await currentStatus(sender);
  if (handoverStatus !== 'pending') return err({ code: 'handover_closed', handoverStatus });
  const profile = await profileRecords.find(partner, partner.driver.id);
  if (!profile?.vtcRegistration) return err({ code: 'vtc_registration_missing' });

  await updateSide(partner, { orderId: (await copyOrder(sides)).id });
  return ok((await settle(sides, 'accepted')).partner);
}

export async function refuseHandover(sides: BothSides): Outcome<Handover> {
  const handoverStatus = await currentStatus(sides.sender);
  if (handoverStatus !== 'pending') return err({ code: 'handover_closed', handoverStatus });
  return ok((await settle(sides, 'refused')).partner);
}

export async function withdrawHandover(sides: BothSides): Outcome<Handover> {
  const handoverStatus = sides.sender.handover.status;
  if (handoverStatus !== 'pending') return err({ code: 'handover_closed', handoverStatus });
  return ok((await settle(sides, 'withdrawn')).sender);
}
