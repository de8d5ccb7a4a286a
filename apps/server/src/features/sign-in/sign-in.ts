import type { Tokens } from '@vtc/core/contract/features/sign-in';
import type { Refusal } from '@vtc/core/contract/problems';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import { drivers } from '../../database/tables';
import { spendAllowance } from '../../security/rate-limits';
import { openSession } from './sessions';
import { signInCodes } from './tables';

const ATTEMPTS_PER_CODE = 5;

export async function signIn(
  context: Context,
  { email, code }: { email: string; code: string },
  address: string,
): Promise<Result<Tokens, Refusal<'wrong_code' | 'code_expired' | 'too_many_requests'>>> {
  const share = await spendAllowance(context, 'signInAttemptsPerClaimant', `${email} ${address}`);
  if (share.isErr()) return err(share.error);
  const allowed = await spendAllowance(context, 'signInAttemptsPerEmail', email);
  if (allowed.isErr()) return err(allowed.error);

  const { db, clock, signer } = context;
  const now = clock.now();
  const isTheirs = eq(signInCodes.email, email);
  // Each step is one statement, so guesses sent together are all counted and only one can win.
  const counted = await db
    .update(signInCodes)
    .set({ attempts: sql`${signInCodes.attempts} + 1` })
    .where(
      and(isTheirs, gt(signInCodes.expiresAt, now), lt(signInCodes.attempts, ATTEMPTS_PER_CODE)),
    );
  if (!counted.rowCount) return err({ code: 'code_expired' });
  const spent = await db
    .delete(signInCodes)
    .where(and(isTheirs, eq(signInCodes.digest, signer.digest(`${email}:${code}`))));
  if (!spent.rowCount) return err({ code: 'wrong_code' });

  await db.insert(drivers).values({ email, createdAt: now }).onConflictDoNothing();
  const [driver] = await db
    .select({ id: drivers.id })
    .from(drivers)
    .where(eq(drivers.email, email));
  invariant(driver, 'the account was just found or created');
  return ok(await openSession(context, { ...driver, email }));
}
