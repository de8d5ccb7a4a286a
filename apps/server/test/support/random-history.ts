import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

const share = (amount, { percent }) => Math.ceil((amount * percent) / 100);

/** Runs `act` on one of the driver's records of this kind that `suits`, if there is any. */
const onOne = (kind, suits, act) => async (driver, step) => {
  const records = sortBy((await driver.records(kind)).filter(suits), ['year', 'sequence']);
  if (records.length > 0) await act(driver, records[step.pick % records.length], step);
};

const isOwed = (invoice) => invoice.balance > 0;
const isLive = (invoice) => invoice.status !== 'credited_full';

const ACTIONS = {
  async invoice(driver, { ride, pick, method }) {
    const orders = await driver.addOrders(1 + (pick % 3), ride);
    await driver.invoice(orders, pick % 2 ? { paidWith: method } : {});
  },
  async invoiceAfterDeposit(driver, step) {
    const order = await driver.addOrder(step.ride);
    const deposit = await driver.deposit(order, share(step.ride.fare, step));
    if (deposit.isOk() && step.pick % 2)
      await driver.credit(deposit.value, share(deposit.value.gross, step));
    await driver.invoice([order]);
  },
  pay: onOne('invoice', isOwed, (driver, invoice, step) =>
    driver.pay(invoice, share(invoice.balance, step), { method: step.method }),
  ),
  payAllOfOneClient: onOne('invoice', isOwed, async (driver, { clientId, issuedOn }) => {
    const allocations = (await driver.records('invoice'))
      .filter((invoice) => invoice.clientId === clientId && isOwed(invoice))
      .map(({ id, balance }) => ({ invoiceId: id, amount: balance }));
    await driver.must.recordPayment({
      body: { id: randomUUID(), paidOn: issuedOn, method: 'transfer', allocations },
    });
  }),
  credit: onOne('invoice', isLive, (driver, invoice, step) =>
    driver.credit(invoice, share(invoice.gross - invoice.credited, step)),
  ),
  creditAndRefund: onOne(
    'invoice',
    (invoice) => invoice.paid > 0,
    async (driver, invoice, step) => {
      await driver.credit(invoice, share(invoice.gross - invoice.credited, step));
      await driver.refund(invoice, -(await driver.reread(invoice)).balance, {
        method: step.method,
      });
    },
  ),
  reverse: onOne(
    'payment',
    ({ kind }) => kind !== 'reversal',
    (driver, payment) => driver.reverse(payment),
  ),
  correct: onOne('invoice', isLive, async (driver, invoice) => {
    await driver.correct(invoice);
    await driver.invoice(invoice.orderIds.map((id) => ({ id })));
  }),
};

const anExtra = fc.record({
  label: fc.constant('Attente'),
  quantity: fc.constantFrom(1, 1.5, 3),
  unitPrice: fc.integer({ min: 1, max: 50_00 }),
  vatRate: fc.constantFrom(10_00, 20_00),
});

const aStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  ride: fc.record({
    fare: fc.integer({ min: 1, max: 900_00 }),
    priceBasis: fc.constantFrom('net', 'gross'),
    extras: fc.array(anExtra, { maxLength: 2 }),
  }),
  pick: fc.nat(),
  client: fc.nat(),
  percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 99 })),
  method: fc.constantFrom('card', 'cash', 'transfer', 'cheque'),
  daysLater: fc.nat(5),
});

/** Up to five months of invoices, deposits, credits, corrections, payments, refunds and reversals. */
export const aHistory = fc.array(aStep, { minLength: 20, maxLength: 28 });

/** Plays a history for a billing driver. A step that the rules refuse changes nothing. */
export async function liveThrough(history, { server, driver, clients }) {
  for (const { action, ride, client, daysLater, ...step } of history) {
    await server.setClock(addMinutes(await server.now(), daysLater * 24 * 60 + 1));
    const clientId = clients[client % clients.length].id;
    await ACTIONS[action](driver, { ...step, ride: { ...ride, clientId } });
  }
}
