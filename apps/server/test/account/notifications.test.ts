import { err, ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { writeAs } from '../../src/database/write-path';
import { notify } from '../../src/features/notifications/notify';
import { testServer } from '../support/test-server';

const NOTIFICATION = {
  title: 'Course proposée',
  body: 'À 14:30',
  opens: { kind: 'inbox' },
} as const;

const attempts: string[] = [];
const failures = new Map();
const ios = {
  async send(token: string) {
    attempts.push(token);
    return failures.has(token) ? err({ code: failures.get(token) }) : ok();
  },
};
const server = await testServer({ ports: { pushChannels: { ios, android: null } } });

const register = (driver, token, platform = 'ios') =>
  driver.must.registerDeviceToken({ body: { platform, token } });

async function tokensTried() {
  await server.runJobs();
  return attempts.splice(0).sort();
}

async function notified(driver, outcome = ok()) {
  await writeAs(server.context, { driverId: driver.id }, (write) =>
    notify(write, NOTIFICATION).then(() => outcome),
  );
  return tokensTried();
}

test('each of a driver’s phones is notified once, until it signs out', async () => {
  const driver = await server.aDriver();
  for (const token of ['car', 'home', 'home']) await register(driver, token);
  await register(driver, 'no-channel', 'android');
  expect(await notified(driver)).toEqual(['car', 'home']);

  await driver.must.removeDeviceToken({ body: { platform: 'ios', token: 'home' } });
  expect(await notified(driver)).toEqual(['car']);
});

test('a write that is refused notifies nobody', async () => {
  const driver = await server.aDriver();
  await register(driver, 'quiet');

  expect(await notified(driver, err({ code: 'busy' }))).toEqual([]);
});

test('a phone that changes hands gets only its new driver’s notifications', async () => {
  const [before, after] = [await server.aDriver(), await server.aDriver()];
  await register(before, 'shared');
  await register(after, 'shared');

  expect(await notified(before)).toEqual([]);
  expect(await notified(after)).toEqual(['shared']);
});

test('a dead token is removed, and a refused push is dropped but keeps its token', async () => {
  const driver = await server.aDriver();
  for (const code of ['dead_token', 'refused']) {
    await register(driver, code);
    failures.set(code, code);
  }

  expect(await notified(driver)).toEqual(['dead_token', 'refused']);
  expect(await notified(driver)).toEqual(['refused']);
});

test('in an outage, only the phone that missed a push is tried again, and for a day', async () => {
  const driver = await server.aDriver();
  for (const token of ['missed', 'reached']) await register(driver, token);
  failures.set('missed', 'unavailable');

  expect(await notified(driver)).toEqual(['missed', 'reached']);
  expect(await tokensTried()).toEqual(['missed']);
  await server.setClock('2027-03-16T09:30:00Z');
  expect(await tokensTried()).toEqual([]);
});
