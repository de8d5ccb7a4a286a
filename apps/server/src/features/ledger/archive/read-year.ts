import type { DayRange } from '@vtc/core/calendar/calendar-day';
import { retainUntil } from '@vtc/core/invoices/retention';
import { between, eq, max, min } from 'drizzle-orm';
import type { DriverRead } from '../../../database/driver-scope';
import { owned } from '../../../database/owned-records';
import type { BulkThrottle } from '../../../http/bulk-throttle';
import { type Link, readLinks } from '../read-links';
import { ledgerEntries, ledgers } from '../tables';

interface LedgerYear {
  /** What the year's first entry is chained to. Empty at the start of the ledger. */
  previousHash: string;
  links: Link[];
}

async function hashBefore(read: DriverRead, position: number): Promise<string> {
  const [entry] = await read.db
    .select()
    .from(ledgerEntries)
    .where(owned(read, ledgerEntries, eq(ledgerEntries.position, position - 1)));
  if (entry) return entry.hash;
  const [ledger] = await read.db.select().from(ledgers).where(owned(read, ledgers));
  return ledger?.purgedHash ?? '';
}

/** The stretch of the chain recorded in a year, whatever the dates that its payments bear. */
export async function readLedgerYear(
  read: DriverRead,
  year: DayRange,
  throttle: BulkThrottle,
): Promise<LedgerYear> {
  const { position } = ledgerEntries;
  const isOfYear = between(ledgerEntries.retainUntil, retainUntil(year.from), retainUntil(year.to));
  const [ends] = await read.db
    .select({ first: min(position), last: max(position) })
    .from(ledgerEntries)
    .where(owned(read, ledgerEntries, isOfYear));
  if (!ends?.first || !ends.last) return { previousHash: '', links: [] };

  const links: Link[] = [];
  for await (const link of readLinks(read, { first: ends.first, last: ends.last }, throttle))
    links.push(link);
  return { previousHash: await hashBefore(read, ends.first), links };
}
