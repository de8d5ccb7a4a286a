import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { drivers } from '../../src/database/tables';
import { rewardReferrals } from '../../src/features/referrals/reward-referrals';
import { lastPremiumDay, liveUntil, subscribe } from '../support/subscribers';
import { errorCodes, refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const aFreeDriver = () => server.aDriver({ premium: false, profile: null });
const enter = (driver, code) => driver.api.enterReferralCode({ body: { code } });
const monthsOf = async (driver) => (await driver.must.getReferralStanding()).monthsEarned;

/** Has paid until 15 April. */
async function aReferrer() {
  const driver = await aFreeDriver();
  const subscription = await subscribe(server, driver);
  return { ...driver, ...subscription, ...(await driver.must.getReferralCode()) };
}

async function aSubscriberReferredBy({ code }, sale = {}) {
  const driver = await aFreeDriver();
  await driver.must.enterReferralCode({ body: { code } });
  return { ...driver, ...(await subscribe(server, driver, sale)) };
}

async function erase({ id }) {
  const { db, pool } = server.context;
  await db.delete(drivers).where(eq(drivers.id, id));
  for (const table of ['referrers', 'referrals', 'subscriptions'])
    expect(JSON.stringify((await pool.query(`table ${table}`)).rows)).not.toContain(id);
}

test('a Premium driver has one code, which can be typed in any case, with a dash or spaces', async () => {
  const referrer = await aReferrer();
  const typed = ` ${referrer.code.slice(0, 4)} - ${referrer.code.slice(4)} `.toLowerCase();

  expect((await enter(await aFreeDriver(), typed)).value.codeEntry).toBe('entered');
  expect(await referrer.must.getReferralCode()).toEqual({ code: referrer.code });
  expect(await referrer.must.getReferralStanding()).toEqual({
    monthsEarned: 0,
    pendingReferrals: 1,
    codeEntry: 'closed',
  });
});

test('a driver without Premium has no code', async () => {
  expect(await refusalOf((await aFreeDriver()).api.getReferralCode())).toMatchObject({
    status: 402,
  });
});

test('a code is refused if it is mistyped, one’s own, a second one, or late', async () => {
  const [referrer, subscriber, latecomer] = [
    await aReferrer(),
    await aReferrer(),
    await aFreeDriver(),
  ];
  const attempts = [
    await enter(latecomer, 'ABC'),
    await enter(latecomer, '00000000'),
    await enter(referrer, referrer.code),
    await enter(await aSubscriberReferredBy(subscriber), referrer.code),
    await enter(subscriber, referrer.code),
  ];
  await liveUntil(server, '2027-04-14');
  attempts.push(await enter(latecomer, referrer.code));

  expect(errorCodes(attempts)).toEqual([
    'invalid_input',
    'referral_code_unknown',
    'own_referral_code',
    'already_referred',
    'referral_too_late',
    'referral_too_late',
  ]);
});

test('a month is earned when the first paid month completes, once, and waits behind paid time', async () => {
  const referrer = await aReferrer();
  const referred = await aSubscriberReferredBy(referrer);
  await liveUntil(server, '2027-04-14');
  await referrer.undergoAndNotify('renew');
  await referred.undergoAndNotify('renew');
  expect([await monthsOf(referrer), await lastPremiumDay(referrer)]).toEqual([0, '2027-05-15']);

  await liveUntil(server, '2027-04-15');
  expect([await monthsOf(referrer), await lastPremiumDay(referrer)]).toEqual([1, '2027-06-15']);

  await referrer.undergoAndNotify('renew');
  await liveUntil(server, '2027-06-20');
  expect([await monthsOf(referrer), await lastPremiumDay(referrer)]).toEqual([1, '2027-07-16']);
});

test('the month starts at once for a referrer whose subscription is over', async () => {
  const referrer = await aReferrer();
  await liveUntil(server, '2027-04-10');
  await aSubscriberReferredBy(referrer);

  await liveUntil(server, '2027-05-11');

  expect(await lastPremiumDay(referrer)).toBe('2027-06-11');
});

test('nine referrals earn seven months, however many servers count them at once', async () => {
  const referrer = await aReferrer();
  await Promise.all(Array.from({ length: 9 }, () => aSubscriberReferredBy(referrer)));
  const modest = await aReferrer();
  await aSubscriberReferredBy(modest);
  await server.setClock('2027-04-15T12:00:00Z');

  await Promise.all([1, 2, 3].map(() => rewardReferrals.run(server.context)));

  expect([await monthsOf(referrer), await lastPremiumDay(referrer)]).toEqual([7, '2027-11-15']);
  expect(await monthsOf(modest)).toBe(1);
});

test('a trial, a test purchase and a refund earn nothing, but the month paid after a trial does', async () => {
  const referrer = await aReferrer();
  const onTrial = await aSubscriberReferredBy(referrer, { kind: 'trial' });
  await aSubscriberReferredBy(referrer, { kind: 'test' });
  await (await aSubscriberReferredBy(referrer)).undergo('refund');
  await onTrial.undergo('renew');

  await liveUntil(server, '2027-04-16');
  expect(await monthsOf(referrer)).toBe(0);

  await liveUntil(server, '2027-05-16');
  expect(await monthsOf(referrer)).toBe(1);
});

test('a store outage delays the month without losing it', async () => {
  const referrer = await aReferrer();
  await aSubscriberReferredBy(referrer, { store: 'google' });

  server.context.stores.google.isDown = true;
  await liveUntil(server, '2027-04-16');
  expect(await monthsOf(referrer)).toBe(0);

  server.context.stores.google.isDown = false;
  await server.runJobs();
  expect(await monthsOf(referrer)).toBe(1);
});

test('an earned month outlives the account of the driver who was referred', async () => {
  const referrer = await aReferrer();
  const referred = await aSubscriberReferredBy(referrer);
  await liveUntil(server, '2027-04-15');

  await erase(referred);
  await server.runJobs();

  expect([await monthsOf(referrer), await lastPremiumDay(referrer)]).toEqual([1, '2027-05-15']);
});

test('a referrer who leaves takes their code along, and nothing of the referred driver’s', async () => {
  const referrer = await aReferrer();
  const referred = await aSubscriberReferredBy(referrer);

  await erase(referrer);
  await liveUntil(server, '2027-04-15');

  expect(await lastPremiumDay(referred)).toBe('2027-04-15');
  expect(await refusalOf(enter(await aFreeDriver(), referrer.code))).toMatchObject({
    code: 'referral_code_unknown',
  });
});
