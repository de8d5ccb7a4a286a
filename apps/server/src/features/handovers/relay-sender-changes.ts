import {
  describeChanges,
  describeCopyDifferences,
  getTerms,
  type Terms,
} from '@vtc/core/handovers/describe-changes';
import {
  getChangedRideFields,
  type Handover,
  handoverExpiry,
  OfferedRide,
} from '@vtc/core/handovers/handover';
import { mergeSenderChanges, type OrderField } from '@vtc/core/handovers/merge-sender-changes';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { isEditable } from '@vtc/core/orders/change-order';
import { isEqual, union } from 'es-toolkit';
import { orderRecords } from '../orders/tables';
import { type BothSides, type OrderRecords, recordsOf, type Side, updateSide } from './both-sides';
import { tell } from './settle';

type Offer = Pick<Handover, 'ride' | 'price' | 'expiresAt'>;

interface SenderEdit {
  senderRecords: OrderRecords;
  offer: Offer;
  isNewOffer: boolean;
  changedFields: OrderField[];
}

const MAX_SUMMARY_LINES = 20;

function currentOffer({ handover, now }: Side, { order, profile }: OrderRecords): Offer {
  const isMoved = order.scheduledAt !== handover.ride.scheduledAt;
  return {
    ride: OfferedRide.parse(order),
    price: handover.subcontracted ? handover.price : billOrders([order], profile).gross,
    expiresAt: isMoved ? handoverExpiry(now, order.scheduledAt) : handover.expiresAt,
  };
}

/** Keeps the lines that the partner has not acknowledged, so a second edit does not hide the first. */
function summarizeChanges({ handover, driver }: Side, before: Terms, after: Terms): string {
  const unreadLines = (handover.needsAttention && handover.changeSummary?.split('\n')) || [];
  const newLines = describeChanges(before, after, driver.timeZone);
  return [...unreadLines, ...newLines].slice(-MAX_SUMMARY_LINES).join('\n');
}

async function updatePartnerCopy(
  { sender, partner }: BothSides,
  { senderRecords, offer, isNewOffer, changedFields }: SenderEdit,
): Promise<void> {
  const { handover } = sender;
  const { order, profile } = await recordsOf(partner);
  const copy = mergeSenderChanges({
    handover,
    sender: senderRecords,
    partner: { order, profile },
    changedFields,
  });
  if (!isNewOffer && isEqual(copy, order)) return;
  await orderRecords.update(partner, copy.id, copy);

  const copyTerms = getTerms(copy, profile);
  const remainingDifferences = describeCopyDifferences(
    offer,
    { order: copy, profile },
    sender.driver.timeZone,
  );
  await updateSide(sender, { ...offer, changeSummary: remainingDifferences });
  // An invoiced copy cannot change, so the summary shows what the partner would have to correct.
  const changeSummary = isEditable(order)
    ? summarizeChanges(partner, getTerms(order, profile), copyTerms)
    : summarizeChanges(partner, handover, offer);
  const ride = OfferedRide.parse(copy);
  await tell(
    partner,
    await updateSide(partner, { ...offer, ride, needsAttention: true, changeSummary }),
  );
}

/** Updates a pending offer, or the copy of an accepted one, after the sender has edited `fields`. */
export async function relaySenderChanges(sides: BothSides, fields: OrderField[]): Promise<void> {
  const { sender, partner } = sides;
  const { ride, price, status } = sender.handover;
  const senderRecords = await recordsOf(sender);
  const offer = currentOffer(sender, senderRecords);
  const rideFields = getChangedRideFields(ride, offer.ride);
  const changedFields = union(fields, rideFields);
  if (changedFields.length === 0) return;

  const isNewOffer = rideFields.length > 0 || offer.price !== price;
  if (status === 'accepted')
    return updatePartnerCopy(sides, { senderRecords, offer, isNewOffer, changedFields });
  if (!isNewOffer) return;
  await updateSide(sender, offer);
  await tell(partner, await updateSide(partner, offer));
}
