import { setImmediate as letOtherRequestsRun } from 'node:timers/promises';
import type { ImportedClient, RowProblem } from '@vtc/core/client-imports/import-preview';
import { LIMITS } from '@vtc/core/contract/limits';
import { isEqual } from 'es-toolkit';
import { err, ok } from 'neverthrow';
import type { Outcome } from '../../database/write-path';
import { cellsByColumn, findHeader } from './columns';
import { readClientRow } from './read-client-row';
import { readCsv } from './read-csv';
import { isWorkbook, readExcel } from './read-excel';

const ROWS_AT_A_STRETCH = 250;

interface ClientFile {
  clients: ImportedClient[];
  problems: RowProblem[];
}

const isTotalRow = (cells: string[] = []): boolean =>
  /^total( général)?\P{L}*$/iu.test(cells.join(' ').trim());

export async function readClientFile(bytes: Uint8Array): Outcome<ClientFile> {
  const table = isWorkbook(bytes) ? await readExcel(bytes) : readCsv(bytes);
  if (table.isErr()) return err(table.error);
  const header = findHeader(table.value);
  if (!header) return err({ code: 'import_header_missing' });

  const titles = table.value[header.index];
  const rows = table.value
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.index)
    // A listing made for printing repeats its header on each page.
    .filter(({ cells }) => cells.some(Boolean) && !isEqual(cells, titles));
  if (isTotalRow(rows.at(-1)?.cells)) rows.pop();
  if (rows.length > LIMITS.importedClients) return err({ code: 'import_too_long' });

  const file: ClientFile = { clients: [], problems: [] };
  for (const { cells, row } of rows) {
    if (row % ROWS_AT_A_STRETCH === 0) await letOtherRequestsRun();
    const { client, messages } = readClientRow(cellsByColumn(header, cells));
    if (client) file.clients.push(client);
    file.problems.push(...messages.map((message) => ({ row, message })));
  }
  return ok(file);
}
