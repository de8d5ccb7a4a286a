import type { ZipLink } from '@vtc/core/contract/features/exports';
import type { ExportRequest } from '@vtc/core/exports/export-request';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { openBooks } from './books';
import { estimateBytes } from './document-entries';
import { exportDownload } from './export-download';

export async function createExport(
  read: DriverRead,
  request: ExportRequest,
  context: Context,
): Outcome<ZipLink> {
  const { from, to, withPayments, withFec } = request;
  const books = await openBooks(read, request);
  const showsPayments = books.hasPayments && (withPayments || withFec);
  if (books.documentIds.length === 0 && !showsPayments) {
    return err({ code: 'nothing_to_export', from, to, hasPayments: books.hasPayments });
  }
  return ok({
    url: await exportDownload.linkTo(read, request, context),
    estimatedBytes: await estimateBytes(context, books),
  });
}
