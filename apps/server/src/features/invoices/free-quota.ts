import { periodOf } from '@vtc/core/calendar/calendar-day';
import { FREE_INVOICES_PER_MONTH, freeInvoicesLeft } from '@vtc/core/premium/free-tier';
import { isPremium } from '@vtc/core/premium/is-premium';
import { between } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { invoices } from './tables';

/** Asked under the driver's lock, so that simultaneous requests cannot share the last free one. */
export async function isQuotaReached(write: DriverWrite): Promise<boolean> {
  if (isPremium(write.driver, write.now)) return false;
  const { from, to } = periodOf(write.today, 'month');
  const issued = await write.db
    .select({ issuedOn: invoices.issuedOn })
    .from(invoices)
    .where(owned(write, invoices, between(invoices.issuedOn, from, to)))
    .limit(FREE_INVOICES_PER_MONTH);
  return freeInvoicesLeft(issued.length) === 0;
}
