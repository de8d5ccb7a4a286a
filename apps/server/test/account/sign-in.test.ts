import { addMinutes } from '@vtc/core/calendar/instant';
import { createApiClient } from '@vtc/core/contract/api-client';
import { routes } from '@vtc/core/contract/routes';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/security/rate-limits';
import { errorCodes, refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer({
  settings: { rateLimits: RATE_LIMITS, trustedProxies: ['127.0.0.1'] },
});

const askForCode = (email) => server.call(routes.sendSignInCode, { body: { email } });
const enter = (email, code) => server.call(routes.signIn, { body: { email, code } });
const refresh = ({ refreshToken }) => server.call(routes.refreshTokens, { body: { refreshToken } });
const sync = (accessToken) => server.call(routes.listChanges, { query: {} }, { accessToken });
const wait = async (minutes) => server.setClock(addMinutes(await server.now(), minutes));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(email) {
  await succeed(askForCode(email));
  return server.lastCodeFor(email);
}

test('an address in any case, and a code typed with a space, reach the same account', async () => {
  const first = await server.signIn('case@driver.example');
  const code = await codeFor('case@driver.example');

  const second = await succeed(
    enter(' Case@Driver.Example ', `${code.slice(0, 3)} ${code.slice(3)}`),
  );

  expect(second.driverId).toBe(first.driverId);
});

test('a code signs in once, even when it is sent several times at the same moment', async () => {
  const code = await codeFor('once@driver.example');

  const results = await Promise.all([1, 2, 3, 4].map(() => enter('once@driver.example', code)));

  expect(errorCodes(results)).toHaveLength(3);
});

test('five wrong guesses spend the code', async () => {
  const email = 'guess@driver.example';
  const code = await codeFor(email);

  const guesses = await Promise.all(Array.from({ length: 8 }, () => enter(email, otherThan(code))));

  expect(errorCodes(guesses).filter((found) => found === 'wrong_code')).toHaveLength(5);
  expect(await refusalOf(enter(email, code))).toMatchObject({ code: 'code_expired' });
});

test('a code expires after ten minutes', async () => {
  const code = await codeFor('late@driver.example');
  await wait(11);

  expect(await refusalOf(enter('late@driver.example', code))).toMatchObject({
    detail: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  });
});

test('a sixth code in a quarter of an hour waits for the next', async () => {
  const asked = await Promise.all(
    Array.from({ length: 6 }, () => askForCode('eager@driver.example')),
  );
  expect(errorCodes(asked)).toEqual(['too_many_requests']);

  await wait(15);
  expect(await refusalOf(askForCode('eager@driver.example'))).toBeUndefined();
});

/** Calls as the proxy would for someone at that network address. */
const callFrom = (address) =>
  createApiClient(server.url, (url, init) =>
    fetch(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
  );

test('a stranger who spends all their codes and guesses does not lock the driver out', async () => {
  const email = 'pestered@driver.example';
  const stranger = callFrom('192.0.2.1');
  await Promise.all(range(20).map(() => stranger(routes.sendSignInCode, { body: { email } })));
  const code = otherThan(await server.lastCodeFor(email));
  await Promise.all(range(25).map(() => stranger(routes.signIn, { body: { email, code } })));

  expect(await server.mailTo(email)).toHaveLength(5);
  expect(await refusalOf(enter(email, await codeFor(email)))).toBeUndefined();
});

test('however many addresses they come from, an e-mail gets 15 codes and 20 guesses', async () => {
  const body = { email: 'besieged@driver.example', code: '000000' };
  async function refusedOf25(route) {
    const calls = range(25).map((host) => callFrom(`192.0.2.${host}`)(route, { body }));
    return errorCodes(await Promise.all(calls)).filter((code) => code === 'too_many_requests');
  }

  expect(await refusedOf25(routes.signIn)).toHaveLength(5);
  expect(await refusedOf25(routes.sendSignInCode)).toHaveLength(10);
});

test('an address that refuses mail is reported', async () => {
  expect(await refusalOf(askForCode('typo@driver.invalid'))).toMatchObject({
    code: 'email_refused',
  });
});

test('an access token expires, and the refresh token gives another', async () => {
  const tokens = await server.signIn('refresh@driver.example');
  await wait(31);

  expect(await refusalOf(sync(tokens.accessToken))).toMatchObject({ status: 401 });
  expect(await refusalOf(sync(tokens.refreshToken))).toMatchObject({ status: 401 });
  expect(await refusalOf(sync((await succeed(refresh(tokens))).accessToken))).toBeUndefined();
});

test('a refresh survives a lost reply, but a token that comes back later ends the session', async () => {
  const first = await server.signIn('rotate@driver.example');
  await succeed(refresh(first));
  const third = await succeed(refresh(await succeed(refresh(first))));

  expect(await refusalOf(refresh(first))).toMatchObject({ code: 'sign_in_required' });
  expect(await refusalOf(refresh(third))).toMatchObject({ code: 'sign_in_required' });
});

test('signing out ends that device’s session and no other', async () => {
  const phone = await server.signIn('two@driver.example');
  const tablet = await server.signIn('two@driver.example');

  await succeed(server.call(routes.signOut, { body: { refreshToken: phone.refreshToken } }));

  expect(await refusalOf(refresh(phone))).toMatchObject({ code: 'sign_in_required' });
  expect(await refusalOf(refresh(tablet))).toBeUndefined();
});
