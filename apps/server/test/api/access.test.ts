import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { routes } from '@vtc/core/contract/routes';
import { Id } from '@vtc/core/identifiers/id';
import { partition, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ACCESS_TOKEN } from '../../src/security/access-token';
import { aBusyDriver } from '../support/busy-driver';
import { fieldsOf, validRequests, withField } from '../support/generated-requests';
import { quickRenderer } from '../support/quick-renderer';
import { belongingsOf, everyRoute, idsAmong, nameOf, send } from '../support/route-sweep';
import { testServer } from '../support/test-server';

const server = await testServer({ ports: { renderer: quickRenderer } });
const privateRoutes = everyRoute.filter(({ access }) => access !== 'public');

/** Every row of every table that mentions the driver. */
async function rowsOf({ id }) {
  const { pool } = server.context;
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const all = tables.rows.map(({ tablename }) => `select t::text as row from ${tablename} t`);
  const query = `select row from (${all.join(' union all ')}) rows where strpos(row, $1) > 0 order by 1`;
  return (await pool.query(query, [id])).rows.map(({ row }) => row);
}

/** For each place where a route takes an id, a request of the caller's that has one there. */
function placesForAnId(belongings) {
  return privateRoutes.flatMap((route) => {
    const places = validRequests(route, idsAmong(belongings, route), 10).flatMap((request) =>
      fieldsOf(request)
        .filter(({ value }) => Id.safeParse(value).success)
        .map(({ path }) => ({ route, request, path })),
    );
    return uniqBy(places, ({ path }) => path.join());
  });
}

test('every private route refuses a token that is missing, expired, altered, of another kind or of a deleted account', async () => {
  const driver = await server.aDriver();
  const expired = (await driver.tokens()).accessToken;
  await server.setClock(addMinutes(await server.now(), ACCESS_TOKEN.lifetimeMinutes + 1));
  const { accessToken, refreshToken } = await driver.newSession();
  const gone = await server.aDriver();
  await gone.must.deleteAccount();
  const tokens = [undefined, expired, accessToken.slice(0, -4), refreshToken];
  const orphaned = (await gone.tokens()).accessToken;
  const belongings = await belongingsOf(driver);

  for (const route of privateRoutes) {
    const [request] = validRequests(route, idsAmong(belongings, route), 1);
    // Deleting an account again succeeds, in case the first answer was lost.
    for (const token of route === routes.deleteAccount ? tokens : [...tokens, orphaned]) {
      const { text } = await send(server, route, request, token);
      expect
        .soft(JSON.parse(text), nameOf(route))
        .toMatchObject({ status: 401, code: 'sign_in_required' });
    }
  }
});

test('on every route, another driver’s id is answered like an unknown one, and changes nothing of theirs', async () => {
  const { driver: owner } = await aBusyDriver(server);
  const { driver: stranger } = await aBusyDriver(server);
  // Whatever a route can create, the owner has.
  const earlier = await belongingsOf(owner);
  for (const route of privateRoutes.filter(
    ({ method, path }) => method === 'POST' && !path.includes(':'),
  )) {
    for (const request of validRequests(route, idsAmong(earlier, route), 5)) {
      await send(server, route, request, (await owner.tokens()).accessToken);
    }
  }
  const theirs = await belongingsOf(owner);
  const before = await rowsOf(owner);
  const { accessToken } = await stranger.tokens();
  const samples = uniqBy(theirs, ({ kind, status }) => `${kind} ${status}`);

  async function answerTo({ route, request, path }, id) {
    const fresh = request.body?.id ? withField(request, ['body', 'id'], randomUUID()) : request;
    const { status, text } = await send(server, route, withField(fresh, path, id), accessToken);
    const revealed = theirs.filter((record) => record.id !== id && text.includes(record.id));
    expect.soft(revealed, nameOf(route)).toEqual([]);
    return status === 200 ? { status } : { status, text };
  }

  const [newIds, references] = partition(
    placesForAnId(await belongingsOf(stranger)),
    ({ path }) => path[0] === 'body' && path.at(-1) === 'id',
  );
  for (const place of references) {
    const toUnknown = await answerTo(place, randomUUID());
    for (const { id, kind } of samples) {
      expect.soft(await answerTo(place, id), `${nameOf(place.route)}, ${kind}`).toEqual(toUnknown);
    }
  }
  // Ids are each driver's own, so a new record may bear one that another driver uses.
  for (const place of newIds) for (const { id } of samples) await answerTo(place, id);

  expect(references.length).toBeGreaterThan(25);
  expect((await rowsOf(owner)).filter((row) => !row.includes(stranger.id))).toEqual(before);
});
