import { and, eq } from 'drizzle-orm';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import { rootFault } from '../../database/database-faults';
import { type Job, queueJob } from '../../jobs/job';
import type { FacturXFiles } from '../../ports/renderer';
import { archivedLogos } from '../logo/tables';
import {
  type ArchivedDocument,
  type DocumentKey,
  findDocument,
  isDocument,
  readIntactFiles,
  storeFiles,
} from './stored-files';
import { documents } from './tables';

export interface DocumentFiles extends FacturXFiles {
  number: string;
}

async function renderFromSnapshot(
  { db, renderer }: Context,
  key: DocumentKey,
): Promise<FacturXFiles> {
  const [frozen] = await db
    .select({ snapshot: documents.snapshot, logo: archivedLogos.image })
    .from(documents)
    .leftJoin(
      archivedLogos,
      and(eq(archivedLogos.ownerId, documents.ownerId), eq(archivedLogos.hash, documents.logoHash)),
    )
    .where(isDocument(key));
  invariant(frozen, 'a document is found before it is rendered');
  return renderer.facturX(frozen.snapshot, frozen.logo);
}

export const storeDocumentFiles: Job<DocumentKey> = {
  name: 'store-document-files',
  async run(context, key) {
    const document = await findDocument(context, key);
    if (!document || (await readIntactFiles(context, document))) return;
    await storeFiles(context, document, await renderFromSnapshot(context, key));
  },
};

/**
 * The files of an invoice or a credit note, checked against their hashes. Files that are pending,
 * lost or altered are made from the snapshot, and are given even if the volume cannot keep them.
 */
export async function filesOfDocument(
  context: Context,
  document: ArchivedDocument,
): Promise<DocumentFiles> {
  const { ownerId, id } = document;

  async function leaveToJob(fault: Error): Promise<undefined> {
    context.log.warn({ err: rootFault(fault) }, 'a document’s files could not be read or stored');
    await queueJob(context, storeDocumentFiles, { ownerId, id }, `files:${ownerId}:${id}`);
  }

  const stored = await readIntactFiles(context, document).catch(leaveToJob);
  const files = stored ?? (await renderFromSnapshot(context, document));
  if (!stored) await storeFiles(context, document, files).catch(leaveToJob);
  return { number: document.number, ...files };
}

export async function documentFiles(
  context: Context,
  key: DocumentKey,
): Promise<DocumentFiles | undefined> {
  const document = await findDocument(context, key);
  return document && filesOfDocument(context, document);
}
