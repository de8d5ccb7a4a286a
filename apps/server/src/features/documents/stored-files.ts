import { createHash } from 'node:crypto';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { placeholder, prepared, preparedByIds } from '../../database/prepared';
import type { FacturXFiles } from '../../ports/renderer';
import { documentDuplicates, documents } from './tables';

/** An invoice or a credit note. Its owner's account may be gone. */
export interface DocumentKey {
  ownerId: Id;
  id: Id;
}

export type ArchivedDocument = DocumentKey &
  Pick<typeof documents.$inferSelect, 'number' | 'pdfHash' | 'xmlHash'>;

interface Hashes {
  pdfHash: string;
  xmlHash: string;
}

export const FORMATS = ['pdf', 'xml'] as const;

export function fileKey(
  { ownerId, number }: Pick<ArchivedDocument, 'ownerId' | 'number'>,
  format: keyof FacturXFiles,
): string {
  return `owner/${ownerId}/invoices/${number}.${format}`;
}

export const isDocument = ({
  ownerId,
  id,
}: Record<keyof DocumentKey, Id | Placeholder>): SQL | undefined =>
  and(eq(documents.ownerId, ownerId), eq(documents.id, id));

/** For a prepared query that is given a `DocumentKey`. */
export const isGivenDocument = isDocument({
  ownerId: placeholder('ownerId'),
  id: placeholder('id'),
});

const selectDocuments = preparedByIds(documents, (db, hasKey) => {
  const { ownerId, id, number, pdfHash, xmlHash } = documents;
  return db.select({ ownerId, id, number, pdfHash, xmlHash }).from(documents).where(hasKey);
});

/** In no particular order. */
export function findDocuments(
  { db }: Pick<Context, 'db'>,
  ownerId: Id,
  ids: Id[],
): Promise<ArchivedDocument[]> {
  return selectDocuments(db, { ownerId, ids });
}

export async function findDocument(
  context: Pick<Context, 'db'>,
  { ownerId, id }: DocumentKey,
): Promise<ArchivedDocument | undefined> {
  return (await findDocuments(context, ownerId, [id]))[0];
}

export function hashesOf({ pdf, xml }: FacturXFiles): Hashes {
  const sha256 = (file: Buffer): string => createHash('sha256').update(file).digest('hex');
  return { pdfHash: sha256(pdf), xmlHash: sha256(xml) };
}

const areOriginal = (document: ArchivedDocument | undefined, hashes: Hashes): boolean =>
  document?.pdfHash === hashes.pdfHash && document.xmlHash === hashes.xmlHash;

async function areDuplicate({ db }: Context, key: DocumentKey, hashes: Hashes): Promise<boolean> {
  const { ownerId, id, pdfHash, xmlHash } = documentDuplicates;
  const matches = and(
    eq(ownerId, key.ownerId),
    eq(id, key.id),
    eq(pdfHash, hashes.pdfHash),
    eq(xmlHash, hashes.xmlHash),
  );
  return (await db.$count(documentDuplicates, matches)) > 0;
}

/** Undefined if a file is pending, missing, or not what was recorded. */
export async function readIntactFiles(
  context: Context,
  document: ArchivedDocument,
): Promise<FacturXFiles | undefined> {
  if (!document.pdfHash) return undefined;
  const [pdf, xml] = await Promise.all(
    FORMATS.map((format) => context.files.read(fileKey(document, format))),
  );
  if (!pdf || !xml) return undefined;
  const hashes = hashesOf({ pdf, xml });
  const isIntact = areOriginal(document, hashes) || (await areDuplicate(context, document, hashes));
  return isIntact ? { pdf, xml } : undefined;
}

const recordFirstHashes = prepared((db) =>
  db
    .update(documents)
    .set({ pdfHash: sql`${placeholder('pdfHash')}`, xmlHash: sql`${placeholder('xmlHash')}` })
    // Asking about the PDF's hash would draw the plan to the index of all pending documents.
    .where(and(isGivenDocument, isNull(documents.xmlHash))),
);

/** The first files stored are the original. Later ones that differ are recorded as a duplicate. */
export async function storeFiles(
  context: Context,
  document: ArchivedDocument,
  files: FacturXFiles,
): Promise<void> {
  const { db, clock } = context;
  await context.files.write(
    FORMATS.map((format) => ({ key: fileKey(document, format), content: files[format] })),
  );

  const hashes = hashesOf(files);
  const first = await recordFirstHashes(db).execute({ ...document, ...hashes });
  if (first.rowCount || areOriginal(await findDocument(context, document), hashes)) return;
  await db
    .insert(documentDuplicates)
    .values({ ownerId: document.ownerId, id: document.id, ...hashes, renderedAt: clock.now() })
    .onConflictDoNothing();
}
