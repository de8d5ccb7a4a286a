import { createPrivateKey } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes } from '@vtc/core/calendar/instant';
import { SignJWT } from 'jose';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import type { PushChannel, PushFailure } from '../../ports/push-channels';
import { readJson, type ServiceReply, TIMEOUT_IN_JOB_MS } from '../http';
import { sharedToken, type Token } from '../tokens/shared-token';
import { http2Client } from './http2-client';

export interface ApnsOptions {
  teamId: string;
  keyId: string;
  /** The content of the `.p8` file. */
  privateKey: string;
  bundleId: string;
  clock: Clock;
  /** Development builds need `https://api.sandbox.push.apple.com`. */
  url?: string;
  timeoutMs?: number;
}

/** Apple refuses a token older than 60 minutes, and one renewed within 20. */
const PROVIDER_TOKEN_MINUTES = 40;

const Rejection = z.object({ reason: z.string() });

type Reply = Pick<ServiceReply, 'status' | 'text'>;

const reasonOf = (reply: Reply): string | undefined =>
  readJson(reply, Rejection).unwrapOr(undefined)?.reason;

function failureOf(reply: Reply): PushFailure {
  const reason = reasonOf(reply);
  if (reply.status === 410 || reason === 'BadDeviceToken') return { code: 'dead_token', reason };
  // `IdleTimeout` comes with a 400, but blames the connection. With no reason, it is not Apple.
  const isOutage =
    !reason || reason === 'IdleTimeout' || reply.status === 429 || reply.status >= 500;
  return { code: isOutage ? 'unavailable' : 'refused', reason };
}

export function apnsChannel(options: ApnsOptions): PushChannel {
  const { clock, url = 'https://api.push.apple.com', timeoutMs = TIMEOUT_IN_JOB_MS } = options;
  const key = createPrivateKey(options.privateKey);
  const post = http2Client(url, timeoutMs);

  async function signProviderToken(): Promise<Result<Token, never>> {
    const now = clock.now();
    const text = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setIssuedAt(new Date(now))
      .sign(key);
    return ok({ text, isStale: () => clock.now() >= addMinutes(now, PROVIDER_TOKEN_MINUTES) });
  }

  const withToken = sharedToken<Reply>({
    issue: signProviderToken,
    refusesToken: (reply) => reasonOf(reply) === 'ExpiredProviderToken',
  });

  return {
    async send(deviceToken, { title, body, opens }) {
      // expo-notifications hands the app whatever is under the key `body`.
      const payload = { aps: { alert: { title, body }, sound: 'default' }, body: opens };
      const reply = await withToken((providerToken) => {
        const headers = {
          authorization: `bearer ${providerToken}`,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
        };
        return post(`/3/device/${deviceToken}`, headers, JSON.stringify(payload));
      });
      if (reply.isErr()) return err({ code: reply.error });
      return reply.value.status === 200 ? ok() : err(failureOf(reply.value));
    },
  };
}
