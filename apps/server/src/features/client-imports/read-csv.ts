import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '@vtc/core/contract/limits';
import type { Refusal } from '@vtc/core/contract/problems';
import { maxBy } from 'es-toolkit';
import { err, ok, type Result } from 'neverthrow';
import Papa from 'papaparse';
import { countKnownColumns, HEADER_SEARCH_ROWS, type Table } from './columns';

/** Blank ones included. */
const MOST_LINES = 5 * LIMITS.importedClients;
const SEPARATORS = [';', ',', '\t', '|'];

export function readCsv(bytes: Uint8Array): Result<Table, Refusal> {
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decoded.replace(/\r\n?/g, '\n');

  // Judged on the header, as titles and addresses are full of commas.
  const delimiter = maxBy(SEPARATORS, (delimiter) =>
    countKnownColumns(Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MOST_LINES });
  if (text.includes('\0') && countKnownColumns(data) === 0)
    return err({ code: 'import_unreadable' });
  if (data.length === MOST_LINES) return err({ code: 'import_too_long' });
  const [misquoted] = errors;
  return misquoted
    ? err({ code: 'import_quote_unclosed', row: (misquoted.row ?? 0) + 1 })
    : ok(data);
}
