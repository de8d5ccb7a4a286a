import { routes } from '@vtc/core/contract/routes';
import { Id } from '@vtc/core/identifiers/id';
import { err, ok } from 'neverthrow';
import { z } from 'zod';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { signedDownload } from '../../downloads/signed-download';
import type { ServedFile } from '../../http/handlers';
import { currentLogo } from '../logo/current-logo';
import { renderQuote } from '../quotes/render-quote';
import { documentFiles } from './document-files';
import { proofOfOrder } from './proof-of-order';

const CONTENT_TYPES = { pdf: 'application/pdf', xml: 'application/xml; charset=utf-8' };

const LinkedFile = z.object({ id: Id, file: z.enum(['pdf', 'xml', 'proof', 'quote']) });
export type LinkedFile = z.infer<typeof LinkedFile>;

async function serveProof(read: DriverRead, id: Id, { renderer }: Context): Outcome<ServedFile> {
  return (await proofOfOrder(read, id)).asyncMap(async (proof) => ({
    contentType: CONTENT_TYPES.pdf,
    content: await renderer.bookingProof(proof, await currentLogo(read)),
    fileName: `${proof.reference}.pdf`,
  }));
}

async function serveQuote(read: DriverRead, id: Id, context: Context): Outcome<ServedFile> {
  const pdf = await renderQuote(read, id, context);
  if (!pdf) return err({ code: 'document_not_found' });
  return ok({ ...pdf, contentType: CONTENT_TYPES.pdf });
}

export const documentDownload = signedDownload({
  route: routes.downloadDocument,
  claims: LinkedFile,
  async serve(read, { id, file }, context) {
    if (file === 'proof') return serveProof(read, id, context);
    if (file === 'quote') return serveQuote(read, id, context);
    const files = await documentFiles(context, { ownerId: read.driver.id, id });
    if (!files) return err({ code: 'document_not_found' });
    const fileName = `${files.number}.${file}`;
    return ok({ contentType: CONTENT_TYPES[file], content: files[file], fileName });
  },
});
