import { randomUUID } from 'node:crypto';
import { routes } from '@vtc/core/contract/routes';
import { expect, onTestFinished, test, vi } from 'vitest';
import { twoPartners } from '../support/partners';
import { spawnDevServer } from '../support/server-process';
import { stallWrites } from '../support/stall-writes';
import { lastPremiumDay } from '../support/subscribers';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

vi.setConfig({ testTimeout: 180_000 });

const server = await testServer();

/** Starts a second server, the only one to run jobs by itself, and kills it as it writes to `table`. */
async function killWhileWriting(table, start) {
  const { databaseUrl, storageDir } = server;
  const doomed = await spawnDevServer({ databaseUrl, storageDir });
  onTestFinished(() => doomed.stop('SIGKILL'));
  const stall = await stallWrites(databaseUrl, table);
  const work = start(doomed);
  await stall.reached();
  await doomed.stop('SIGKILL');
  await stall.release();
  await work;
}

test('an acceptance that is cut short leaves no trace, and its retry makes one copy', async () => {
  const { sender, partner, offerRide } = await twoPartners(server);
  const { ride, offer } = await offerRide();
  await sender.pushes();
  const attempt = { ...(await partner.tokens()), idempotencyKey: randomUUID() };

  await killWhileWriting('idempotency_keys', ({ call }) =>
    call(routes.acceptHandover, offer, attempt),
  );
  expect(await sender.must.getOrder(ride)).toMatchObject({ status: 'handed_pending' });
  expect(await partner.records('order')).toEqual([]);

  await partner.must.acceptHandover(offer, attempt);
  expect(await partner.records('order')).toMatchObject([{ number: 'BC-2027-0001' }]);
  expect(await sender.pushTitles()).toEqual(['Course acceptée']);
});

test('a cancellation that a killed server was carrying still reaches the partner, once', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();
  await partner.pushes();

  await killWhileWriting('handovers', () =>
    sender.must.advanceOrder({ ...ride, body: { type: 'cancel' } }),
  );

  expect(await partner.pushTitles()).toEqual(['Course annulée']);
  expect(await partner.must.getOrder(copy)).toMatchObject({ status: 'cancelled' });
});

test('a purchase that is cut short is granted on the store’s word, and for one month only', async () => {
  const driver = await server.aDriver({ premium: false });
  const body = await server.control('purchases', { driverId: driver.id });
  const attempt = { ...(await driver.tokens()), idempotencyKey: randomUUID() };

  await killWhileWriting('drivers', ({ call }) => call(routes.submitReceipt, { body }, attempt));
  expect(await driver.must.getEntitlement()).toMatchObject({
    premiumUntil: null,
    subscription: null,
  });

  const params = { store: body.store, secret: 'stand-in' };
  await succeed(server.call(routes.receiveStoreNotification, { params, body }));
  await server.runJobs();
  expect(await lastPremiumDay(driver)).toBe('2027-04-15');

  await driver.must.submitReceipt({ body }, attempt);
  expect(await lastPremiumDay(driver)).toBe('2027-04-15');
});
