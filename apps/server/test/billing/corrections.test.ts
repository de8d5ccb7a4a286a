import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { A_HOTEL } from '../support/examples';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

/** One invoice for rides of 110 € TTC each. */
async function anInvoice(rideCount = 1) {
  const driver = await aBillingDriver(server);
  const orders = await driver.addOrders(rideCount, { fare: 100_00 });
  const invoice = await succeed(driver.invoice(orders));

  /** Changes the first ride, and invoices it again on its own. */
  async function replace(changes, fields = {}) {
    await succeed(driver.correct(invoice));
    await driver.must.changeOrder({ params: { id: orders[0].id }, body: changes });
    return succeed(driver.invoice([orders[0]], fields));
  }

  async function standingPayments() {
    const entries = (await driver.records('payment')).sort((a, b) => a.sequence - b.sequence);
    const undone = entries.map(({ reversedId }) => reversedId);
    return entries.filter(({ id, kind }) => kind === 'payment' && !undone.includes(id));
  }

  return { driver, orders, invoice, replace, standingPayments };
}

test('a correction credits what is left of an invoice, once', async () => {
  const { driver, invoice } = await anInvoice();
  await succeed(driver.credit(invoice, 11_00));

  expect(await succeed(driver.correct(invoice))).toMatchObject({ net: 90_00, gross: 99_00 });
  expect(await driver.records('order')).toMatchObject([{ status: 'done' }]);
  expect(await refusalOf(driver.correct(invoice))).toMatchObject({
    code: 'credit_exceeds_invoice',
  });
});

test('payments move to the replacement with their dates and methods', async () => {
  const { driver, invoice, replace, standingPayments } = await anInvoice();
  const first = { paidOn: '2027-02-20', method: 'cash' };
  const second = { paidOn: '2027-03-10', method: 'card' };
  await succeed(driver.pay(invoice, 30_00, first));
  await succeed(driver.reverse(await succeed(driver.pay(invoice, 5_00))));
  await succeed(driver.pay(invoice, 80_00, second));

  const replacement = await replace({ passengerName: 'Léa Exemple' });

  expect(replacement).toMatchObject({ number: 'F-2027-0003', status: 'paid', balance: 0 });
  expect(await driver.reread(replacement)).toEqual(replacement);
  expect(await driver.snapshotOf(replacement)).toMatchObject({ payment: second });
  expect(await driver.reread(invoice)).toMatchObject({
    status: 'credited_full',
    paid: 0,
    balance: 0,
  });
  expect(await standingPayments()).toMatchObject([
    { ...first, allocations: [{ invoiceId: replacement.id, amount: 30_00 }] },
    { ...second, allocations: [{ invoiceId: replacement.id, amount: 80_00 }] },
  ]);
  const inFebruary = ({ paidOn, amount }) => (paidOn < '2027-03' ? amount : 0);
  expect(sumBy(await driver.records('payment'), inFebruary)).toBe(30_00);
  expect(await driver.collected()).toBe(110_00);
});

test('a dearer replacement is owed only the difference, and its payment can still be undone', async () => {
  const { driver, invoice, replace, standingPayments } = await anInvoice();
  await succeed(driver.pay(invoice, 110_00));

  const replacement = await replace({ fare: 120_00 });
  expect(replacement).toMatchObject({ status: 'issued', gross: 132_00, balance: 22_00 });

  await succeed(driver.reverse((await standingPayments())[0]));
  expect(await driver.reread(replacement)).toMatchObject({ balance: 132_00 });
  expect(await driver.collected()).toBe(0);
});

test('a replacement issued as paid records only the difference', async () => {
  const { driver, invoice, replace } = await anInvoice();
  await succeed(driver.pay(invoice, 110_00));

  expect(await replace({ fare: 120_00 }, { paidWith: 'cash' })).toMatchObject({ status: 'paid' });
  expect(await driver.collected()).toBe(132_00);
});

test('a cheaper replacement leaves the difference to refund', async () => {
  const { driver, invoice, replace } = await anInvoice();
  await succeed(driver.pay(invoice, 110_00));

  expect(await replace({ fare: 80_00 })).toMatchObject({ status: 'paid', paid: 88_00 });
  expect(await driver.reread(invoice)).toMatchObject({ balance: -22_00 });

  await succeed(driver.refund(invoice, 22_00));
  expect(await driver.collected()).toBe(88_00);
});

test('money that was refunded does not move', async () => {
  const { driver, invoice, replace } = await anInvoice();
  await succeed(driver.pay(invoice, 110_00));
  await succeed(driver.credit(invoice, 10_00));
  await succeed(driver.refund(invoice, 10_00));

  expect(await replace({ passengers: 2 })).toMatchObject({ paid: 100_00, balance: 10_00 });
  expect(await driver.reread(invoice)).toMatchObject({ paid: 0, balance: 0 });
});

test('the other invoices that a moved transfer paid stay paid', async () => {
  const { driver, invoice, replace } = await anInvoice();
  const other = await driver.invoiceRide();
  const allocations = [invoice, other].map(({ id, gross }) => ({ invoiceId: id, amount: gross }));
  await succeed(driver.pay(invoice, 0, { allocations }));

  expect(await replace({ passengers: 2 })).toMatchObject({ status: 'paid' });
  expect(await driver.reread(other)).toMatchObject({ status: 'paid' });
  expect(await driver.collected()).toBe(165_00);
});

test('a paid ride invoiced again in another name stays paid', async () => {
  const { driver, invoice, replace } = await anInvoice();
  await succeed(driver.pay(invoice, 110_00));
  const hotel = await driver.addClient(A_HOTEL);

  expect(await replace({ clientId: hotel.id })).toMatchObject({
    clientId: hotel.id,
    status: 'paid',
  });
});

test('a client’s money does not follow one of their rides to another client', async () => {
  const { driver, orders, invoice, replace } = await anInvoice(2);
  await succeed(driver.pay(invoice, 220_00));
  const hotel = await driver.addClient(A_HOTEL);

  expect(await replace({ clientId: hotel.id })).toMatchObject({ paid: 0 });
  expect(await succeed(driver.invoice([orders[1]]))).toMatchObject({ status: 'paid' });
  expect(await driver.reread(invoice)).toMatchObject({ balance: -110_00 });
});

test('after two corrections, an invoice names only the last invoice that it replaces', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder();
  await succeed(driver.correct(await succeed(driver.invoice([order]))));
  await succeed(driver.correct(await succeed(driver.invoice([order]))));

  const { replacedInvoices } = await driver.snapshotOf(await succeed(driver.invoice([order])));

  expect(replacedInvoices).toMatchObject([{ number: 'F-2027-0003' }]);
});

test('the replacement of a paid invoice keeps its vatOnDebits value', async () => {
  const driver = await aBillingDriver(server, { profile: { vatOnDebits: true } });
  const order = await driver.addOrder();
  await succeed(driver.correct(await succeed(driver.invoice([order], { paidWith: 'card' }))));

  await driver.must.changeProfile({ body: { vatOnDebits: false } });

  expect(await succeed(driver.invoice([order]))).toMatchObject({ vatOnDebits: true });
});
