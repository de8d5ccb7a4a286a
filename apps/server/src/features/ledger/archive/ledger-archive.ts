import { text } from 'node:stream/consumers';
import { type DayRange, yearOf } from '@vtc/core/calendar/calendar-day';
import type { Seller } from '@vtc/core/documents/parties';
import type { DriverRead } from '../../../database/driver-scope';
import type { ZipEntry } from '../../../downloads/zip';
import { sealedText, sha256 } from '../digest';
import { ARCHIVE_FORMAT, ARCHIVE_NOTICE } from './notice';
import { readLedgerYear } from './read-year';
import { entriesCsv, totalsCsv } from './spreadsheets';

/** A year of the ledger, with all that an inspector needs to check its chain without the app. */
export async function ledgerArchive(
  read: DriverRead,
  year: DayRange,
  seller: Seller,
): Promise<ZipEntry[]> {
  const { previousHash, links } = await readLedgerYear(read, year);
  const manifest = {
    format: ARCHIVE_FORMAT,
    entreprise: seller.name,
    siret: seller.siret,
    annee: yearOf(year.to),
    creeLe: read.now,
    provisoire: read.today <= year.to,
    ecritures: links.length,
    empreinteDeDebut: previousHash,
    empreinteDeFin: links.at(-1)?.hash ?? previousHash,
  };
  const sealed = links.map(({ kind, record }) => `${sealedText(kind, record)}\n`);
  const files = [
    { name: 'LISEZ-MOI.txt', input: ARCHIVE_NOTICE },
    { name: 'manifeste.json', input: `${JSON.stringify(manifest, null, 2)}\n` },
    { name: 'registre.csv', input: await text(entriesCsv(links)) },
    { name: 'totaux.csv', input: await text(totalsCsv(links)) },
    { name: 'donnees-scellees.jsonl', input: sealed.join('') },
  ];
  const hashes = files.map(({ name, input }) => `${sha256(input)}  ${name}\n`);
  return [...files, { name: 'empreintes.sha256', input: hashes.join('') }];
}
