import { once } from 'node:events';
import { Readable } from 'node:stream';
import ZipStream from 'zip-stream';
import type { ServedFile } from '../http/handlers';

const PIECES_PER_BLOCK = 1_000;

export interface ZipEntry {
  /** Its path in the archive. */
  name: string;
  /** Text is compressed. Bytes, which are mostly PDFs and pictures, are stored as they are. */
  input: Uint8Array | string | AsyncIterable<string>;
}

type ZipEntries = AsyncIterable<ZipEntry> | Iterable<ZipEntry>;

function addEntry(zip: ZipStream, { name, input }: ZipEntry): Promise<void> {
  const store = input instanceof Uint8Array;
  const source = store
    ? Buffer.from(input.buffer, input.byteOffset, input.length)
    : Readable.from(input);
  return new Promise((resolve, reject) => {
    zip.entry(source, { name, store }, (fault) => (fault ? reject(fault) : resolve()));
  });
}

/**
 * Gives a function that takes what has been written so far. The library writes the index at one go,
 * a few bytes at a time: piped to a slow phone, the pieces for 60,000 files would hold 400 MB.
 */
function collectOutput(zip: ZipStream): () => Buffer {
  const blocks: Buffer[] = [];
  const pieces: Buffer[] = [];
  zip.on('data', (piece: Buffer) => {
    if (pieces.push(piece) === PIECES_PER_BLOCK) blocks.push(Buffer.concat(pieces.splice(0)));
  });
  return () => Buffer.concat([...blocks.splice(0), ...pieces.splice(0)]);
}

async function* archiveOf(entries: ZipEntries): AsyncGenerator<Buffer> {
  const zip = new ZipStream();
  const takeOutput = collectOutput(zip);
  for await (const entry of entries) {
    await addEntry(zip, entry);
    yield takeOutput();
  }
  zip.finalize();
  await once(zip, 'end');
  yield takeOutput();
}

/**
 * Entries are asked for only as fast as they are downloaded, and no more once the download is cut.
 * If one throws, the connection is cut before the archive's index is written, so no tool takes
 * what was received for a whole archive.
 */
export function zipFile(fileName: string, entries: ZipEntries): ServedFile {
  const content = Readable.from(archiveOf(entries), { objectMode: false });
  return { contentType: 'application/zip', fileName, content };
}
