import type { RecordOf } from '@vtc/core/sync/records';
import { between } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { CHAINED_TABLES } from './chained-tables';
import type { ChainedKind } from './digest';
import { ledgerEntries } from './tables';

const PAGE_SIZE = 500;

export interface Link {
  position: number;
  hash: string;
  kind: ChainedKind;
  /** As it now is. */
  record: RecordOf<ChainedKind>;
}

/** One page of the chain, by position. An entry whose record has gone is left out. */
export async function linksFrom(read: DriverRead, first: number): Promise<Map<number, Link>> {
  const entries = await read.db
    .select()
    .from(ledgerEntries)
    .where(owned(read, ledgerEntries, between(ledgerEntries.position, first, first + PAGE_SIZE)));
  const links = new Map<number, Link>();
  for (const { kind, records } of CHAINED_TABLES) {
    const ofKind = new Map(
      entries.filter((each) => each.kind === kind).map((each) => [each.recordId, each]),
    );
    for (const record of await records.findAll(read, [...ofKind.keys()])) {
      const entry = ofKind.get(record.id);
      if (entry) links.set(entry.position, { ...entry, record });
    }
  }
  return links;
}
