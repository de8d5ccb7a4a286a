import { createPrivateKey } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { SignJWT } from 'jose';
import { err, ok } from 'neverthrow';
import { z } from 'zod';
import type { PushChannel, PushFailure } from '../../ports/push-channels';
import { readJson, type ServiceReply, TIMEOUT_IN_JOB_MS } from '../http';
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

function failureOf(reply: Pick<ServiceReply, 'status' | 'text'>): PushFailure {
  const reason = readJson(reply, Rejection).unwrapOr(undefined)?.reason;
  if (reply.status === 410 || reason === 'BadDeviceToken') return { code: 'dead_token', reason };
  return { code: reply.status === 429 || reply.status >= 500 ? 'unavailable' : 'refused', reason };
}

export function apnsChannel(options: ApnsOptions): PushChannel {
  const { clock, url = 'https://api.push.apple.com', timeoutMs = TIMEOUT_IN_JOB_MS } = options;
  const key = createPrivateKey(options.privateKey);
  const post = http2Client(url, timeoutMs);
  let cached: { token: Promise<string>; renewAt: Instant } | undefined;

  function providerToken(): Promise<string> {
    const now = clock.now();
    if (cached && now < cached.renewAt) return cached.token;
    const token = new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setIssuedAt(new Date(now))
      .sign(key);
    cached = { token, renewAt: addMinutes(now, PROVIDER_TOKEN_MINUTES) };
    return token;
  }

  const attempt: PushChannel['send'] = async (token, { title, body, opens }) => {
    const headers = {
      authorization: `bearer ${await providerToken()}`,
      'apns-topic': options.bundleId,
      'apns-push-type': 'alert',
    };
    // expo-notifications hands the app whatever is under the key `body`.
    const payload = { aps: { alert: { title, body }, sound: 'default' }, body: opens };
    const reply = await post(`/3/device/${token}`, headers, JSON.stringify(payload));
    if (reply.isErr()) return err({ code: reply.error });
    return reply.value.status === 200 ? ok() : err(failureOf(reply.value));
  };

  return {
    async send(token, notification) {
      const sent = await attempt(token, notification);
      if (sent.isOk() || sent.error.reason !== 'ExpiredProviderToken') return sent;
      cached = undefined;
      return attempt(token, notification);
    },
  };
}
