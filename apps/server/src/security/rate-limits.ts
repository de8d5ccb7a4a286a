import { addMinutes, minutesBetween } from '@vtc/core/calendar/instant';
import type { Refusal } from '@vtc/core/contract/problems';
import { inArray, lte, sql } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { Context } from '../context';
import { placeholder, prepared } from '../database/prepared';
import type { Sweep } from '../jobs/job';
import type { Signer } from './signer';
import { rateWindows } from './tables';

/**
 * Limits by network address are wide, as a mobile operator puts many phones behind one address.
 * A claimant is an e-mail as given from one network address. Each gets only a share of that e-mail's
 * allowance, so that a stranger cannot spend the driver's.
 */
export const RATE_LIMITS = {
  signInCodesPerClaimant: { most: 5, minutes: 15 },
  signInCodesPerEmail: { most: 15, minutes: 15 },
  signInCodesPerAddress: { most: 100, minutes: 15 },
  signInAttemptsPerClaimant: { most: 9, minutes: 60 },
  signInAttemptsPerEmail: { most: 20, minutes: 60 },
  publicRequestsPerAddress: { most: 1_200, minutes: 1 },
  requestsPerDriver: { most: 3_000, minutes: 1 },
  lookupsPerDriver: { most: 240, minutes: 1 },
  uploadsPerDriver: { most: 60, minutes: 60 },
  exportsPerDriver: { most: 60, minutes: 60 },
  mailingsPerDriver: { most: 300, minutes: 24 * 60 },
  receiptsPerDriver: { most: 60, minutes: 60 },
  referralCodesPerDriver: { most: 20, minutes: 60 },
  invitationsPerDriver: { most: 20, minutes: 24 * 60 },
};
export type RateLimits = typeof RATE_LIMITS;

const keyOf = (signer: Signer, limit: string, subject: string): string =>
  signer.digest(`${limit}:${subject}`);

const isOver = lte(rateWindows.endsAt, placeholder('now'));

const countUse = prepared((db) =>
  db
    .insert(rateWindows)
    .values({ key: placeholder('key'), used: 1, endsAt: placeholder('endsAt') })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`case when ${isOver} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({
      used: rateWindows.used,
      endsAt: rateWindows.endsAt,
      // Every server sees the count at once, but no request waits for it to reach the disk.
      commitMode: sql`set_config('synchronous_commit', 'off', true)`,
    }),
);

/** Counts one use in the database, where every server sees it. */
export async function spendAllowance(
  { db, clock, signer, rateLimits }: Context,
  limit: keyof RateLimits,
  subject: string,
): Promise<Result<void, Refusal<'too_many_requests'>>> {
  const { most, minutes } = rateLimits[limit];
  const now = clock.now();
  const [window] = await countUse(db).execute({
    key: keyOf(signer, limit, subject),
    now,
    endsAt: addMinutes(now, minutes),
  });
  invariant(window, 'an upsert returns its row');
  if (window.used <= most) return ok();
  const retryAfterSeconds = Math.ceil(minutesBetween(now, window.endsAt) * 60);
  return err({ code: 'too_many_requests', retryAfterSeconds });
}

export async function forgetAllowances(
  { db, signer, rateLimits }: Context,
  subjects: string[],
): Promise<void> {
  const keys = Object.keys(rateLimits).flatMap((limit) =>
    subjects.map((subject) => keyOf(signer, limit, subject)),
  );
  await db.delete(rateWindows).where(inArray(rateWindows.key, keys));
}

export const forgetEndedRateWindows: Sweep = {
  name: 'forget-ended-rate-windows',
  every: 'hour',
  async run({ db, clock }) {
    await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
  },
};
