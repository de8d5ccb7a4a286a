import { formatInstant } from '@vtc/core/calendar/format-dates';
import { SERVICE_FIELDS } from '@vtc/core/handovers/adopt-partner-edits';
import { describeCopyDifferences, getTerms } from '@vtc/core/handovers/describe-changes';
import { handoverNews } from '@vtc/core/handovers/handover-news';
import type { OrderField } from '@vtc/core/handovers/merge-sender-changes';
import { formatMoney } from '@vtc/core/money/format-money';
import { intersection } from 'es-toolkit';
import { notify } from '../notifications/notify';
import { type BothSides, recordsOf, updateSide } from './both-sides';

const AGREED_FIELDS = [...SERVICE_FIELDS, 'scheduledAt', 'fare', 'priceBasis'];

/** Notifies the sender if `fields`, changed by the partner, includes the time, route or price. */
export async function reportPartnerChanges(
  { sender, partner }: BothSides,
  fields: OrderField[],
): Promise<void> {
  const { status, subcontracted } = sender.handover;
  // Extras concern the sender only when the sender is billed for them.
  const reportedFields = subcontracted ? [...AGREED_FIELDS, 'extras'] : AGREED_FIELDS;
  if (status !== 'accepted' || intersection(fields, reportedFields).length === 0) return;

  const { timeZone } = sender.driver;
  const { order, profile } = await recordsOf(partner);
  const pickupTime = formatInstant(order.scheduledAt, timeZone);
  const terms = getTerms(order, profile);
  const changeSummary = describeCopyDifferences(sender.handover, { order, profile }, timeZone);
  const handover = await updateSide(sender, { needsAttention: true, changeSummary });
  const notification = handoverNews(handover, timeZone);
  await notify(sender, {
    ...notification,
    body: `${notification.body} Prise en charge le ${pickupTime}, ${formatMoney(terms.price)} TTC.`,
  });
}
