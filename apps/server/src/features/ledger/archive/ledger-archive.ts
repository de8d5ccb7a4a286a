import { createHash, type Hash } from 'node:crypto';
import { getYearRange } from '@vtc/core/calendar/calendar-day';
import type { Seller } from '@vtc/core/documents/parties';
import type { DriverRead } from '../../../database/driver-scope';
import type { ZipEntry } from '../../../downloads/zip';
import { type BulkThrottle, throttlePages } from '../../../http/bulk-throttle';
import { sealedText } from '../digest';
import type { Link } from '../read-links';
import { ARCHIVE_FORMAT, ARCHIVE_NOTICE } from './notice';
import { readLedgerYear } from './read-year';
import { buildEntriesCsv, buildTotalsCsv } from './spreadsheets';

async function* buildSealedLines(pages: AsyncIterable<Link[]>): AsyncGenerator<string> {
  for await (const links of pages)
    yield links.map(({ kind, record }) => `${sealedText(kind, record)}\n`).join('');
}

/** Passes `chunks` through, and adds each one to `hash`. */
async function* hashChunks(
  chunks: AsyncIterable<string> | Iterable<string>,
  hash: Hash,
): AsyncGenerator<string> {
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
}

/** A year of the ledger, with all that an inspector needs to check its chain without the app. */
export async function* buildLedgerArchive(
  read: DriverRead,
  year: number,
  seller: Seller,
  throttle: BulkThrottle,
): AsyncGenerator<ZipEntry> {
  const period = getYearRange(year);
  const { previousHash, links } = await readLedgerYear(read, period, throttle);
  const manifest = {
    format: ARCHIVE_FORMAT,
    entreprise: seller.name,
    siret: seller.siret,
    annee: year,
    creeLe: read.now,
    provisoire: read.today <= period.to,
    ecritures: links.length,
    empreinteDeDebut: previousHash,
    empreinteDeFin: links.at(-1)?.hash ?? previousHash,
  };
  const files = {
    'LISEZ-MOI.txt': [ARCHIVE_NOTICE],
    'manifeste.json': [`${JSON.stringify(manifest, null, 2)}\n`],
    'registre.csv': buildEntriesCsv(throttlePages(links, throttle)),
    'totaux.csv': buildTotalsCsv(links),
    'donnees-scellees.jsonl': buildSealedLines(throttlePages(links, throttle)),
  };

  const checksumLines: string[] = [];
  for (const [name, chunks] of Object.entries(files)) {
    const hash = createHash('sha256');
    // The ZIP writer reads an entry to its end before it asks for the next one.
    yield { name, input: hashChunks(chunks, hash) };
    checksumLines.push(`${hash.digest('hex')}  ${name}\n`);
  }
  yield { name: 'empreintes.sha256', input: checksumLines.join('') };
}
