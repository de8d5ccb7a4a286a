import { randomUUID } from 'node:crypto';
import { routes } from '@vtc/core/contract/routes';
import { beforeEach, expect, test } from 'vitest';
import { startDevServer } from '../../dev/dev-server';
import { lastPremiumDay, liveUntil, subscribe } from '../support/subscribers';
import { errorCodes, refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const store = server.context.stores.apple;
beforeEach(() => {
  store.isDown = false;
});

const aFreeDriver = () => server.aDriver({ premium: false, profile: null });
const hasPremium = async (driver) => (await driver.api.getReferralCode()).isOk();
const statusOf = async (driver) => (await driver.must.getEntitlement()).subscription.status;

async function aSubscriber() {
  const driver = await aFreeDriver();
  return { driver, ...(await subscribe(server, driver)) };
}

test('a purchase opens Premium for a month', async () => {
  const driver = await aFreeDriver();
  expect(await driver.must.getEntitlement()).toMatchObject({
    premiumUntil: null,
    subscription: null,
  });
  expect(await hasPremium(driver)).toBe(false);

  const receipt = await server.control('purchases', { driverId: driver.id });
  const { premiumUntil, subscription } = await driver.must.submitReceipt({ body: receipt });

  expect(premiumUntil).toMatch(/^2027-04-15T09:/);
  expect(subscription).toEqual({ store: 'apple', status: 'renewing', accessUntil: premiumUntil });
  expect(await hasPremium(driver)).toBe(true);
  await server.setClock(premiumUntil);
  expect(await hasPremium(driver)).toBe(false);
});

test('a receipt sent again adds no time, even eight times at once or after it expired', async () => {
  const { driver, receipt } = await aSubscriber();
  const replay = () => driver.api.submitReceipt({ body: receipt });

  expect(errorCodes(await Promise.all(Array.from({ length: 8 }, replay)))).toEqual([]);
  await server.setClock('2027-06-01T09:00:00Z');
  await replay();

  expect([await lastPremiumDay(driver), await statusOf(driver)]).toEqual(['2027-04-15', 'ended']);
});

test('a subscription serves only the account that bought it, whoever presents it first', async () => {
  const [buyer, other] = [await aFreeDriver(), await aFreeDriver()];
  const body = await server.control('purchases', { driverId: buyer.id });

  const attempts = [];
  for (const driver of [other, buyer, other])
    attempts.push(await driver.api.submitReceipt({ body }));

  expect(errorCodes(attempts)).toEqual(Array(2).fill('receipt_of_another_account'));
  expect([await lastPremiumDay(buyer), await lastPremiumDay(other)]).toEqual(['2027-04-15', null]);
});

test.each([
  [{ store: 'apple', receipt: randomUUID() }, 'Cet achat est introuvable sur l’App Store.'],
  [{ store: 'google', receipt: '..' }, 'Cette preuve d’achat est illisible.'],
  [{ store: 'google', receipt: 'x'.repeat(2_001) }, 'Cette preuve d’achat est illisible.'],
  [{ store: 'other', receipt: '1' }, 'Cette boutique est inconnue.'],
])('a forged receipt grants nothing (%#)', async (body, detail) => {
  const driver = await aFreeDriver();

  expect(await refusalOf(driver.api.submitReceipt({ body }))).toMatchObject({
    status: 422,
    detail,
  });
  expect(await lastPremiumDay(driver)).toBeNull();
});

test('a renewal is found even if its notification is lost', async () => {
  const { driver, undergo } = await aSubscriber();
  await undergo('renew');

  await liveUntil(server, '2027-04-15');

  expect(await lastPremiumDay(driver)).toBe('2027-05-15');
});

test('a cancelled subscription runs to the end of its month', async () => {
  const { driver, undergoAndNotify } = await aSubscriber();

  await undergoAndNotify('cancel');
  expect([await lastPremiumDay(driver), await statusOf(driver)]).toEqual([
    '2027-04-15',
    'cancelled',
  ]);

  await liveUntil(server, '2027-04-15');
  expect([await hasPremium(driver), await statusOf(driver)]).toEqual([false, 'ended']);
});

test('a failed payment leaves a grace period, then suspends Premium until it is made good', async () => {
  const { driver, undergoAndNotify } = await aSubscriber();

  await undergoAndNotify('fail-payment');
  expect([await lastPremiumDay(driver), await statusOf(driver)]).toEqual(['2027-05-01', 'grace']);

  await liveUntil(server, '2027-05-03');
  expect([await hasPremium(driver), await statusOf(driver)]).toEqual([false, 'suspended']);

  await undergoAndNotify('renew');
  expect(await lastPremiumDay(driver)).toBe('2027-06-03');
});

test('a refund ends Premium at once, and its receipt does not bring it back', async () => {
  const { driver, receipt, undergoAndNotify } = await aSubscriber();

  await undergoAndNotify('refund');
  expect(await hasPremium(driver)).toBe(false);

  await driver.must.submitReceipt({ body: receipt });
  expect(await hasPremium(driver)).toBe(false);
});

test('a refund in one store leaves what was bought in the other', async () => {
  const { driver } = await aSubscriber();
  await liveUntil(server, '2027-03-25');
  const second = await subscribe(server, driver, { store: 'google' });
  expect(await lastPremiumDay(driver)).toBe('2027-04-25');

  await second.undergoAndNotify('refund');

  expect([await lastPremiumDay(driver), await statusOf(driver)]).toEqual([
    '2027-04-15',
    'renewing',
  ]);
});

test('during an outage a receipt has to wait, and Premium stays as it was', async () => {
  const { driver, receipt } = await aSubscriber();
  store.isDown = true;

  await liveUntil(server, '2027-03-20');
  const refusal = await refusalOf(driver.api.submitReceipt({ body: receipt }));

  expect(refusal).toMatchObject({ status: 503, code: 'store_unavailable' });
  expect(await lastPremiumDay(driver)).toBe('2027-04-15');
});

test('a renewal that falls due during an outage is presumed for 72 hours, then confirmed', async () => {
  const { driver, undergo } = await aSubscriber();
  await undergo('renew');
  store.isDown = true;

  await server.setClock('2027-04-15T08:50:00Z');
  await server.runJobs();
  expect(await lastPremiumDay(driver)).toBe('2027-04-18');
  await liveUntil(server, '2027-04-16');
  expect(await lastPremiumDay(driver)).toBe('2027-04-18');

  store.isDown = false;
  await liveUntil(server, '2027-04-17');
  expect(await lastPremiumDay(driver)).toBe('2027-05-15');
});

test('a notification completes a purchase that the phone never reported, outage or not', async () => {
  const driver = await aFreeDriver();
  const body = await server.control('purchases', { driverId: driver.id });
  const notify = (secret) =>
    server.call(routes.receiveStoreNotification, { params: { store: 'apple', secret }, body });

  expect(await refusalOf(notify('guessed'))).toMatchObject({ status: 404 });
  store.isDown = true;
  await notify('stand-in');
  await server.runJobs();
  expect(await lastPremiumDay(driver)).toBeNull();

  store.isDown = false;
  await server.runJobs();
  expect(await lastPremiumDay(driver)).toBe('2027-04-15');
});

test('the stand-in store remembers its sales across a restart', async () => {
  const { driver, receipt } = await aSubscriber();

  const restarted = await startDevServer({
    databaseUrl: server.databaseUrl,
    storageDir: server.storageDir,
  });
  const found = await restarted.context.stores.apple.findSubscription(receipt.receipt);
  await restarted.close();

  expect(found.value).toMatchObject({ driverId: driver.id, status: 'renewing' });
});
