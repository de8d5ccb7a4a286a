import { Readable } from 'node:stream';
import { calendarDay, periodOf } from '@vtc/core/calendar/calendar-day';
import { routes } from '@vtc/core/contract/routes';
import { receiptsReport } from '@vtc/core/declarations/receipts-report';
import {
  YEARLY_BOOK_FILES,
  YearlyBook,
  yearlyBookFileName,
} from '@vtc/core/declarations/yearly-book';
import { sellerOf } from '@vtc/core/documents/parties';
import type { Profile } from '@vtc/core/profile/profile';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { csvFile } from '../../downloads/csv';
import { signedDownload } from '../../downloads/signed-download';
import { createZipFile } from '../../downloads/zip';
import type { ServedFile } from '../../http/handlers';
import { ledgerArchive } from '../ledger/archive/ledger-archive';
import { getProfile } from '../profile/get-profile';
import { RECEIPT_COLUMNS, readReceipts } from './receipts-book';

async function fileOf(
  read: DriverRead,
  book: YearlyBook,
  profile: Profile,
  { renderer, bulkThrottle }: Context,
): Promise<ServedFile> {
  const { kind, year } = book;
  const fileName = yearlyBookFileName(book);
  const period = periodOf(calendarDay(`${year}-01-01`), 'year');
  const seller = sellerOf(profile);
  if (kind === 'ledgerArchive')
    return createZipFile(fileName, await ledgerArchive(read, period, seller), bulkThrottle);

  const receipts = await readReceipts(read, period);
  const content =
    kind === 'receiptsCsv'
      ? Readable.from(csvFile(RECEIPT_COLUMNS, [receipts]))
      : await renderer.report({ ...receiptsReport(receipts, year), seller, createdAt: read.now });
  return { contentType: YEARLY_BOOK_FILES[kind].mimeType, fileName, content };
}

export const yearlyBookDownload = signedDownload({
  route: routes.downloadYearlyBook,
  claims: YearlyBook,
  serve: async (read, book, context) =>
    (await getProfile(read)).asyncMap((profile) => fileOf(read, book, profile, context)),
});
