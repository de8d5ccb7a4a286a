import type { RecordOf } from '@vtc/core/sync/records';
import { between } from 'drizzle-orm';
import { keyBy, sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { BULK_PAGE_SIZE, type BulkThrottle } from '../../http/bulk-throttle';
import { CHAINED_TABLES } from './chained-tables';
import type { ChainedKind } from './digest';
import { ledgerEntries } from './tables';

/** Most entries are invoices or payments, which are loaded by separate queries. */
const ENTRIES_PER_PAGE = 2 * BULK_PAGE_SIZE;

export interface Link {
  position: number;
  hash: string;
  kind: ChainedKind;
  /** As it now is. */
  record: RecordOf<ChainedKind>;
}

/** Both positions are included. */
interface PositionRange {
  first: number;
  last: number;
}

async function readPage(read: DriverRead, { first, last }: PositionRange): Promise<Link[]> {
  const entries = await read.db
    .select()
    .from(ledgerEntries)
    .where(owned(read, ledgerEntries, between(ledgerEntries.position, first, last)));
  const links: Link[] = [];
  for (const { kind, records } of CHAINED_TABLES) {
    const entriesOfKind = entries.filter((entry) => entry.kind === kind);
    if (entriesOfKind.length === 0) continue;
    const recordIds = entriesOfKind.map(({ recordId }) => recordId);
    const found: Link['record'][] = await records.findAll(read, recordIds);
    const recordsById = keyBy(found, ({ id }) => id);
    for (const { position, hash, recordId } of entriesOfKind) {
      const record = recordsById[recordId];
      if (record) links.push({ position, hash, kind, record });
    }
  }
  return sortBy(links, ['position']);
}

/** In position order. An entry whose record has gone is left out. */
export async function* readLinks(
  read: DriverRead,
  { first, last }: PositionRange,
  throttle: BulkThrottle,
): AsyncGenerator<Link> {
  for (let pageStart = first; pageStart <= last; pageStart += ENTRIES_PER_PAGE) {
    const pageEnd = Math.min(pageStart + ENTRIES_PER_PAGE - 1, last);
    yield* await readPage(read, { first: pageStart, last: pageEnd });
    await throttle.yieldToRequests();
  }
}
