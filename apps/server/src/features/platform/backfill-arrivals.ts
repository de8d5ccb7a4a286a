import { periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import { retainUntil } from '@vtc/core/invoices/retention';
import type { VatReturns } from '@vtc/core/platform/connection';
import { gte, sql } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { ledgerEntries } from '../ledger/tables';
import { platformArrivals, transmissions } from './tables';

/**
 * Queues the recent ledger entries of a driver who connects, so that the first e-reports cover
 * their whole period. Does nothing if entries were queued before, which could report one twice.
 */
export async function backfillArrivals(write: DriverWrite, vatReturns: VatReturns): Promise<void> {
  for (const table of [transmissions, platformArrivals]) {
    if ((await write.db.$count(table, owned(write, table))) > 0) return;
  }
  // No open period starts before the previous month.
  const { from } = periodOf(shiftDay(write.today, { months: -1 }), 'month');
  const isRecent = owned(write, ledgerEntries, gte(ledgerEntries.retainUntil, retainUntil(from)));
  await write.db.execute(sql`
    insert into ${platformArrivals} (owner_id, kind, record_id, vat_returns, is_backfill)
    select owner_id, kind, record_id, ${vatReturns}, true
    from ${ledgerEntries} where ${isRecent} order by position`);
}
