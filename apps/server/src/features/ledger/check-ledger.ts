import type { LedgerCheck } from '@vtc/core/contract/features/payments';
import { between, eq, gt, lte, notExists } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { CHAINED_TABLES } from './chained-tables';
import { digestOf, nextHash } from './digest';
import { ledgerEntries, ledgers } from './tables';

const PAGE_SIZE = 500;
const EMPTY_LEDGER = { purgedPosition: 0, purgedHash: '', lastPosition: 0, lastHash: '' };

interface Link {
  hash: string;
  /** Of the record as it now is. */
  digest: string;
}

/** By position. An entry whose record has gone is left out. */
async function linksFrom(read: DriverRead, first: number): Promise<Map<number, Link>> {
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
      if (entry) links.set(entry.position, { hash: entry.hash, digest: digestOf(kind, record) });
    }
  }
  return links;
}

async function hasUnchainedRecord(read: DriverRead): Promise<boolean> {
  for (const { kind, table } of CHAINED_TABLES) {
    const itsEntry = read.db
      .select()
      .from(ledgerEntries)
      .innerJoin(ledgers, eq(ledgers.ownerId, ledgerEntries.ownerId))
      .where(
        owned(
          read,
          ledgerEntries,
          eq(ledgerEntries.kind, kind),
          eq(ledgerEntries.recordId, table.id),
          gt(ledgerEntries.position, ledgers.purgedPosition),
          lte(ledgerEntries.position, ledgers.lastPosition),
        ),
      );
    if ((await read.db.$count(table, owned(read, table, notExists(itsEntry)))) > 0) return true;
  }
  return false;
}

/**
 * Works the chain out again from the records themselves. It needs no lock: what is recorded
 * meanwhile lies past the end that it reads first.
 */
export async function checkLedger(read: DriverRead): Promise<LedgerCheck> {
  const [ledger = EMPTY_LEDGER] = await read.db.select().from(ledgers).where(owned(read, ledgers));
  let intact = { intactEntries: 0, hash: ledger.purgedHash };
  let links = new Map<number, Link>();

  for (let position = ledger.purgedPosition + 1; position <= ledger.lastPosition; position += 1) {
    if (!links.has(position)) links = await linksFrom(read, position);
    const link = links.get(position);
    if (!link) return { ...intact, fault: 'missing' };
    if (link.hash !== nextHash(intact.hash, link.digest)) return { ...intact, fault: 'altered' };
    intact = { intactEntries: intact.intactEntries + 1, hash: link.hash };
  }
  if (intact.hash !== ledger.lastHash) return { ...intact, fault: 'altered' };
  return { ...intact, fault: (await hasUnchainedRecord(read)) ? 'unchained' : null };
}
