import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import { and, eq } from 'drizzle-orm';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import { rootFault } from '../../database/database-faults';
import { prepared } from '../../database/prepared';
import { type Job, queueJob } from '../../jobs/job';
import type { FacturXFiles } from '../../ports/renderer';
import { archivedLogos } from '../logo/tables';
import {
  type ArchivedDocument,
  type DocumentKey,
  findDocument,
  isGivenDocument,
  readIntactFiles,
  storeFiles,
} from './stored-files';
import { documents } from './tables';

export interface DocumentFiles extends FacturXFiles {
  number: string;
}

const selectFrozen = prepared((db) =>
  db
    .select({ snapshot: documents.snapshot, logo: archivedLogos.image })
    .from(documents)
    .leftJoin(
      archivedLogos,
      and(eq(archivedLogos.ownerId, documents.ownerId), eq(archivedLogos.hash, documents.logoHash)),
    )
    .where(isGivenDocument),
);

export async function loadSnapshotAndLogo(
  { db }: Context,
  { ownerId, id }: DocumentKey,
): Promise<{ snapshot: BillingSnapshot; logo: Buffer | null }> {
  const [documentRow] = await selectFrozen(db).execute({ ownerId, id });
  invariant(documentRow, `document ${id} of owner ${ownerId} not found`);
  return documentRow;
}

/** With `changes`, the files are a copy, which is never stored. */
export async function renderFromSnapshot(
  context: Context,
  key: DocumentKey,
  changes?: Pick<BillingSnapshot, 'buyer'>,
): Promise<FacturXFiles> {
  const { snapshot, logo } = await loadSnapshotAndLogo(context, key);
  return context.renderer.facturX({ ...snapshot, ...changes }, logo);
}

const workKeyOf = ({ ownerId, id }: DocumentKey): string => `files:${ownerId}:${id}`;

/** A driver often asks for a PDF while its job is making it: the two then share the work. */
function makeFiles(
  context: Context,
  document: ArchivedDocument,
): Promise<{ files: FacturXFiles; storageFault?: Error }> {
  return context.shareWork(workKeyOf(document), async () => {
    const files = await renderFromSnapshot(context, document);
    return storeFiles(context, document, files).then(
      () => ({ files }),
      (storageFault) => ({ files, storageFault }),
    );
  });
}

export const storeDocumentFiles: Job<DocumentKey> = {
  name: 'store-document-files',
  async run(context, key) {
    const document = await findDocument(context, key);
    if (!document || (await readIntactFiles(context, document))) return;
    const { storageFault } = await makeFiles(context, document);
    if (storageFault) throw storageFault;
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
  const { ownerId, id, number } = document;

  async function leaveToJob(fault: Error): Promise<undefined> {
    context.log.warn({ err: rootFault(fault) }, 'a document’s files could not be read or stored');
    await queueJob(context, storeDocumentFiles, { ownerId, id }, workKeyOf(document));
  }

  const stored = await readIntactFiles(context, document).catch(leaveToJob);
  if (stored) return { number, ...stored };
  const { files, storageFault } = await makeFiles(context, document);
  if (storageFault) await leaveToJob(storageFault);
  return { number, ...files };
}

export async function documentFiles(
  context: Context,
  key: DocumentKey,
): Promise<DocumentFiles | undefined> {
  const document = await findDocument(context, key);
  return document && filesOfDocument(context, document);
}
