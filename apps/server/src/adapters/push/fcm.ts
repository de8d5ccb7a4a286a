import type { Clock } from '@vtc/core/calendar/clock';
import { ANDROID_CHANNEL_ID } from '@vtc/core/notifications/notification';
import { err, ok } from 'neverthrow';
import { z } from 'zod';
import type { PushChannel, PushFailure } from '../../ports/push-channels';
import { readJson, type ServiceReply, TIMEOUT_IN_JOB_MS } from '../http';
import { asServiceAccount, type ServiceAccount } from '../tokens/google-service-account';

export interface FcmOptions {
  projectId: string;
  account: ServiceAccount;
  clock: Clock;
  url?: string;
  timeoutMs?: number;
}

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const Rejection = z.object({
  error: z.object({
    message: z.string(),
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function failureOf(reply: ServiceReply): PushFailure {
  const error = readJson(reply, Rejection).unwrapOr(undefined)?.error;
  if (!error) return { code: 'unavailable' };

  const reason = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  // A fault in the message is INVALID_ARGUMENT too. Only the wording says that it is the token.
  const isMalformed = reason === 'INVALID_ARGUMENT' && /registration token/i.test(error.message);
  if (reason === 'UNREGISTERED' || isMalformed) return { code: 'dead_token', reason };
  return { code: reply.status === 429 || reply.status >= 500 ? 'unavailable' : 'refused', reason };
}

export function fcmChannel(options: FcmOptions): PushChannel {
  const { account, clock, projectId } = options;
  const { url = 'https://fcm.googleapis.com', timeoutMs = TIMEOUT_IN_JOB_MS } = options;
  const call = asServiceAccount({ account, scope: SCOPE, clock, timeoutMs });

  return {
    async send(token, { title, body, opens }) {
      const message = {
        token,
        notification: { title, body },
        // expo-notifications parses the string under the key `body`, and hands it to the app.
        data: { body: JSON.stringify(opens) },
        android: { priority: 'HIGH', notification: { channel_id: ANDROID_CHANNEL_ID } },
      };
      const reply = await call(`${url}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
      });
      if (reply.isErr()) return err({ code: reply.error });
      return reply.value.status === 200 ? ok() : err(failureOf(reply.value));
    },
  };
}
