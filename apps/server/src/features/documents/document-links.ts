import type { DocumentLinks } from '@vtc/core/contract/features/documents';
import { routes } from '@vtc/core/contract/routes';
import { Id } from '@vtc/core/identifiers/id';
import { ok } from 'neverthrow';
import { z } from 'zod';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import type { TokenKind } from '../../security/signer';
import { findQuoteSnapshot } from '../quotes/find-quote-snapshot';
import { proofOfOrder } from './proof-of-order';
import { findDocument } from './stored-files';

const LinkedFile = z.object({
  ownerId: Id,
  id: Id,
  file: z.enum(['pdf', 'xml', 'proof', 'quote']),
});
export type LinkedFile = z.infer<typeof LinkedFile>;

export const DOCUMENT_LINK: TokenKind<LinkedFile> = {
  purpose: 'document',
  lifetimeMinutes: 10,
  claims: LinkedFile,
};

export async function getDocumentLinks(
  read: DriverRead,
  id: Id,
  context: Context,
): Outcome<DocumentLinks> {
  const key = { ownerId: read.driver.id, id };

  async function linkTo(file: LinkedFile['file']): Promise<string> {
    const token = await context.signer.sign(DOCUMENT_LINK, { ...key, file });
    return context.publicUrlOf(routes.downloadDocument.path.replace(':token', token));
  }

  if (await findDocument(read, key))
    return ok({ pdf: await linkTo('pdf'), facturx: await linkTo('xml') });
  if (await findQuoteSnapshot(read, id)) return ok({ pdf: await linkTo('quote') });
  return (await proofOfOrder(read, id)).asyncMap(async () => ({ pdf: await linkTo('proof') }));
}
