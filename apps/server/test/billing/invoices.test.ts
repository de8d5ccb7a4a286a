import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { A_HOTEL } from '../support/examples';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a ride of 50 € HT at 20 % becomes the first invoice of the year, due in 30 days', async () => {
  const driver = await aBillingDriver(server, { profile: { vatRate: 20_00 } });
  const order = await driver.addOrder({ fare: 50_00 });

  const invoice = await succeed(driver.invoice([order]));

  expect(invoice).toMatchObject({
    number: 'F-2027-0001',
    issuedOn: '2027-03-15',
    dueOn: '2027-04-14',
    retainUntil: '2037-03-15',
    net: 50_00,
    vat: 10_00,
    gross: 60_00,
    balance: 60_00,
    status: 'issued',
    overdue: false,
  });
  expect(await driver.reread(invoice)).toEqual(invoice);
  expect(await driver.records('invoice')).toEqual([invoice]);
  expect(await driver.records('order')).toMatchObject([
    { status: 'invoiced', invoiceId: invoice.id },
  ]);
});

test('a monthly invoice lists its rides by date, and follows the client’s payment terms', async () => {
  const driver = await aBillingDriver(server);
  const hotel = await driver.addClient({ ...A_HOTEL, paymentTermsDays: 15 });
  const orders = await Promise.all(
    ['09', '02', '05'].map((day) =>
      driver.addOrder({
        clientId: hotel.id,
        scheduledAt: `2027-03-${day}T08:00:00.000Z`,
        fare: 45_45,
        passengerName: `Passager ${day}`,
        clientReference: `CH-${day}`,
      }),
    ),
  );

  const invoice = await succeed(driver.invoice(orders));

  expect(invoice).toMatchObject({ net: 136_35, vat: 13_64, gross: 149_99, dueOn: '2027-03-30' });
  expect(invoice.lines).toMatchObject([
    {
      label: 'Transport de personnes du 02/03/2027\u00a0: Gare de Lyon, Paris – Aéroport d’Orly',
      passengerName: 'Passager 02',
      clientReference: 'CH-02',
    },
    { servedOn: '2027-03-05' },
    { servedOn: '2027-03-09' },
  ]);
});

test('an invoice issued as paid records its payment, and says so', async () => {
  const driver = await aBillingDriver(server);

  const invoice = await succeed(driver.invoice([await driver.addOrder()], { paidWith: 'card' }));

  const payment = { paidOn: '2027-03-15', method: 'card' };
  expect(invoice).toMatchObject({ status: 'paid', paid: 55_00, balance: 0 });
  expect(await driver.reread(invoice)).toEqual(invoice);
  expect(await driver.records('payment')).toMatchObject([{ ...payment, amount: 55_00 }]);
  expect(await driver.snapshotOf(invoice)).toMatchObject({ payment });
});

test('a refused attempt says why, changes no order and uses no number', async () => {
  const [driver, stranger] = await Promise.all([aBillingDriver(server), server.aDriver()]);
  const [invoiced, done] = await driver.addOrders(2);
  const first = await succeed(driver.invoice([invoiced]));
  const attempts = {
    order_already_invoiced: [done, invoiced],
    ride_not_done: [done, await driver.addOrder({ inMinutes: 60 })],
    orders_of_several_clients: [
      done,
      await driver.addOrder({ clientId: (await driver.addClient()).id }),
    ],
    order_not_found: [done, await stranger.addOrder()],
    invalid_input: [done, done],
  };

  for (const [code, orders] of Object.entries(attempts)) {
    expect(await refusalOf(driver.invoice(orders))).toMatchObject({ code });
  }
  expect(await refusalOf(driver.invoice([done], { id: first.id }))).toMatchObject({
    code: 'id_taken',
  });

  expect(await succeed(driver.invoice([done]))).toMatchObject({ number: 'F-2027-0002' });
});

test('a double tap issues one invoice and uses one number', async () => {
  const driver = await aBillingDriver(server);
  const request = { body: { id: randomUUID(), orderIds: [(await driver.addOrder()).id] } };
  const tap = () => driver.must.issueInvoice(request, { idempotencyKey: 'tap' });

  const [first, second] = await Promise.all([tap(), tap()]);
  await driver.invoiceRide();

  expect(second).toEqual(first);
  expect(await driver.issuedNumbers()).toEqual(['F-2027-0001', 'F-2027-0002']);
});

test('another driver can neither read, credit, correct nor pay an invoice', async () => {
  const [driver, stranger] = await Promise.all([aBillingDriver(server), aBillingDriver(server)]);
  const invoice = await driver.invoiceRide();
  const payment = await succeed(driver.pay(invoice, 10_00));

  const attempts = [
    stranger.api.getInvoice({ params: { id: invoice.id } }),
    stranger.credit(invoice, 1_00),
    stranger.correct(invoice),
    stranger.pay(invoice, 1_00),
    stranger.refund(invoice, 1_00),
    stranger.reverse(payment),
    stranger.deposit(await driver.addOrder(), 1_00),
  ];

  for (const attempt of attempts) expect(await refusalOf(attempt)).toMatchObject({ status: 404 });
});

test('the free tier stops at three invoices a month, credit notes aside, and uses no number', async () => {
  const driver = await aBillingDriver(server, { premium: false });
  await succeed(driver.credit(await driver.invoiceRide(), 5_00));
  await driver.invoiceRide();
  const third = await driver.invoiceRide();
  const order = await driver.addOrder();

  const paywall = { status: 402, code: 'invoice_quota_reached' };
  expect(await refusalOf(driver.invoice([order]))).toMatchObject(paywall);
  expect(await refusalOf(driver.deposit(order, 10_00))).toMatchObject(paywall);
  expect(await succeed(driver.credit(third, 5_00))).toMatchObject({ number: 'A-2027-0005' });

  await server.setClock('2027-03-31T22:10:00Z');
  expect(await succeed(driver.invoice([order]))).toMatchObject({
    number: 'F-2027-0006',
    issuedOn: '2027-04-01',
  });
});

test('a company is invoiced only once its SIRET is known, and the wait costs no number', async () => {
  const driver = await server.aDriver();
  const { id } = await driver.addClient({ type: 'company', name: 'Agence Exemple' });
  const order = await driver.addOrder({ clientId: id });

  expect(await refusalOf(driver.invoice([order]))).toMatchObject({
    code: 'client_incomplete',
    missing: 'siret',
  });
  await driver.must.changeClient({ params: { id }, body: { siret: '22233344500013' } });

  expect(await succeed(driver.invoice([order]))).toMatchObject({ number: 'F-2027-0001' });
});

test('an invoice whose total differs from expectedGross is refused', async () => {
  const driver = await server.aDriver();
  const order = await driver.addOrder({ fare: 80_00 });

  expect(await refusalOf(driver.invoice([order], { expectedGross: 55_00 }))).toMatchObject({
    code: 'invoice_total_changed',
    detail: expect.stringContaining('88,00'),
  });
});

test('an invoice whose total equals expectedGross is issued', async () => {
  const driver = await server.aDriver();
  const order = await driver.addOrder({ fare: 80_00 });

  expect(await succeed(driver.invoice([order], { expectedGross: 88_00 }))).toMatchObject({
    number: 'F-2027-0001',
  });
});

test('an invoice issued as paid records its payment on paidOn', async () => {
  const driver = await server.aDriver();

  await succeed(
    driver.invoice([await driver.addOrder()], { paidWith: 'card', paidOn: '2027-02-28' }),
  );

  expect(await driver.records('payment')).toMatchObject([{ paidOn: '2027-02-28', amount: 55_00 }]);
});

test('an invoice cannot be issued as paid on a future date', async () => {
  const driver = await server.aDriver();
  const payment = { paidWith: 'card', paidOn: '2027-03-16' };

  expect(await refusalOf(driver.invoice([await driver.addOrder()], payment))).toMatchObject({
    code: 'payment_in_future',
  });
});
