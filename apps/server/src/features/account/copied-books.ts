import { yearOf } from '@vtc/core/calendar/calendar-day';
import { YEARLY_BOOK_FILES, yearlyBookFileName } from '@vtc/core/declarations/yearly-book';
import { sellerOf } from '@vtc/core/documents/parties';
import { min } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { ZipEntry } from '../../downloads/zip';
import type { BulkThrottle } from '../../http/bulk-throttle';
import { buildReceiptsCsv } from '../declarations/receipts-book';
import { outsideTakings } from '../declarations/tables';
import { invoices } from '../invoices/tables';
import { buildLedgerArchive } from '../ledger/archive/ledger-archive';
import { payments } from '../payments/tables';
import { getProfile } from '../profile/get-profile';

const DATED_TABLES = [
  [invoices, invoices.issuedOn],
  [payments, payments.paidOn],
  [outsideTakings, outsideTakings.collectedOn],
] as const;

/** The year of the driver's oldest invoice or receipt, or else the current year. */
async function getFirstYear(read: DriverRead): Promise<number> {
  let firstYear = yearOf(read.today);
  for (const [table, column] of DATED_TABLES) {
    const [row] = await read.db
      .select({ day: min(column) })
      .from(table)
      .where(owned(read, table));
    if (row?.day) firstYear = Math.min(firstYear, yearOf(row.day));
  }
  return firstYear;
}

/** Each year's receipts book and ledger archive, which an inspector may ask for after deletion. */
export async function* copyYearlyBooks(
  read: DriverRead,
  throttle: BulkThrottle,
): AsyncGenerator<ZipEntry> {
  const profile = await getProfile(read);
  if (profile.isErr()) return;
  const seller = sellerOf(profile.value);

  for (let year = await getFirstYear(read); year <= yearOf(read.today); year += 1) {
    yield {
      name: `livres/${yearlyBookFileName({ kind: 'receiptsCsv', year })}`,
      input: buildReceiptsCsv(read, year, throttle),
    };
    const archiveDirectory = `livres/${YEARLY_BOOK_FILES.ledgerArchive.stem}-${year}`;
    for await (const { name, input } of buildLedgerArchive(read, year, seller, throttle))
      yield { name: `${archiveDirectory}/${name}`, input };
  }
}
