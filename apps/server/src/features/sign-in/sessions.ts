import { randomUUID } from 'node:crypto';
import { addMinutes, Instant } from '@vtc/core/calendar/instant';
import type { Tokens } from '@vtc/core/contract/features/sign-in';
import type { Refusal } from '@vtc/core/contract/problems';
import { Id } from '@vtc/core/identifiers/id';
import { and, eq, lt, lte } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Sweep } from '../../jobs/job';
import { ACCESS_TOKEN } from '../../security/access-token';
import type { TokenKind } from '../../security/signer';
import { reviveAccount } from '../recovery/revive-account';
import { sessions, signInCodes } from './tables';

const RefreshClaims = z.object({
  id: Id,
  generation: z.int(),
  ownerId: Id,
  email: z.string(),
  openedAt: Instant,
});
type RefreshClaims = z.infer<typeof RefreshClaims>;

const REFRESH_TOKEN: TokenKind<RefreshClaims> = {
  purpose: 'refresh',
  lifetimeMinutes: 180 * 24 * 60,
  claims: RefreshClaims,
};

async function tokensFor({ signer }: Context, claims: RefreshClaims): Promise<Tokens> {
  return {
    accessToken: await signer.sign(ACCESS_TOKEN, { sub: claims.ownerId }),
    refreshToken: await signer.sign(REFRESH_TOKEN, claims),
    driverId: claims.ownerId,
  };
}

export async function openSession(
  context: Context,
  driver: { id: Id; email: string },
): Promise<Tokens> {
  const session = { id: randomUUID(), generation: 0, ownerId: driver.id };
  const openedAt = context.clock.now();
  await context.db.insert(sessions).values({ ...session, refreshedAt: openedAt });
  return tokensFor(context, { ...session, email: driver.email, openedAt });
}

export async function endSession({ db, signer }: Context, refreshToken: string): Promise<void> {
  const claims = await signer.verify(REFRESH_TOKEN, refreshToken);
  if (claims) await db.delete(sessions).where(eq(sessions.id, claims.id));
}

/**
 * A refresh token serves until its successor has been used, so a lost reply signs nobody out.
 * One that comes back after that is in two hands, and ends the session.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<Result<Tokens, Refusal<'sign_in_required'>>> {
  const claims = await context.signer.verify(REFRESH_TOKEN, refreshToken);
  if (!claims) return err({ code: 'sign_in_required' });

  const generation = claims.generation + 1;
  const [session] = await context.db
    .update(sessions)
    .set({ generation, refreshedAt: context.clock.now() })
    .where(and(eq(sessions.id, claims.id), lte(sessions.generation, generation)))
    .returning();
  if (session) return ok(await tokensFor(context, { ...claims, generation }));
  if (await reviveAccount(context, claims))
    return ok(await openSession(context, { id: claims.ownerId, email: claims.email }));

  await endSession(context, refreshToken);
  return err({ code: 'sign_in_required' });
}

export const forgetExpiredSignIns: Sweep = {
  name: 'forget-expired-sign-ins',
  every: 'hour',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db
      .delete(sessions)
      .where(lt(sessions.refreshedAt, addMinutes(now, -REFRESH_TOKEN.lifetimeMinutes)));
  },
};
