import { once } from 'node:events';
import { addMinutes, instant } from '@vtc/core/calendar/instant';
import { err, ok } from 'neverthrow';
import { expect, onTestFinished, test } from 'vitest';
import { apnsChannel } from '../../src/adapters/push/apns';
import { startApnsService } from '../stand-ins/apns-service';
import { A_MONDAY_MORNING } from '../support/examples';

const TOKEN = 'ab'.repeat(32);
const NOTIFICATION = {
  title: 'Course proposée',
  body: 'À 14:30',
  opens: { kind: 'inbox' },
} as const;

async function setUp(options = {}) {
  let now = instant(A_MONDAY_MORNING);
  const clock = { now: () => now };
  const apple = await startApnsService(clock);
  onTestFinished(apple.close);
  const channel = apnsChannel({ ...apple.options, clock, ...options });
  return {
    apple,
    send: (token = TOKEN) => channel.send(token, NOTIFICATION),
    wait(minutes: number) {
      now = addMinutes(now, minutes);
    },
  };
}

test('a notification reaches Apple as an alert, with what a tap opens', async () => {
  const { apple, send } = await setUp();

  expect(await send()).toEqual(ok());

  expect(apple.delivered).toMatchObject([{ token: TOKEN }]);
  expect(apple.delivered[0].payload).toEqual({
    aps: { alert: { title: 'Course proposée', body: 'À 14:30' }, sound: 'default' },
    body: { kind: 'inbox' },
  });
});

test('one connection serves all, and one signature serves between 20 and 60 minutes', async () => {
  const { apple, send, wait } = await setUp();
  const signatures = () => new Set(apple.delivered.map((push) => push.authorization)).size;

  await Promise.all([send(), send(), send()]);
  wait(21);
  await send();
  expect(signatures()).toBe(1);

  wait(38);
  await send();
  expect(signatures()).toBe(2);
  expect(apple.sessions).toHaveLength(1);
});

test('the connection is opened again after Apple has closed it', async () => {
  const { apple, send } = await setUp();
  await send();
  apple.sessions[0].close();
  await once(apple.sessions[0], 'close');

  expect(await send()).toEqual(ok());
  expect(apple.sessions).toHaveLength(2);
});

test('a signature that Apple finds too old is made again, once', async () => {
  const { apple, send } = await setUp();

  apple.mishaps.push([403, 'ExpiredProviderToken']);
  expect(await send()).toEqual(ok());

  apple.mishaps.push([403, 'ExpiredProviderToken'], [403, 'ExpiredProviderToken']);
  expect(await send()).toEqual(err({ code: 'refused', reason: 'ExpiredProviderToken' }));
});

test.each([
  [410, 'Unregistered', 'dead_token'],
  [410, 'ExpiredToken', 'dead_token'],
  [400, 'BadDeviceToken', 'dead_token'],
  [413, 'PayloadTooLarge', 'refused'],
  [400, 'IdleTimeout', 'unavailable'],
  [403, undefined, 'unavailable'],
  [429, 'TooManyRequests', 'unavailable'],
  [503, 'ServiceUnavailable', 'unavailable'],
])('%i %s means %s', async (status, reason, code) => {
  const { apple, send } = await setUp();
  apple.mishaps.push([status, reason]);

  expect(await send()).toEqual(err({ code, reason }));
});

test.each([
  [{ bundleId: 'example.other' }, 'DeviceTokenNotForTopic'],
  [{ keyId: 'KEY0000002' }, 'InvalidProviderToken'],
])('a wrong setting, %o, does not cost a phone its token', async (setting, reason) => {
  const { send } = await setUp(setting);

  expect(await send()).toEqual(err({ code: 'refused', reason }));
});

test.each(['hang', 'cut'] as const)(
  'a %s is an outage, and the next push goes out',
  async (how) => {
    const { apple, send } = await setUp({ timeoutMs: 5_000 });
    apple.mishaps.push(how);

    expect(await send()).toEqual(err({ code: 'unavailable' }));
    expect(await send()).toEqual(ok());
  },
);
