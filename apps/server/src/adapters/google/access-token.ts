import { createPrivateKey } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { SignJWT } from 'jose';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import { callService, readJson, type ServiceReply, type ServiceRequest } from '../http';

/** `client_email`, `private_key` and `token_uri` in the key file that Google issues. */
export interface ServiceAccount {
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

interface AccessTokenOptions {
  account: ServiceAccount;
  scope: string;
  clock: Clock;
}

const Grant = z.object({ access_token: z.string(), expires_in: z.number() });
const ASSERTION_MINUTES = 60;
const RENEW_EARLY_MINUTES = 5;

/** Gives `callService` a service account's access token: cached, and renewed once on a 401. */
export function withAccessToken({ account, scope, clock }: AccessTokenOptions): typeof callService {
  const key = createPrivateKey(account.privateKey);
  let cached: { token: string; renewAt: Instant } | undefined;

  function signAssertion(now: Instant): Promise<string> {
    return new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.clientEmail)
      .setAudience(account.tokenUrl)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(addMinutes(now, ASSERTION_MINUTES)))
      .sign(key);
  }

  async function accessToken(timeoutMs: number): Promise<Result<string, 'unavailable'>> {
    const now = clock.now();
    if (cached && now < cached.renewAt) return ok(cached.token);

    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await signAssertion(now),
    });
    const reply = await callService(account.tokenUrl, { method: 'POST', body, timeoutMs });
    const grant = reply.andThen((received) => readJson(received, Grant));
    if (grant.isErr()) return err(grant.error);

    const { access_token: token, expires_in: seconds } = grant.value;
    cached = { token, renewAt: addMinutes(now, seconds / 60 - RENEW_EARLY_MINUTES) };
    return ok(token);
  }

  async function send(
    url: string | URL,
    request: ServiceRequest,
  ): Promise<Result<ServiceReply, 'unavailable'>> {
    const token = await accessToken(request.timeoutMs);
    if (token.isErr()) return err(token.error);
    const headers = { ...request.headers, authorization: `Bearer ${token.value}` };
    return callService(url, { ...request, headers });
  }

  return async (url, request) => {
    const reply = await send(url, request);
    if (reply.isErr() || reply.value.status !== 401) return reply;
    cached = undefined;
    return send(url, request);
  };
}
