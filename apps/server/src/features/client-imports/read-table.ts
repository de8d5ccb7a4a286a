import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '@vtc/core/contract/limits';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { err, ok } from 'neverthrow';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import type { Outcome } from '../../database/write-path';
import { countKnownColumns, HEADER_SEARCH_ROWS, type Table } from './columns';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MOST_UNZIPPED_BYTES = 4 * LIMITS.uploadedFile;
/** Blank ones included. */
const MOST_LINES = 5 * LIMITS.importedClients;
const SEPARATORS = [';', ',', '\t', '|'];

function unzippedSize(zip: Uint8Array): number {
  let size = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function readExcel(bytes: Uint8Array): Outcome<Table> {
  try {
    if (unzippedSize(bytes) > MOST_UNZIPPED_BYTES) return err({ code: 'import_too_long' });
    const sheets = await readWorkbook(Uint8Array.from(bytes).buffer);
    const tables = sheets.map(({ data }) =>
      data.map((row) => row.map((cell) => String(cell ?? ''))),
    );
    return ok(maxBy(tables, countKnownColumns) ?? []);
  } catch {
    return err({ code: 'import_unreadable' });
  }
}

function readCsv(bytes: Uint8Array): Awaited<Outcome<Table>> {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r\n?/g,
    '\n',
  );
  if (text.includes('\0')) return err({ code: 'import_unreadable' });

  // Judged on the header, as titles and addresses are full of commas.
  const delimiter = maxBy(SEPARATORS, (delimiter) =>
    countKnownColumns(Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MOST_LINES });
  if (data.length === MOST_LINES) return err({ code: 'import_too_long' });
  const [misquoted] = errors;
  return misquoted
    ? err({ code: 'import_quote_unclosed', row: (misquoted.row ?? 0) + 1 })
    : ok(data);
}

export async function readTable(bytes: Uint8Array): Outcome<Table> {
  const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  return isWorkbook ? readExcel(bytes) : readCsv(bytes);
}
