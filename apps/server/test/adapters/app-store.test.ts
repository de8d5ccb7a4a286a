import { systemClock } from '@vtc/core/calendar/clock';
import { err, ok } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { appStore } from '../../src/adapters/app-store/app-store';
import { AN_IOS_APP, signAsApple, startAppStoreService } from '../stand-ins/app-store-service';
import { OUTAGES } from '../support/local-service';
import { succeed } from '../support/test-driver';

const production = await startAppStoreService('Production');
const sandbox = await startAppStoreService('Sandbox');
const options = {
  ...AN_IOS_APP,
  productionUrl: production.url,
  sandboxUrl: sandbox.url,
  notificationSecret: 'secret',
  clock: systemClock,
};
const store = appStore(options);

beforeEach(() => {
  production.reset();
  sandbox.reset();
});
afterAll(() => Promise.all([production.close(), sandbox.close()]));

const DRIVER_ID = '6f1c2d3e-0000-4000-8000-00000000000a';
const RECEIPT = '2000000000000007';
const EXPIRY = '2027-04-15T09:00:00.000Z';
const GRACE_END = '2027-05-01T09:00:00.000Z';
const A_RENEWAL = {
  transactionId: RECEIPT,
  originalTransactionId: '2000000000000001',
  expiresDate: Date.parse(EXPIRY),
  appAccountToken: DRIVER_ID.toUpperCase(),
};

test('any transaction leads to its subscription, its driver and its paid month', async () => {
  await production.describe(A_RENEWAL);

  expect(await succeed(store.findSubscription(RECEIPT))).toEqual({
    reference: '2000000000000001',
    driverId: DRIVER_ID,
    status: 'renewing',
    accessUntil: EXPIRY,
    isTest: false,
    paidMonth: { paymentId: RECEIPT, endsAt: EXPIRY },
  });
});

test.each([
  ['a cancellation', { renewal: { autoRenewStatus: 0 } }, 'cancelled', EXPIRY, true],
  ['a free trial', { offerDiscountType: 'FREE_TRIAL' }, 'renewing', EXPIRY, false],
  [
    'a grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: Date.parse(GRACE_END) } },
    'grace',
    GRACE_END,
    false,
  ],
  ['a billing retry', { status: 3 }, 'suspended', null, false],
  ['an expiry', { status: 2 }, 'ended', null, false],
  ['a revocation', { status: 5 }, 'ended', null, false],
  ['a refund', { revocationDate: Date.parse('2027-03-20') }, 'ended', null, false],
])('%s gives the access that Apple means', async (_, fields, status, accessUntil, isPaid) => {
  await production.describe({ ...A_RENEWAL, ...fields });

  const found = await succeed(store.findSubscription(RECEIPT));

  expect([found.status, found.accessUntil, found.paidMonth !== null]).toEqual([
    status,
    accessUntil,
    isPaid,
  ]);
});

test('a purchase made outside the app names no driver', async () => {
  await production.describe({ ...A_RENEWAL, appAccountToken: undefined });

  expect(await succeed(store.findSubscription(RECEIPT))).toMatchObject({ driverId: null });
});

test.each([
  ['an invented id', '999', {}],
  ['a malformed id', 'not/an?id', {}],
  ['another app’s purchase', RECEIPT, { bundleId: 'example.other' }],
  ['another product', RECEIPT, { productId: 'stickers' }],
])('%s is unknown', async (_, receipt, fields) => {
  await production.describe({ ...A_RENEWAL, ...fields });

  expect(await store.findSubscription(receipt)).toEqual(err('unknown'));
});

test('a sandbox purchase gives access but no paid month', async () => {
  await sandbox.describe(A_RENEWAL);

  expect(await succeed(store.findSubscription(RECEIPT))).toMatchObject({
    accessUntil: EXPIRY,
    isTest: true,
    paidMonth: null,
  });
});

test('before the first release, App Review can buy and nobody is told that a purchase is unknown', async () => {
  production.failure = { status: 401, body: 'Unauthenticated' };
  await sandbox.describe(A_RENEWAL);

  expect(await succeed(store.findSubscription(RECEIPT))).toMatchObject({ isTest: true });
  expect(await store.findSubscription('999')).toEqual(err('unavailable'));
});

test('a known subscription is looked for in its own environment alone', async () => {
  production.outage = 'gateway';
  await sandbox.describe(A_RENEWAL);

  expect((await store.findSubscription(RECEIPT, { isTest: true })).isOk()).toBe(true);
  expect(await store.findSubscription(RECEIPT, { isTest: false })).toEqual(err('unavailable'));
});

test.each([
  [429, { errorCode: 4290000 }],
  [404, { errorCode: 4040002 }],
  [500, { errorCode: 5000001 }],
  [200, { data: [{ lastTransactions: [{ status: 1, signedTransactionInfo: 'garbled' }] }] }],
])('a %i with %j is an outage, not a refusal', async (status, body) => {
  production.failure = { status, body };

  expect(await store.findSubscription(RECEIPT)).toEqual(err('unavailable'));
});

test('a purchase whose Apple account is gone is unknown, and not an outage', async () => {
  production.failure = { status: 404, body: { errorCode: 4040001 } };

  expect(await store.findSubscription(RECEIPT, { isTest: false })).toEqual(err('unknown'));
});

test.each(OUTAGES)('an outage (%s) says nothing about a purchase', async (outage) => {
  production.outage = outage;
  const impatient = appStore({ ...options, timeoutMs: 100 });

  expect(await impatient.findSubscription(RECEIPT)).toEqual(err('unavailable'));
  expect(await impatient.isPaymentKept(RECEIPT)).toEqual(err('unavailable'));
});

test('a payment is kept until Apple refunds it', async () => {
  await production.describe(A_RENEWAL);
  expect(await store.isPaymentKept(RECEIPT)).toEqual(ok(true));

  await production.describe({ ...A_RENEWAL, revocationDate: Date.parse('2027-03-20') });
  expect(await store.isPaymentKept(RECEIPT)).toEqual(ok(false));
});

test('a notification yields the subscription that it is about, if any', async () => {
  const bought = {
    bundleId: AN_IOS_APP.bundleId,
    productId: 'premium_monthly',
    environment: 'Production',
  };
  const data = { signedTransactionInfo: await signAsApple({ ...A_RENEWAL, ...bought }) };
  const receiptIn = async (payload: object) =>
    store.receiptIn({ signedPayload: await signAsApple(payload) });

  expect(await receiptIn({ notificationType: 'DID_RENEW', data })).toBe('2000000000000001');
  expect(await receiptIn({ notificationType: 'TEST', data: {} })).toBeUndefined();
  expect(store.receiptIn({ signedPayload: 'garbled' })).toBeUndefined();
});
