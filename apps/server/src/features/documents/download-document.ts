import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import { readAs } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import type { ServedFile } from '../../http/handlers';
import { currentLogo } from '../logo/current-logo';
import { findQuoteSnapshot } from '../quotes/find-quote-snapshot';
import { documentFiles } from './document-files';
import { DOCUMENT_LINK, type LinkedFile } from './document-links';
import { proofOfOrder } from './proof-of-order';

const CONTENT_TYPES = { pdf: 'application/pdf', xml: 'application/xml; charset=utf-8' };

async function serveProof(context: Context, { ownerId, id }: LinkedFile): Outcome<ServedFile> {
  const read = await readAs(context, ownerId);
  if (!read) return err({ code: 'document_not_found' });
  return (await proofOfOrder(read, id)).asyncMap(async (proof) => ({
    contentType: CONTENT_TYPES.pdf,
    content: await context.renderer.bookingProof(proof, await currentLogo(read)),
    fileName: `${proof.reference}.pdf`,
  }));
}

async function serveQuote(context: Context, { ownerId, id }: LinkedFile): Outcome<ServedFile> {
  const read = await readAs(context, ownerId);
  const quote = read && (await findQuoteSnapshot(read, id));
  if (!quote) return err({ code: 'document_not_found' });
  const content = await context.renderer.quote(quote, await currentLogo(read));
  return ok({ contentType: CONTENT_TYPES.pdf, content, fileName: `${quote.number}.pdf` });
}

/** The caller has checked that whoever asks may have this file. */
export async function serveDocument(context: Context, linked: LinkedFile): Outcome<ServedFile> {
  const { file } = linked;
  if (file === 'proof') return serveProof(context, linked);
  if (file === 'quote') return serveQuote(context, linked);
  const files = await documentFiles(context, linked);
  if (!files) return err({ code: 'document_not_found' });
  return ok({
    contentType: CONTENT_TYPES[file],
    content: files[file],
    fileName: `${files.number}.${file}`,
  });
}

export async function downloadDocument(context: Context, token: string): Outcome<ServedFile> {
  const linked = await context.signer.verify(DOCUMENT_LINK, token);
  // The archive outlives an account, but its links do not.
  const isLive = linked && (await readAs(context, linked.ownerId));
  return isLive ? serveDocument(context, linked) : err({ code: 'link_expired' });
}
