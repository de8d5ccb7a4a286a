import { createPrivateKey } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { callService, readJson } from '../http';
import { type AuthorizedCall, withBearerToken } from './oauth';

/** `client_email`, `private_key` and `token_uri` in the key file that Google issues. */
export interface ServiceAccount {
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

interface ServiceAccountOptions {
  account: ServiceAccount;
  scope: string;
  clock: Clock;
  timeoutMs: number;
}

const Grant = z.object({ access_token: z.string(), expires_in: z.number() });
const ASSERTION_MINUTES = 60;
const RENEW_EARLY_MINUTES = 5;

export function asServiceAccount({
  account,
  scope,
  clock,
  timeoutMs,
}: ServiceAccountOptions): AuthorizedCall {
  const key = createPrivateKey(account.privateKey);

  function signAssertion(now: Instant): Promise<string> {
    return new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.clientEmail)
      .setAudience(account.tokenUrl)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(addMinutes(now, ASSERTION_MINUTES)))
      .sign(key);
  }

  return withBearerToken(async () => {
    const now = clock.now();
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await signAssertion(now),
    });
    const reply = await callService(account.tokenUrl, { method: 'POST', body, timeoutMs });
    return reply
      .andThen((received) => readJson(received, Grant))
      .map((grant) => {
        const renewAt = addMinutes(now, grant.expires_in / 60 - RENEW_EARLY_MINUTES);
        return { text: grant.access_token, isStale: () => clock.now() >= renewAt };
      });
  }, timeoutMs);
}
