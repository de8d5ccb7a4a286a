import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import type { ServedFile } from '../http/handlers';

export interface ZipEntry {
  /** Its path in the archive. */
  name: string;
  input: Uint8Array | string | AsyncIterable<string>;
}

/**
 * Entries are asked for only as fast as they are downloaded, and no more once the download is cut,
 * so they must hold no connection or open file in between. If one throws, the connection is cut
 * before the archive's index is written, and no tool takes what was received for a whole archive.
 */
export function zipFile(
  fileName: string,
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): ServedFile {
  return { contentType: 'application/zip', fileName, content: Readable.fromWeb(makeZip(entries)) };
}
