import type { LedgerCheck } from '@vtc/core/contract/features/payments';
import { eq, gt, lte, notExists } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { BulkThrottle } from '../../http/bulk-throttle';
import { CHAINED_TABLES } from './chained-tables';
import { digestOf, nextHash } from './digest';
import { readLinks } from './read-links';
import { ledgerEntries, ledgers } from './tables';

const EMPTY_LEDGER = { purgedPosition: 0, purgedHash: '', lastPosition: 0, lastHash: '' };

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
export async function checkLedger(read: DriverRead, throttle: BulkThrottle): Promise<LedgerCheck> {
  const [ledger = EMPTY_LEDGER] = await read.db.select().from(ledgers).where(owned(read, ledgers));
  const positions = { first: ledger.purgedPosition + 1, last: ledger.lastPosition };
  let intact = { intactEntries: 0, hash: ledger.purgedHash };
  let expectedPosition = positions.first;

  for await (const link of readLinks(read, positions, throttle)) {
    if (link.position !== expectedPosition) break;
    const digest = digestOf(link.kind, link.record);
    if (link.hash !== nextHash(intact.hash, digest)) return { ...intact, fault: 'altered' };
    intact = { intactEntries: intact.intactEntries + 1, hash: link.hash };
    expectedPosition += 1;
  }
  if (expectedPosition <= positions.last) return { ...intact, fault: 'missing' };
  if (intact.hash !== ledger.lastHash) return { ...intact, fault: 'altered' };
  return { ...intact, fault: (await hasUnchainedRecord(read)) ? 'unchained' : null };
}
