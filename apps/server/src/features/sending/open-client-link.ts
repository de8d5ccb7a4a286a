import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ServedFile } from '../../http/handlers';
import { plainPage } from '../../http/plain-page';
import { pdfOfSendable } from './sendable-documents';
import { clientLinks } from './tables';

const UNLISTED = { 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' };

const DEAD_LINK: ServedFile = {
  ...plainPage(
    'Ce lien n’est plus valable',
    '<p>Il a été désactivé, ou il est incomplet. Demandez à votre chauffeur de vous renvoyer le document.</p>',
  ),
  status: 404,
};

export async function openClientLink(context: Context, token: string): Promise<ServedFile> {
  const [link] = await context.db.select().from(clientLinks).where(eq(clientLinks.token, token));
  const pdf = link && (await pdfOfSendable(context, link.ownerId, link.documentId));
  const file = pdf && {
    contentType: 'application/pdf',
    fileName: pdf.filename,
    content: pdf.content,
  };
  return { ...(file ?? DEAD_LINK), headers: UNLISTED };
}
