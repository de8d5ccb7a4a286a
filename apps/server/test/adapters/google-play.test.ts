import { systemClock } from '@vtc/core/calendar/clock';
import { err, ok } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { googlePlay } from '../../src/adapters/google-play/google-play';
import { startGooglePlayService } from '../stand-ins/google-play-service';
import { OUTAGES } from '../support/local-service';
import { succeed } from '../support/test-driver';

const play = await startGooglePlayService();
const options = { ...play.settings, notificationSecret: 'secret', clock: systemClock };
const store = googlePlay(options);

beforeEach(() => {
  Object.assign(play, { failure: null, outage: null });
});
afterAll(() => play.close());

const DRIVER_ID = '6f1c2d3e-0000-4000-8000-00000000000a';
const TOKEN = 'abcdefgh.AO-J1Oy_exemple';
const ORDER_ID = 'GPA.1111-2222-3333-44444';
const EXPIRY = '2027-04-15T09:00:00.000Z';

function findPurchase({ item = {}, ...fields } = {}) {
  const bought = { expiryTime: '2027-04-15T09:00:00Z', latestSuccessfulOrderId: ORDER_ID, ...item };
  play.describe(TOKEN, { accountId: DRIVER_ID, item: bought, ...fields });
  return store.findSubscription(TOKEN);
}

test('a purchase token leads to its subscription, its driver and its paid month', async () => {
  expect(await succeed(findPurchase())).toEqual({
    reference: TOKEN,
    driverId: DRIVER_ID,
    status: 'renewing',
    accessUntil: EXPIRY,
    isTest: false,
    paidMonth: { paymentId: ORDER_ID, endsAt: EXPIRY },
  });
});

test.each([
  ['CANCELED', 'cancelled', EXPIRY],
  ['IN_GRACE_PERIOD', 'grace', EXPIRY],
  ['PENDING', 'suspended', null],
  ['ON_HOLD', 'suspended', null],
  ['PAUSED', 'suspended', null],
  ['EXPIRED', 'ended', null],
  ['PENDING_PURCHASE_CANCELED', 'ended', null],
])('the state %s means %s', async (state, status, accessUntil) => {
  expect(await succeed(findPurchase({ state }))).toMatchObject({ status, accessUntil });
});

test.each([
  ['a free trial', { item: { offerPhase: { freeTrial: {} } } }],
  ['a tester’s purchase', { testPurchase: {} }],
])('%s gives access but no paid month', async (_, fields) => {
  expect(await succeed(findPurchase(fields))).toMatchObject({
    accessUntil: EXPIRY,
    paidMonth: null,
  });
});

test('a driver who subscribes again from the Play Store is recognised', async () => {
  const outOfAppPurchaseContext = {
    expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: DRIVER_ID },
  };

  const found = await succeed(findPurchase({ accountId: undefined, outOfAppPurchaseContext }));

  expect(found.driverId).toBe(DRIVER_ID);
});

test('an invented token and another product are unknown', async () => {
  expect(await store.findSubscription('invented')).toEqual(err('unknown'));
  expect(await findPurchase({ item: { productId: 'stickers' } })).toEqual(err('unknown'));
});

test('a state that Google adds later takes nothing away', async () => {
  expect(await findPurchase({ state: 'UNSPECIFIED' })).toEqual(err('unavailable'));
});

test.each([
  [400, 'purchaseTokenMismatch', 'unknown'],
  [410, 'subscriptionNoLongerAvailable', 'unknown'],
  [401, 'permissionDenied', 'unavailable'],
  [403, 'projectNotLinked', 'unavailable'],
  [429, 'rateLimitExceeded', 'unavailable'],
  [503, 'backendError', 'unavailable'],
])('a %i (%s) means %s', async (status, reason, verdict) => {
  play.failure = { status, reason };

  expect(await findPurchase()).toEqual(err(verdict));
});

test.each(OUTAGES)('an outage (%s) says nothing about a purchase', async (outage) => {
  play.outage = outage;
  const impatient = googlePlay({ ...options, timeoutMs: 100 });

  expect(await impatient.findSubscription(TOKEN)).toEqual(err('unavailable'));
  expect(await impatient.isPaymentKept(ORDER_ID)).toEqual(err('unavailable'));
});

test.each([
  ['PROCESSED', { units: '9', nanos: 990_000_000 }, true],
  ['PROCESSED', {}, false],
  ['PENDING_REFUND', { units: '9' }, false],
  ['REFUNDED', { units: '9' }, false],
])('an order that is %s for %j is kept: %s', async (state, amount, isKept) => {
  play.orders.set(ORDER_ID, {
    orderId: ORDER_ID,
    state,
    total: { currencyCode: 'EUR', ...amount },
  });

  expect(await store.isPaymentKept(ORDER_ID)).toEqual(ok(isKept));
});

test('a notification yields the purchase that it is about, if any', () => {
  const receiptIn = (data: object) =>
    store.receiptIn({ message: { data: btoa(JSON.stringify(data)) } });

  expect(
    receiptIn({ subscriptionNotification: { notificationType: 2, purchaseToken: TOKEN } }),
  ).toBe(TOKEN);
  expect(
    receiptIn({ voidedPurchaseNotification: { purchaseToken: TOKEN, orderId: ORDER_ID } }),
  ).toBe(TOKEN);
  expect(receiptIn({ testNotification: { version: '1.0' } })).toBeUndefined();
  expect(store.receiptIn({ message: { data: 'garbled' } })).toBeUndefined();
});
