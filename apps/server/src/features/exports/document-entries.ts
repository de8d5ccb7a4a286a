import { Readable } from 'node:stream';
import { chunk, keyBy } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import type { ZipEntry } from '../../downloads/zip';
import { type DocumentFiles, filesOfDocument } from '../documents/document-files';
import { type ArchivedDocument, findDocuments, readIntactFiles } from '../documents/stored-files';
import type { Books } from './books';

const USUAL_BYTES = 40_000;
const FOUND_AT_ONCE = 100;
// Few enough to leave disk threads and the renderer to other requests.
const READ_AT_ONCE = 4;

async function* archivedDocuments(
  context: Context,
  books: Books,
): AsyncGenerator<ArchivedDocument> {
  for (const ids of chunk(books.documentIds, FOUND_AT_ONCE)) {
    const found = keyBy(await findDocuments(context, books.ownerId, ids), ({ id }) => id);
    for (const id of ids) {
      invariant(found[id], 'a document is archived as it is issued');
      yield found[id];
    }
  }
}

export async function* documentEntries(context: Context, books: Books): AsyncGenerator<ZipEntry> {
  const files: AsyncIterable<DocumentFiles> = Readable.from(archivedDocuments(context, books)).map(
    async (document) => {
      // The stream reads ahead of the archive, so it must pause by itself.
      await context.bulkThrottle.yieldToRequests();
      return filesOfDocument(context, document);
    },
    { concurrency: READ_AT_ONCE },
  );
  for await (const { number, pdf, xml } of files) {
    yield { name: `pdf/${number}.pdf`, input: pdf };
    yield { name: `factur-x/${number}.xml`, input: xml };
  }
}

/** One driver's documents weigh much the same, as fonts and the logo make up most of each. */
export async function estimateBytes(
  context: Context,
  { ownerId, documentIds }: Books,
): Promise<number> {
  const [first] = await findDocuments(context, ownerId, documentIds.slice(0, 1));
  // An estimate is worth neither a wait for the renderer nor a failure.
  const sample = first && (await readIntactFiles(context, first).catch(() => undefined));
  return (sample ? sample.pdf.length + sample.xml.length : USUAL_BYTES) * documentIds.length;
}
