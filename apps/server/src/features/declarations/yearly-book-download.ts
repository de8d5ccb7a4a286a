import { buffer } from 'node:stream/consumers';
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
import { signedDownload } from '../../downloads/signed-download';
import { createZipFile } from '../../downloads/zip';
import type { ServedFile } from '../../http/handlers';
import { buildLedgerArchive } from '../ledger/archive/ledger-archive';
import { getProfile } from '../profile/get-profile';
import { buildReceiptsCsv, readReceipts } from './receipts-book';

async function buildBookFile(
  read: DriverRead,
  book: YearlyBook,
  profile: Profile,
  { renderer, bulkThrottle: throttle }: Context,
): Promise<ServedFile> {
  const { kind, year } = book;
  const fileName = yearlyBookFileName(book);
  const file = { fileName, contentType: YEARLY_BOOK_FILES[kind].mimeType };
  const seller = sellerOf(profile);
  switch (kind) {
    case 'ledgerArchive':
      return createZipFile(fileName, buildLedgerArchive(read, year, seller, throttle), throttle);
    case 'receiptsCsv':
      return { ...file, content: await buffer(buildReceiptsCsv(read, year, throttle)) };
    case 'receiptsPdf': {
      const report = receiptsReport(await readReceipts(read, year, throttle), year);
      return {
        ...file,
        content: await renderer.report({ ...report, seller, createdAt: read.now }),
      };
    }
  }
}

export const yearlyBookDownload = signedDownload({
  route: routes.downloadYearlyBook,
  claims: YearlyBook,
  serve: async (read, book, context) =>
    (await getProfile(read)).asyncMap((profile) => buildBookFile(read, book, profile, context)),
});
