import { instant } from '@vtc/core/calendar/instant';
import { err, ok } from 'neverthrow';
import { afterAll, afterEach, expect, test } from 'vitest';
import { fcmChannel } from '../../src/adapters/push/fcm';
import { startGoogleTokenService } from '../stand-ins/google-token-service';
import { A_MONDAY_MORNING } from '../support/examples';
import { OUTAGES, startLocalService } from '../support/local-service';

const NOTIFICATION = {
  title: 'Course proposée',
  body: 'À 14:30',
  opens: { kind: 'inbox' },
} as const;

function rejection(code: number, status: string, message: string, errorCode?: string) {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { code, status, message, details: errorCode && [detail] };
}

/** What Firebase answers for each of these tokens. */
const REJECTIONS = {
  uninstalled: rejection(404, 'NOT_FOUND', 'Requested entity was not found.', 'UNREGISTERED'),
  malformed: rejection(
    400,
    'INVALID_ARGUMENT',
    'The registration token is not a valid FCM registration token',
    'INVALID_ARGUMENT',
  ),
  oversized: rejection(400, 'INVALID_ARGUMENT', 'Android message is too big', 'INVALID_ARGUMENT'),
  foreign: rejection(403, 'PERMISSION_DENIED', 'SenderId mismatch', 'SENDER_ID_MISMATCH'),
  throttled: rejection(429, 'RESOURCE_EXHAUSTED', 'Quota exceeded.', 'QUOTA_EXCEEDED'),
  overloaded: rejection(503, 'UNAVAILABLE', 'The service is currently unavailable.'),
};

const clock = { now: () => instant(A_MONDAY_MORNING) };
const tokens = await startGoogleTokenService(clock);
const delivered = [];
const firebase = await startLocalService((http) =>
  http.post('/v1/projects/exemple/messages::send', (request, reply) => {
    const error = tokens.authorizes(request, 'https://www.googleapis.com/auth/firebase.messaging')
      ? REJECTIONS[request.body.message.token]
      : rejection(401, 'UNAUTHENTICATED', 'Request had invalid authentication credentials.');
    if (error) return reply.status(error.code).send({ error });
    delivered.push(request.body.message);
    return { name: `projects/exemple/messages/0:${delivered.length}` };
  }),
);
const options = { projectId: 'exemple', account: tokens.account, url: firebase.url, clock };
const channel = fcmChannel(options);

afterEach(() => {
  firebase.outage = null;
});
afterAll(() => Promise.all([firebase.close(), tokens.close()]));

test('a notification reaches Firebase on the app’s channel, with its data as a string', async () => {
  expect(await channel.send('phone:1', NOTIFICATION)).toEqual(ok());

  expect(delivered).toEqual([
    {
      token: 'phone:1',
      notification: { title: 'Course proposée', body: 'À 14:30' },
      data: { body: '{"kind":"inbox"}' },
      android: { priority: 'HIGH', notification: { channel_id: 'rides-and-invoices' } },
    },
  ]);
});

test.each([
  ['uninstalled', 'dead_token', 'UNREGISTERED'],
  ['malformed', 'dead_token', 'INVALID_ARGUMENT'],
  ['oversized', 'refused', 'INVALID_ARGUMENT'],
  ['foreign', 'refused', 'SENDER_ID_MISMATCH'],
  ['throttled', 'unavailable', 'QUOTA_EXCEEDED'],
  ['overloaded', 'unavailable', 'UNAVAILABLE'],
])('a push rejected as %s means %s', async (token, code, reason) => {
  expect(await channel.send(token, NOTIFICATION)).toEqual(err({ code, reason }));
});

test.each(OUTAGES)('an outage (%s) does not cost a phone its token', async (outage) => {
  firebase.outage = outage;

  const sent = await fcmChannel({ ...options, timeoutMs: 300 }).send('phone:1', NOTIFICATION);

  expect(sent).toEqual(err({ code: 'unavailable' }));
});
