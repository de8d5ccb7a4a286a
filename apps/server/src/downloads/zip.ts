import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';
import type { BulkThrottle } from '../http/bulk-throttle';
import type { ServedFile } from '../http/handlers';
import { fileHeader, indexEnd, indexEntry, type PackedFile } from './zip-records';

export interface ZipEntry {
  /** Its path in the archive. */
  name: string;
  /** Text is compressed. Bytes, which are mostly PDFs and pictures, are stored as they are. */
  input: Uint8Array | string | AsyncIterable<string>;
}

type ZipEntries = AsyncIterable<ZipEntry> | Iterable<ZipEntry>;

async function packEntry({ name, input }: ZipEntry, throttle: BulkThrottle): Promise<PackedFile> {
  if (input instanceof Uint8Array) {
    return { name, method: 'stored', data: input, size: input.length, checksum: crc32(input) };
  }
  const measures = { size: 0, checksum: 0 };
  async function* measure(texts: AsyncIterable<string>): AsyncGenerator<string> {
    for await (const text of texts) {
      measures.size += Buffer.byteLength(text);
      if (text) measures.checksum = crc32(text, measures.checksum);
      yield text;
      await throttle.yieldToRequests();
    }
  }
  const data = await pipeline(Readable.from(input), measure, createDeflateRaw(), buffer);
  return { name, method: 'deflated', data, ...measures };
}

async function* streamArchive(
  entries: ZipEntries,
  throttle: BulkThrottle,
): AsyncGenerator<Uint8Array> {
  const today = new Date();
  // Kept as text, since each small Buffer would hold on to a whole slab of Node's pool.
  const indexEntries: string[] = [];
  let offset = 0;
  for await (const entry of entries) {
    const file = await packEntry(entry, throttle);
    const header = fileHeader(file, today);
    indexEntries.push(indexEntry(file, today, offset).toString('latin1'));
    offset += header.length + file.data.length;
    yield header;
    yield file.data;
    await throttle.yieldToRequests();
  }
  const index = Buffer.from(indexEntries.join(''), 'latin1');
  yield index;
  yield indexEnd({ files: indexEntries.length, start: offset, size: index.length });
}

/**
 * Entries are asked for only as fast as they are downloaded, and no more once the download is cut.
 * If one throws, the connection is cut before the archive's index is written, so no tool takes
 * what was received for a whole archive.
 */
export function createZipFile(
  fileName: string,
  entries: ZipEntries,
  throttle: BulkThrottle,
): ServedFile {
  const content = Readable.from(streamArchive(entries, throttle), { objectMode: false });
  return { contentType: 'application/zip', fileName, content };
}
