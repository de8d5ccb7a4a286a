import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { routes } from '@vtc/core/contract/routes';
import { RATE_LIMITS } from '@vtc/server/src/security/rate-limits';
import { A_MONDAY_MORNING, A_PASSENGER } from '@vtc/server/test/support/examples';
import { stallWrites } from '@vtc/server/test/support/stall-writes';
import { testServer } from '@vtc/server/test/support/test-server';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { noNetwork, testPhone } from '../support/test-phone';

let now = A_MONDAY_MORNING;
const server = await testServer({
  ports: { clock: { now: () => now } },
  settings: { rateLimits: RATE_LIMITS },
});

/** Each ride is three commands: a new client, the booking and its completion. */
async function aPhoneBackWith(rides: number) {
  const driver = await server.aDriver();
  const phone = await testPhone(server, driver);
  await phone.sync();
  phone.fetch = noNetwork;
  for (const _ of range(rides)) {
    const [id, clientId] = [randomUUID(), randomUUID()];
    const ride = {
      pickup: 'Bercy',
      dropoff: 'Orly',
      passengers: 1,
      fare: 50_00,
      priceBasis: 'net',
    };
    await phone.save(routes.createClient, { body: { id: clientId, ...A_PASSENGER } });
    await phone.save(routes.createOrder, {
      body: { id, clientId, ...ride, bookedAt: addMinutes(now, -90), scheduledAt: now },
    });
    await phone.save(routes.advanceOrder, { params: { id }, body: { type: 'complete' } });
  }
  await phone.sync();
  phone.fetch = fetch;
  return {
    driver,
    phone,
    waiting: async () => countBy(await phone.outbox(), ({ state }) => state),
  };
}

test('a week of queued work that meets the rate limit waits a minute, and none of it is refused', async () => {
  const { driver, phone, waiting } = await aPhoneBackWith(7 * 15);
  // A week is far below the limit, so all but 100 requests are taken as spent.
  await server.context.pool.query('delete from rate_windows');
  await driver.must.getProfile();
  await server.context.pool.query('update rate_windows set used = $1', [
    RATE_LIMITS.requestsPerDriver.most - 100,
  ]);

  await phone.sync();
  expect(await waiting()).toEqual({ accepted: expect.any(Number), queued: expect.any(Number) });

  now = addMinutes(now, 1);
  await phone.sync();
  expect(await waiting()).toEqual({});
  expect(countBy(await driver.records('order'), ({ status }) => status)).toEqual({ done: 105 });
});

test('a command whose database connection is cut stays pending, and passes at the next sync', async () => {
  const { driver, phone, waiting } = await aPhoneBackWith(1);

  const stall = await stallWrites(server.databaseUrl);
  await Promise.all([phone.sync(), stall.cutConnection()]);
  await stall.release();
  expect(await waiting()).toEqual({ queued: 3 });

  await phone.sync();
  expect(await driver.records('order')).toMatchObject([{ number: 'BC-2027-0001', status: 'done' }]);
});
