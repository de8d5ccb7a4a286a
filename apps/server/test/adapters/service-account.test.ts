import { addMinutes, instant } from '@vtc/core/calendar/instant';
import { err } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { asServiceAccount } from '../../src/adapters/tokens/google-service-account';
import { startGoogleTokenService } from '../stand-ins/google-token-service';
import { A_MONDAY_MORNING } from '../support/examples';
import { OUTAGES, startLocalService } from '../support/local-service';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
let now = instant(A_MONDAY_MORNING);
const clock = { now: () => now };
const tokens = await startGoogleTokenService(clock);
const api = await startLocalService((http) =>
  http.get('/', (request, reply) =>
    reply.code(tokens.authorizes(request, SCOPE) ? 200 : 401).send(),
  ),
);

beforeEach(() => {
  tokens.outage = null;
});
afterAll(() => Promise.all([tokens.close(), api.close()]));

function aCaller({ scope = SCOPE, account = tokens.account, timeoutMs = 5_000 } = {}) {
  const call = asServiceAccount({ account, scope, clock, timeoutMs });
  const grantsBefore = tokens.grantCount();
  return {
    status: async () => (await call(api.url)).match(({ status }) => status, err),
    grants: () => tokens.grantCount() - grantsBefore,
  };
}

test('one token serves every call until shortly before it expires', async () => {
  const caller = aCaller();
  await caller.status();
  now = addMinutes(now, 54);
  expect([await caller.status(), caller.grants()]).toEqual([200, 1]);

  now = addMinutes(now, 1);
  expect([await caller.status(), caller.grants()]).toEqual([200, 2]);
});

test('a revoked token is renewed, and the call goes through', async () => {
  const caller = aCaller();
  await caller.status();
  tokens.revokeTokens();

  expect([await caller.status(), caller.grants()]).toEqual([200, 2]);
});

test('simultaneous calls share one token, and one renewal', async () => {
  const caller = aCaller();
  const threeAtOnce = () => Promise.all([caller.status(), caller.status(), caller.status()]);
  expect([await threeAtOnce(), caller.grants()]).toEqual([[200, 200, 200], 1]);

  tokens.revokeTokens();
  expect([await threeAtOnce(), caller.grants()]).toEqual([[200, 200, 200], 2]);
});

test('a call that a fresh token does not help is not tried a third time', async () => {
  const caller = aCaller({ scope: 'https://www.googleapis.com/auth/firebase.messaging' });

  expect([await caller.status(), caller.grants()]).toEqual([401, 2]);
});

test('a service account that Google refuses makes the service unavailable', async () => {
  const caller = aCaller({ account: { ...tokens.account, clientEmail: 'other@exemple.example' } });

  expect(await caller.status()).toEqual(err('unavailable'));
});

test.each(OUTAGES)('a token endpoint that is down (%s) does too', async (outage) => {
  tokens.outage = outage;

  expect(await aCaller({ timeoutMs: 100 }).status()).toEqual(err('unavailable'));
});
