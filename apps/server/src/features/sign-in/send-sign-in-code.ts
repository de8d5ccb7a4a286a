import { randomInt } from 'node:crypto';
import { APP_NAME } from '@vtc/core/app-name';
import { addMinutes } from '@vtc/core/calendar/instant';
import type { Refusal } from '@vtc/core/contract/problems';
import type { Done } from '@vtc/core/contract/route';
import { err, ok, type Result, safeTry } from 'neverthrow';
import type { Context } from '../../context';
import type { Mail } from '../../ports/mailer';
import { spendAllowance } from '../../security/rate-limits';
import { signInCodes } from './tables';

const LIFETIME_MINUTES = 10;

type Refused = Refusal<'too_many_requests' | 'email_refused' | 'unavailable'>;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} est votre code ${APP_NAME}`,
    text: [
      `Votre code de connexion : ${code}`,
      `Il est valable ${LIFETIME_MINUTES} minutes. Ne le communiquez à personne.`,
      'Si vous n’avez rien demandé, ignorez ce message.',
    ].join('\n\n'),
  };
}

/** Mailed at once, not by a job: the code is never stored in clear, and a failure is reported. */
export async function sendSignInCode(
  context: Context,
  email: string,
  address: string,
): Promise<Result<Done, Refused>> {
  return safeTry<Done, Refused>(async function* () {
    yield* await spendAllowance(context, 'signInCodesPerAddress', address);
    yield* await spendAllowance(context, 'signInCodesPerClaimant', `${email} ${address}`);
    yield* await spendAllowance(context, 'signInCodesPerEmail', email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      digest: context.signer.digest(`${email}:${code}`),
      attempts: 0,
      expiresAt: addMinutes(context.clock.now(), LIFETIME_MINUTES),
    };
    await context.db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

    const sent = await context.mailer.send(codeMail(email, code));
    if (sent.isOk()) return ok({});
    return err<Done, Refused>({
      code: sent.error === 'recipient_refused' ? 'email_refused' : 'unavailable',
    });
  });
}
