import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { changes, type Driver, drivers } from '../../database/tables';
import { databaseLives } from './tables';

// A dump gets a new cluster or new object ids; a recovery to a point in time gets a new timeline.
const FINGERPRINT = sql<string>`concat_ws('.',
  (pg_control_system()).system_identifier,
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()),
  'drivers'::regclass::oid)`;

/** Makes each phone compare what it holds, and stops each driver's invoices until they confirm. */
async function markRestored(db: Db, which?: SQL): Promise<void> {
  const backupRevision = sql`(select coalesce(max(revision), 0) from ${changes} where owner_id = drivers.id)`;
  await db
    .update(drivers)
    .set({ epoch: sql`default`, isNumberingConfirmed: false, backupRevision })
    .where(which);
}

/**
 * A phone has seen a revision that the database never reached: a restore went unnoticed. Its word
 * counts for its own driver alone, or one account could stop everybody's invoices.
 */
export async function noticeDriverIsAhead(
  { db, log }: Context,
  { id, epoch }: Driver,
): Promise<void> {
  log.warn({ driverId: id }, 'a phone is ahead of the database');
  await markRestored(db, and(eq(drivers.id, id), eq(drivers.epoch, epoch)));
}

/** Run at each start and each minute, so that a restore is handled with nobody having to say so. */
export async function noticeRestore({ transaction, clock, log }: Context): Promise<void> {
  await transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('restore'))`);
    const now = clock.now();
    const isCurrent = isNull(databaseLives.endedAt);
    const unchanged = await db
      .update(databaseLives)
      .set({ seenAt: now })
      .where(sql`${isCurrent} and fingerprint = ${FINGERPRINT}`);
    if (unchanged.rowCount) return ok();

    const ended = await db.update(databaseLives).set({ endedAt: now }).where(isCurrent);
    await db.insert(databaseLives).values({ fingerprint: FINGERPRINT, seenAt: now });
    if (!ended.rowCount) return ok();
    log.warn('the database was restored: each driver must confirm their last invoice number');
    return ok(await markRestored(db));
  });
}

/** For a restore that PostgreSQL cannot tell from a restart, such as a disk snapshot put back. */
export async function declareRestore(context: Context): Promise<void> {
  await context.db
    .update(databaseLives)
    .set({ fingerprint: '' })
    .where(isNull(databaseLives.endedAt));
  await noticeRestore(context);
}
