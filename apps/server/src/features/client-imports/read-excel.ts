import { LIMITS } from '@vtc/core/contract/limits';
import { maxBy, sumBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { err, ok } from 'neverthrow';
import readWorkbook from 'read-excel-file/universal';
import type { Outcome } from '../../database/write-path';
import { countKnownColumns, type Table } from './columns';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MOST_UNZIPPED_BYTES = 4 * LIMITS.uploadedFile;
const MOST_CELLS = 4_000_000;

export const isWorkbook = (bytes: Uint8Array): boolean =>
  ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + Number.parseInt(letter, 36) - 9, 0);

function gridSize(part: Uint8Array): number {
  let [lastRow, height, width] = [0, 0, 0];
  for (const [, column, row] of strFromU8(part).matchAll(/\br\s*=\s*["']([A-Z]*)(\d+)/gi)) {
    lastRow = Math.max(lastRow, Number(row));
    if (!column) continue;
    height = Math.max(height, Number(row));
    width = Math.max(width, columnNumber(column));
  }
  return lastRow + height * width;
}

/** The reader fills the grid up to its furthest cell: one stray cell in a small file means billions. */
function fitsInMemory(workbook: Uint8Array): boolean {
  let unzippedBytes = 0;
  const parts = unzipSync(workbook, {
    filter({ originalSize }) {
      unzippedBytes += originalSize;
      return unzippedBytes <= MOST_UNZIPPED_BYTES;
    },
  });
  return (
    unzippedBytes <= MOST_UNZIPPED_BYTES && sumBy(Object.values(parts), gridSize) <= MOST_CELLS
  );
}

/** The sheet that looks most like a list of clients. */
export async function readExcel(workbook: Uint8Array): Outcome<Table> {
  try {
    if (!fitsInMemory(workbook)) return err({ code: 'import_too_long' });
    const sheets = await readWorkbook(Uint8Array.from(workbook).buffer);
    const tables = sheets.map(({ data }) =>
      data.map((row) => row.map((cell) => String(cell ?? ''))),
    );
    return ok(maxBy(tables, countKnownColumns) ?? []);
  } catch {
    return err({ code: 'import_unreadable' });
  }
}
