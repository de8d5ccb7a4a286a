import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { realPorts } from '../../src/production/real-ports';
import { readSettings } from '../../src/production/settings';

const read = (path: string) => readFile(new URL(path, import.meta.url), 'utf8');
const example = await read('../../../../.env.example');
const uncommented = example.replace(/^# (?=[A-Z_]+=)/gm, '');
const A_SECRET = 'k'.repeat(32);
const essentials = { ...parseEnv(example), SIGNING_KEYS: A_SECRET };

const faultsOf = (variables) => readSettings(variables)._unsafeUnwrapErr();

test('the example names every setting and no other', async () => {
  const declared = (await read('../../src/production/settings.ts')).match(/\b[A-Z_]{4,}(?=: )/g);
  expect(Object.keys(parseEnv(uncommented)).sort()).toEqual(declared.sort());
});

test('the example holds no signing key, so no server runs on a published one', () => {
  expect(faultsOf(parseEnv(example))).toEqual(['SIGNING_KEYS: is required']);
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db.example/vtc'],
  ['PUBLIC_URL', 'http://vtc.example'],
  ['SIGNING_KEYS', `${A_SECRET},hunter2`],
  ['PORT', '70000'],
  ['DATABASE_POOL_SIZE', 'many'],
  ['SMTP_SECURITY', 'maybe'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['FCM_ACCOUNT_FILE', 'missing.json'],
])('a wrong %s is named, and its value is not repeated', (name, value) => {
  const faults = faultsOf({ ...essentials, [name]: value });
  expect(faults).toEqual([expect.stringMatching(`^${name}: `)]);
  expect(faults[0]).not.toContain(value);
});

test('a service that is half set up is an error, and one left out is off', () => {
  expect(faultsOf({ ...essentials, SMTP_USER: 'relay' })).toEqual(['SMTP_PASSWORD: is required']);
  const { stores, pushChannels, platform } = realPorts(
    readSettings(essentials)._unsafeUnwrap(),
    pino(),
  );
  expect([stores, pushChannels, platform]).toEqual([{}, { ios: null, android: null }, null]);
});

test('the whole example, given its keys, builds every adapter', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'vtc-keys-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const pem = (type, options) =>
    generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const [apple, google] = [join(folder, 'key.p8'), join(folder, 'account.json')];
  await writeFile(apple, pem('ec', { namedCurve: 'P-256' }));
  await writeFile(
    google,
    JSON.stringify({
      client_email: 'server@project.example',
      private_key: pem('rsa', { modulusLength: 2048 }),
      token_uri: 'https://tokens.example',
      project_id: 'example',
    }),
  );

  const settings = readSettings({
    ...parseEnv(uncommented),
    SIGNING_KEYS: A_SECRET,
    SMTP_PASSWORD: A_SECRET,
    PLATFORM_CLIENT_SECRET: A_SECRET,
    APP_STORE_NOTIFICATION_SECRET: A_SECRET,
    GOOGLE_PLAY_NOTIFICATION_SECRET: A_SECRET,
    APP_STORE_KEY_FILE: apple,
    APNS_KEY_FILE: apple,
    GOOGLE_PLAY_ACCOUNT_FILE: google,
    FCM_ACCOUNT_FILE: google,
  });

  const built = expect.anything();
  expect(realPorts(settings._unsafeUnwrap(), pino())).toMatchObject({
    stores: { apple: built, google: built },
    pushChannels: { ios: built, android: built },
    platform: built,
  });
});
