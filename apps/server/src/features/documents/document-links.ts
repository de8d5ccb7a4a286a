import type { DocumentLinks } from '@vtc/core/contract/features/documents';
import type { Id } from '@vtc/core/identifiers/id';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { quoteRecords } from '../quotes/tables';
import { documentDownload, type LinkedFile } from './document-download';
import { proofOfOrder } from './proof-of-order';
import { findDocument } from './stored-files';

export async function getDocumentLinks(
  read: DriverRead,
  id: Id,
  context: Context,
): Outcome<DocumentLinks> {
  const linkTo = (file: LinkedFile['file']): Promise<string> =>
    documentDownload.linkTo(read, { id, file }, context);

  if (await findDocument(read, { ownerId: read.driver.id, id }))
    return ok({ pdf: await linkTo('pdf'), facturx: await linkTo('xml') });
  if (await quoteRecords.find(read, id)) return ok({ pdf: await linkTo('quote') });
  return (await proofOfOrder(read, id)).asyncMap(async () => ({ pdf: await linkTo('proof') }));
}
