import { randomUUID } from 'node:crypto';
import { systemClock } from '@vtc/core/calendar/clock';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { appStore } from '../../src/adapters/app-store/app-store';
import { googlePlay } from '../../src/adapters/google-play/google-play';
import { AN_IOS_APP, startAppStoreService } from '../stand-ins/app-store-service';
import { startGooglePlayService } from '../stand-ins/google-play-service';
import { lastPremiumDay, liveUntil } from '../support/subscribers';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

// What only the real adapters can show: each store's own way of tying a purchase to an account.

const apple = await startAppStoreService('Production');
const play = await startGooglePlayService();
const common = { notificationSecret: 'secret', clock: systemClock };
const stores = {};
const server = await testServer({ ports: { stores } });

beforeEach(() => {
  play.failure = null;
  stores.google = googlePlay({ ...play.settings, ...common });
  stores.apple = appStore({
    ...AN_IOS_APP,
    ...common,
    productionUrl: apple.url,
    sandboxUrl: apple.url,
  });
});
afterAll(() => Promise.all([apple.close(), play.close()]));

const EXPIRY = '2027-04-15T09:00:00Z';
const aFreeDriver = () => server.aDriver({ premium: false, profile: null });

function buyOnAndroid(driver, fields = {}) {
  const receipt = randomUUID();
  const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_PENDING';
  play.describe(receipt, {
    accountId: driver.id,
    acknowledgementState,
    item: { expiryTime: EXPIRY },
    ...fields,
  });
  return { store: 'google', receipt };
}

async function buyOnIphone(receipt: string, appAccountToken?: string) {
  await apple.describe({
    transactionId: receipt,
    originalTransactionId: receipt,
    expiresDate: Date.parse(EXPIRY),
    appAccountToken,
  });
  return { store: 'apple', receipt };
}

test('a Play purchase is acknowledged once Premium is granted, and not for a stranger', async () => {
  const [buyer, stranger] = [await aFreeDriver(), await aFreeDriver()];
  const body = buyOnAndroid(buyer);

  await stranger.api.submitReceipt({ body });
  expect(play.isAcknowledged(body.receipt)).toBe(false);

  await buyer.must.submitReceipt({ body });
  expect(play.isAcknowledged(body.receipt)).toBe(true);
});

test('an acknowledgement that fails is sent again long before Google would refund', async () => {
  const driver = await aFreeDriver();
  const body = buyOnAndroid(driver);
  play.failure = { method: 'POST', status: 503, reason: 'backendError' };
  await driver.must.submitReceipt({ body });
  expect([await lastPremiumDay(driver), play.isAcknowledged(body.receipt)]).toEqual([
    '2027-04-15',
    false,
  ]);

  play.failure = null;
  await liveUntil(server, '2027-03-15');

  expect(play.isAcknowledged(body.receipt)).toBe(true);
});

test('a Play purchase that replaces another ends it for good', async () => {
  const [first, second] = [await aFreeDriver(), await aFreeDriver()];
  const older = buyOnAndroid(first);
  await first.must.submitReceipt({ body: older });

  await second.must.submitReceipt({
    body: buyOnAndroid(second, { linkedPurchaseToken: older.receipt }),
  });
  await first.must.submitReceipt({ body: older });

  expect([await lastPremiumDay(first), await lastPremiumDay(second)]).toEqual([
    '2027-03-15',
    '2027-04-15',
  ]);
});

test('a store that loses track of a running subscription takes no paid day away', async () => {
  const driver = await aFreeDriver();
  await driver.must.submitReceipt({ body: buyOnAndroid(driver) });
  play.failure = { status: 404, reason: 'notFound' };

  await liveUntil(server, '2027-03-20');
  expect(await lastPremiumDay(driver)).toBe('2027-04-15');

  await liveUntil(server, '2027-04-15');
  expect((await driver.must.getEntitlement()).subscription.status).toBe('ended');
});

test('an Apple subscription bought again for another account leaves the first', async () => {
  const [first, second] = [await aFreeDriver(), await aFreeDriver()];

  for (const driver of [first, second])
    await driver.must.submitReceipt({ body: await buyOnIphone('2001', driver.id) });

  expect([await lastPremiumDay(first), await lastPremiumDay(second)]).toEqual([
    '2027-03-15',
    '2027-04-15',
  ]);
});

test('an Apple purchase that names no account serves only the driver who already held it', async () => {
  const [holder, stranger] = [await aFreeDriver(), await aFreeDriver()];
  await holder.must.submitReceipt({ body: await buyOnIphone('2002', holder.id) });
  const body = await buyOnIphone('2002');

  expect(await refusalOf(stranger.api.submitReceipt({ body }))).toMatchObject({
    code: 'receipt_of_another_account',
  });
  expect(await refusalOf(holder.api.submitReceipt({ body }))).toBeUndefined();
});

test('a store that is not set up is not offered, and says so', async () => {
  const driver = await aFreeDriver();
  stores.google = undefined;

  expect((await driver.must.getEntitlement()).stores).toEqual(['apple']);
  expect(await refusalOf(driver.api.submitReceipt({ body: buyOnAndroid(driver) }))).toMatchObject({
    code: 'store_not_configured',
    detail: 'L’abonnement par Google Play n’est pas encore proposé.',
  });
});
