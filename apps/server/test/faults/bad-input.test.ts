import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { LIMITS } from '@vtc/core/contract/limits';
import { routes } from '@vtc/core/contract/routes';
import { range, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createLog } from '../../src/production/create-log';
import { aBusyDriver } from '../support/busy-driver';
import {
  draw,
  fieldsOf,
  MALFORMED_VALUES,
  validRequests,
  withField,
} from '../support/generated-requests';
import { belongingsOf, everyRoute, idsAmong, nameOf, send } from '../support/route-sweep';
import { testServer } from '../support/test-server';

const REQUESTS_PER_ROUTE = Number(process.env.REQUESTS_PER_ROUTE ?? 4);
const BROKEN_JSON = [
  '',
  '{"id":',
  '{"__proto__":{}}',
  '\xff\xfe',
  `${'['.repeat(9_000)}${']'.repeat(9_000)}`,
];

// A sweep sends about a thousand requests, and more when asked to.
vi.setConfig({ testTimeout: REQUESTS_PER_ROUTE * 90_000 });

const loggedErrors = [];
const log = createLog('error', { write: (line) => loggedErrors.push(line) });
const server = await testServer({ settings: { log } });

async function expectNoFault(driver, route, request) {
  const answer = await send(server, route, request, (await driver.tokens()).accessToken);
  const sent = `${nameOf(route)} ${inspect(request, { depth: 4, maxArrayLength: 1, maxStringLength: 50 })}`;
  expect.soft(answer.status, `${sent}\n${loggedErrors.splice(0)}`).toBeLessThan(500);
  return answer;
}

test('no route fails on malformed input', async () => {
  const { driver } = await aBusyDriver(server);
  const belongings = await belongingsOf(driver);

  for (const route of everyRoute) {
    for (const request of validRequests(route, idsAmong(belongings, route), REQUESTS_PER_ROUTE)) {
      const fields = fieldsOf(request);
      if (fields.length === 0) continue;
      const damage = fc.tuple(fc.constantFrom(...fields), fc.constantFrom(...MALFORMED_VALUES));
      for (const [{ path }, value] of draw(damage, 2)) {
        await expectNoFault(driver, route, withField(request, path, value));
      }
    }
  }
});

test('no route fails on a body that is not the JSON it claims to be, or is nested without end', async () => {
  const driver = await server.aDriver();
  const belongings = await belongingsOf(driver);

  for (const route of everyRoute.filter(({ body }) => body)) {
    const [request] = validRequests(route, idsAmong(belongings, route), 1);
    const withDeepExtra = JSON.stringify({ ...request.body, extra: 0 }).replace(
      /0}$/,
      `${BROKEN_JSON.at(-1)}}`,
    );
    for (const text of [...BROKEN_JSON, withDeepExtra]) {
      await expectNoFault(driver, route, { ...request, body: Buffer.from(text) });
    }
    await expectNoFault(driver, route, { ...request, headers: { 'content-type': 'text/xml' } });
  }
});

/** Also fetches each link in the answer, so that what was accepted gets rendered. */
async function expectNoFaultBehind(driver, route, request) {
  const { text } = await expectNoFault(driver, route, request);
  for (const path of text.match(new RegExp(`(?<="${server.url})/[^"]+`, 'g')) ?? []) {
    await expectNoFault(driver, { method: 'GET', path }, {});
  }
}

async function sendExtremes(driver, someRoutes) {
  for (const route of someRoutes) {
    const ids = idsAmong(await belongingsOf(driver), route);
    const requests = validRequests(route, ids, REQUESTS_PER_ROUTE);
    for (const request of uniqBy(requests, (each) => JSON.stringify(each))) {
      await expectNoFaultBehind(driver, route, request);
    }
  }
}

/** Chance alone seldom takes a ride through all these steps. */
async function billEveryRide(driver) {
  for (const order of await driver.records('order')) {
    const [params, id] = [{ id: order.id }, randomUUID()];
    await expectNoFault(driver, routes.advanceOrder, { params, body: { type: 'complete' } });
    await expectNoFault(driver, routes.issueInvoice, {
      body: { id, orderIds: [order.id], paidWith: 'card' },
    });
    await expectNoFaultBehind(driver, routes.getDocumentLinks, { params });
  }
}

test('no route, download or job fails on valid input at its extremes', async () => {
  const { driver } = await aBusyDriver(server);
  const allButDeletions = everyRoute.filter(({ method }) => method !== 'DELETE');

  await sendExtremes(driver, allButDeletions);
  await billEveryRide(driver);
  await server.runJobs();
  expect(loggedErrors).toEqual([]);
  expect(await driver.must.checkLedger()).toMatchObject({ fault: null });

  // Again, so that each route meets the extreme records that later ones have made.
  await sendExtremes(driver, everyRoute);
});

test('no invoice adds up to more cents than can be counted exactly', async () => {
  const driver = await server.aDriver();
  const extras = Array(LIMITS.extrasPerOrder).fill({
    label: 'Attente',
    quantity: 10_000,
    unitPrice: LIMITS.amount,
  });
  const orders = await Promise.all(range(40).map(() => driver.addOrder()));
  const orderIds = orders.map(({ id }) => id);

  for (const id of orderIds)
    await expectNoFault(driver, routes.changeOrder, { params: { id }, body: { extras } });
  await expectNoFault(driver, routes.issueInvoice, { body: { id: randomUUID(), orderIds } });
});
