import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import { and, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { drivers } from '../../database/tables';
import { databaseLives } from './tables';

const REVIVAL_MINUTES = 30 * 24 * 60;

/**
 * An account opened after the backup is in no table, but its phone holds a token that this server
 * signed in the lost period. It comes back empty, under its id, for the phone to fill.
 */
export async function reviveAccount(
  { db, clock }: Context,
  { ownerId, email, openedAt }: { ownerId: Id; email: string; openedAt: Instant },
): Promise<boolean> {
  const { seenAt, endedAt } = databaseLives;
  const isRecent = gt(endedAt, addMinutes(clock.now(), -REVIVAL_MINUTES));
  if (
    !(await db.$count(databaseLives, and(lte(seenAt, openedAt), gt(endedAt, openedAt), isRecent)))
  )
    return false;

  const created = await db
    .insert(drivers)
    .values({ id: ownerId, email, createdAt: openedAt, isNumberingConfirmed: false })
    .onConflictDoNothing();
  return Boolean(created.rowCount);
}
