import type { Id } from '@vtc/core/identifiers/id';
import { chunk } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import type { ZipEntry } from '../../downloads/zip';
import { type DocumentFiles, documentFiles } from '../documents/document-files';
import type { Books } from './books';

// Few enough to leave database connections, disk threads and the renderer to other requests.
const READ_AT_ONCE = 4;

async function filesOf(context: Context, { ownerId }: Books, id: Id): Promise<DocumentFiles> {
  const files = await documentFiles(context, { ownerId, id });
  invariant(files, 'a document is archived as it is issued');
  return files;
}

export async function* documentEntries(context: Context, books: Books): AsyncGenerator<ZipEntry> {
  for (const ids of chunk(books.documentIds, READ_AT_ONCE)) {
    const batch = await Promise.all(ids.map((id) => filesOf(context, books, id)));
    for (const { number, pdf, xml } of batch) {
      yield { name: `pdf/${number}.pdf`, input: pdf };
      yield { name: `factur-x/${number}.xml`, input: xml };
    }
  }
}

/** One driver's documents weigh much the same, as fonts and the logo make up most of each. */
export async function estimateBytes(context: Context, books: Books): Promise<number> {
  const sample = books.documentIds.at(-1);
  if (!sample) return 0;
  const { pdf, xml } = await filesOf(context, books, sample);
  return (pdf.length + xml.length) * books.documentIds.length;
}
