import { routes } from '@vtc/core/contract/routes';
import { ExportRequest, exportFileName } from '@vtc/core/exports/export-request';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { signedDownload } from '../../downloads/signed-download';
import { createZipFile, type ZipEntry } from '../../downloads/zip';
import { openBooks } from './books';
import { documentEntries } from './document-entries';
import { fecJournal } from './fec-journal';
import { paymentsJournal, salesJournal } from './journals';

async function* exportEntries(
  read: DriverRead,
  request: ExportRequest,
  context: Context,
): AsyncGenerator<ZipEntry> {
  const books = await openBooks(read, request);
  yield salesJournal(books);
  if (request.withPayments) yield paymentsJournal(books);
  if (request.withFec)
    yield fecJournal(books, { timeZone: read.driver.timeZone, accounts: request.accounts });
  yield* documentEntries(context, books);
}

export const exportDownload = signedDownload({
  route: routes.downloadExport,
  claims: ExportRequest,
  serve: async (read, request, context) =>
    ok(
      createZipFile(
        exportFileName(request),
        exportEntries(read, request, context),
        context.bulkThrottle,
      ),
    ),
});
