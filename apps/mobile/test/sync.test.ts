import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { LIMITS } from '@vtc/core/contract/limits';
import { toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { bookingProof } from '@vtc/core/orders/booking-proof';
import { A_HOTEL, A_MONDAY_MORNING, A_PASSENGER } from '@vtc/server/test/support/examples';
import { refusalOf, succeed } from '@vtc/server/test/support/test-driver';
import { testServer } from '@vtc/server/test/support/test-server';
import { expect, test } from 'vitest';
import { losingReplies, noNetwork, testPhone } from './support/test-phone';

const server = await testServer();

const UNKNOWN_SIRET = '98765432400019';
const serverFault = async () => Response.json(toProblem({ code: 'server_fault' }), { status: 500 });

function createPaymentIntent(invoice) {
  const allocations = [{ invoiceId: invoice.id, amount: 10_00 }];
  return (id) => ({ body: { id, paidOn: invoice.issuedOn, method: 'card', allocations } });
}

async function aSyncedPhone() {
  const driver = await server.aDriver();
  const phone = await testPhone(server, driver);
  await phone.sync();
  return { driver, phone };
}

async function book(phone, client = A_PASSENGER) {
  const clientId = randomUUID();
  const order = {
    id: randomUUID(),
    clientId,
    pickup: 'Gare de Lyon',
    dropoff: 'Orly',
    passengers: 1,
    fare: 50_00,
    priceBasis: 'net',
    bookedAt: A_MONDAY_MORNING,
    scheduledAt: addMinutes(A_MONDAY_MORNING, 90),
  };
  await phone.save(routes.createClient, { body: { id: clientId, ...client } });
  await phone.save(routes.createOrder, { body: order });
  return order;
}

test('an order in flight when the app is killed reaches the server once, with its booking time', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await book(phone);
  await new Promise((killed) => {
    phone.fetch = (url, init) =>
      fetch(url, init).finally(() => url.endsWith('/orders') && killed(phone.kill()));
    phone.sync();
  });

  phone.fetch = fetch;
  await phone.restart();
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([{ ...order, number: 'BC-2027-0001' }]);
  expect(await phone.outbox()).toEqual([]);
});

test('a client and their order, saved offline, outlast two restarts and sync in that order', async () => {
  const { driver, phone } = await aSyncedPhone();
  phone.fetch = noNetwork;
  const order = await book(phone);
  for (const _ of [1, 2]) await phone.restart().then(phone.sync);
  expect(await phone.records('order')).toMatchObject([{ ...order, number: null }]);
  expect(await phone.records('client')).toHaveLength(1);

  phone.fetch = fetch;
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([order]);
});

test('a ride’s proof is still there after a failed refresh and a restart offline two days later', async () => {
  const { phone } = await aSyncedPhone();
  const order = await book(phone);
  await phone.sync();
  phone.fetch = serverFault;
  await phone.sync();

  phone.fetch = noNetwork;
  phone.clock.offsetMs += 48 * 3_600_000;
  await phone.restart();

  expect(phone.status.hasSynced).toBe(true);
  const [[localOrder], [client], [profile]] = await Promise.all(
    ['order', 'client', 'profile'].map((kind) => phone.records(kind)),
  );
  expect(localOrder).toMatchObject(order);
  expect(bookingProof({ order: localOrder, client, profile }).value).toMatchObject({
    reference: 'BC-2027-0001',
  });
});

test('a refused client holds back only their own order, and correcting them sends both', async () => {
  const { driver, phone } = await aSyncedPhone();
  const held = await book(phone, { ...A_HOTEL, siret: UNKNOWN_SIRET });
  const unrelated = await book(phone);
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([unrelated]);
  expect(await phone.records('order')).toHaveLength(2);
  expect(await phone.outbox()).toMatchObject([
    { state: 'refused', problem: { detail: 'SIRET introuvable' } },
    { state: 'queued' },
  ]);

  await phone.save(routes.changeClient, {
    params: { id: held.clientId },
    body: { siret: A_HOTEL.siret },
  });
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([unrelated, held]);
  expect(await phone.outbox()).toEqual([]);
});

test('a mistake corrected while still offline holds nothing back', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await book(phone, { ...A_HOTEL, siret: UNKNOWN_SIRET });
  await phone.save(routes.changeClient, {
    params: { id: order.clientId },
    body: { siret: A_HOTEL.siret },
  });

  await phone.sync();

  expect(await driver.records('order')).toMatchObject([order]);
  expect(await phone.outbox()).toEqual([]);
});

test('a refused client can be discarded only once their order has another client', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await book(phone, { ...A_HOTEL, siret: UNKNOWN_SIRET });
  const other = await driver.addClient();
  await phone.sync();
  const [refused] = await phone.outbox();
  const discard = () => phone.device.decide(refused.position, 'discard');

  expect(await refusalOf(discard())).toMatchObject({ code: 'client_still_needed' });
  expect(await phone.records('client')).toHaveLength(2);

  await phone.save(routes.changeOrder, { params: { id: order.id }, body: { clientId: other.id } });
  await succeed(discard());
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([{ ...order, clientId: other.id }]);
  expect(await phone.records('client')).toEqual([other]);
  expect(await phone.outbox()).toEqual([]);
});

test('a command that the server fails on is kept, and does not block the others', async () => {
  const { driver, phone } = await aSyncedPhone();
  const [unlucky, other] = [await book(phone), await book(phone)];
  phone.fetch = (url, init) => (init.body?.includes(unlucky.id) ? serverFault() : fetch(url, init));

  await phone.sync();

  expect(await driver.records('order')).toMatchObject([other]);
  expect(await phone.outbox()).toMatchObject([{ state: 'queued', recordId: unlucky.id }]);
});

test('an edit to a ride invoiced elsewhere waits for the driver, while the true fare shows', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await driver.addOrder();
  await phone.sync();
  await succeed(driver.invoice([order]));
  await phone.save(routes.changeOrder, { params: { id: order.id }, body: { fare: 80_00 } });

  await phone.sync();

  const [refused] = await phone.outbox();
  expect(refused).toMatchObject({ state: 'refused', request: { body: { fare: 80_00 } } });
  expect(await phone.records('order')).toMatchObject([{ fare: 50_00, status: 'invoiced' }]);
  await phone.device.decide(refused.position, 'discard');
  expect(await phone.outbox()).toEqual([]);
});

test('extras added to one order on two offline phones are both kept', async () => {
  const { driver, phone } = await aSyncedPhone();
  const otherPhone = await testPhone(server, driver);
  const { id } = await driver.addOrder();
  const addExtra = (device, label) =>
    device.save(routes.addOrderExtra, {
      params: { id },
      body: { id: randomUUID(), label, quantity: 1, unitPrice: 5_00 },
    });
  await Promise.all([phone.sync(), otherPhone.sync()]);

  await addExtra(phone, 'Péage');
  await addExtra(otherPhone, 'Parking');
  await phone.sync();
  await otherPhone.sync();

  expect(await otherPhone.records('order')).toMatchObject([
    { extras: [{ label: 'Péage' }, { label: 'Parking' }] },
  ]);
});

test('an invoice bills the fare just typed, and is issued once despite a lost reply and a restart', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await driver.addOrder();
  await phone.sync();
  await phone.save(routes.changeOrder, { params: { id: order.id }, body: { fare: 80_00 } });
  const invoice = () =>
    phone.device.perform(routes.issueInvoice, (id) => ({ body: { id, orderIds: [order.id] } }));

  phone.fetch = (url, init) => (url.endsWith('/invoices') ? losingReplies : fetch)(url, init);
  expect(await refusalOf(invoice())).toMatchObject({ detail: 'Connexion impossible, réessayez' });
  phone.fetch = fetch;
  await phone.restart();

  expect(await succeed(invoice())).toMatchObject({ number: 'F-2027-0001', net: 80_00 });
  expect(await phone.records('invoice')).toHaveLength(1);
});

test.each([
  ['opened before the sync is a retry', -1, 1],
  ['opened after the sync is a second payment', 1, 2],
])(
  'after a lost reply, the same payment from a screen %s',
  async (_, offsetMinutes, expectedCount) => {
    const { driver, phone } = await aSyncedPhone();
    const buildRequest = createPaymentIntent(await driver.invoiceRide());
    phone.fetch = losingReplies;
    await refusalOf(phone.device.perform(routes.recordPayment, buildRequest));
    phone.fetch = fetch;
    await phone.sync();

    const screen = {
      openedAt: addMinutes(phone.clock.now(), offsetMinutes),
      isFocused: () => true,
    };
    await succeed(phone.device.perform(routes.recordPayment, buildRequest, screen));

    expect(await driver.records('payment')).toHaveLength(expectedCount);
  },
);

test.each([
  ['before its reply is recorded once', -1, 1],
  ['after its reply is a second payment', 1, 2],
])(
  'a closed form’s payment, sent again from a form opened %s',
  async (_, offsetMinutes, expectedCount) => {
    const { driver, phone } = await aSyncedPhone();
    const buildRequest = createPaymentIntent(await driver.invoiceRide());
    const closedScreen = { openedAt: phone.clock.now(), isFocused: () => false };
    await succeed(phone.device.perform(routes.recordPayment, buildRequest, closedScreen));

    const screen = {
      openedAt: addMinutes(phone.clock.now(), offsetMinutes),
      isFocused: () => true,
    };
    await succeed(phone.device.perform(routes.recordPayment, buildRequest, screen));

    expect(await driver.records('payment')).toHaveLength(expectedCount);
  },
);

test('a payment that the server recorded is not shown as failed by a phone that is full', async () => {
  const { driver, phone } = await aSyncedPhone();
  const invoice = await driver.invoiceRide();
  phone.fetch = (url, init) => {
    phone.onStatement = () => Promise.reject(new Error('database or disk is full'));
    return fetch(url, init);
  };

  const paid = phone.device.perform(routes.recordPayment, createPaymentIntent(invoice));

  expect((await paid).isOk()).toBe(true);
  expect(phone.status.problem).toMatchObject({ code: 'phone_fault' });
});

test('an expired sign-in keeps the outbox until the driver signs in again', async () => {
  const { driver, phone } = await aSyncedPhone();
  const order = await book(phone);
  await server.setClock('2027-12-01T09:00:00Z');

  expect(await refusalOf(phone.sync())).toMatchObject({ code: 'sign_in_required' });
  await phone.session.renew(await driver.newSession());
  await phone.sync();

  expect(await driver.records('order')).toMatchObject([order]);
});

test('a command that the order’s rules refuse is not queued', async () => {
  const { phone } = await aSyncedPhone();
  const { id } = await book(phone);
  await phone.sync();

  const saving = phone.save(routes.addOrderExtra, {
    params: { id },
    body: { id: randomUUID(), label: 'Péage', quantity: 2, unitPrice: LIMITS.amount },
  });

  await expect(saving).rejects.toThrow('Les suppléments ne peuvent pas dépasser');
  expect(await phone.outbox()).toEqual([]);
});

test('a SIREN change that the server refuses does not hold back a later order', async () => {
  const { driver, phone } = await aSyncedPhone();
  await driver.invoiceRide();
  await phone.save(routes.changeProfile, { body: { siret: UNKNOWN_SIRET } });
  const { id } = await book(phone);

  await phone.sync();

  expect(await driver.must.getOrder({ params: { id } })).toMatchObject({ status: 'confirmed' });
  expect(await phone.outbox()).toMatchObject([{ state: 'refused', kind: 'profile' }]);
});
