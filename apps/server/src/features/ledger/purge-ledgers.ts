import { purgeBefore } from '@vtc/core/invoices/retention';
import { and, desc, eq, inArray, lt, lte, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Db } from '../../database/database';
import type { Sweep } from '../../jobs/job';
import { CHAINED_TABLES } from './chained-tables';
import { ledgerEntries, ledgers } from './tables';

/** Removes a chain's start, records included, and notes where what is left of it begins. */
async function purgeUpTo(
  db: Db,
  { ownerId, position, hash }: typeof ledgerEntries.$inferSelect,
): Promise<void> {
  await db.execute(sql`set local vtc.purge = 'on'`);
  const isExpired = and(eq(ledgerEntries.ownerId, ownerId), lte(ledgerEntries.position, position));
  for (const { kind, table } of CHAINED_TABLES) {
    const ids = db
      .select({ id: ledgerEntries.recordId })
      .from(ledgerEntries)
      .where(and(isExpired, eq(ledgerEntries.kind, kind)));
    await db.delete(table).where(and(eq(table.ownerId, ownerId), inArray(table.id, ids)));
  }
  await db.delete(ledgerEntries).where(isExpired);

  const isTheirs = eq(ledgers.ownerId, ownerId);
  await db.update(ledgers).set({ purgedPosition: position, purgedHash: hash }).where(isTheirs);
  await db.delete(ledgers).where(and(isTheirs, eq(ledgers.lastPosition, position)));
}

export const purgeLedgers: Sweep = {
  name: 'purge-ledgers',
  every: 'hour',
  async run(context) {
    const lastExpired = await context.db
      .selectDistinctOn([ledgerEntries.ownerId])
      .from(ledgerEntries)
      .where(lt(ledgerEntries.retainUntil, purgeBefore(context.clock.now())))
      .orderBy(ledgerEntries.ownerId, desc(ledgerEntries.position));
    for (const entry of lastExpired) {
      await context.transaction(async (db) => ok(await purgeUpTo(db, entry)));
    }
  },
};
