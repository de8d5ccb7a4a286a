import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

/** For 88 € TTC. */
async function anInvoice() {
  const driver = await aBillingDriver(server);
  return { driver, invoice: await driver.invoiceRide({ fare: 80_00 }) };
}

const aTransfer = (...shares) => ({
  body: {
    id: randomUUID(),
    paidOn: '2027-03-15',
    method: 'transfer',
    allocations: shares.map(([invoice, amount]) => ({ invoiceId: invoice.id, amount })),
  },
});

test('a part payment sent twice is recorded once', async () => {
  const { driver, invoice } = await anInvoice();
  const transfer = aTransfer([invoice, 30_00]);
  const tap = () => driver.must.recordPayment(transfer, { idempotencyKey: 'tap' });

  const [payment] = await Promise.all([tap(), tap()]);

  expect(await refusalOf(driver.api.recordPayment(transfer))).toMatchObject({ code: 'id_taken' });
  expect(await driver.records('payment')).toEqual([payment]);
  expect(await driver.reread(invoice)).toMatchObject({ status: 'issued', balance: 58_00 });
});

test('one transfer settles several invoices, or none if it is too much for one', async () => {
  const { driver, invoice } = await anInvoice();
  const other = await driver.invoiceRide({ fare: 50_00, vatRate: 20_00 });

  expect(
    await refusalOf(driver.api.recordPayment(aTransfer([invoice, 88_00], [other, 60_01]))),
  ).toMatchObject({
    status: 422,
    detail:
      'Le paiement ne peut pas dépasser 60,00\u00a0€, le reste dû sur la facture F-2027-0002.',
  });
  const payment = await driver.must.recordPayment(aTransfer([invoice, 88_00], [other, 12_00]));

  expect(payment).toMatchObject({
    sequence: 1,
    amount: 100_00,
    allocations: [
      { invoiceNumber: 'F-2027-0001', vatBreakdown: [{ vatRate: 10_00, net: 80_00, vat: 8_00 }] },
      { invoiceNumber: 'F-2027-0002', vatBreakdown: [{ vatRate: 20_00, net: 10_00, vat: 2_00 }] },
    ],
  });
  expect(await driver.reread(invoice)).toMatchObject({ status: 'paid', balance: 0 });
  expect(await driver.reread(other)).toMatchObject({ status: 'issued', balance: 48_00 });
});

test('an invoice named twice in one payment is refused', async () => {
  const { driver, invoice } = await anInvoice();

  const problem = await refusalOf(
    driver.api.recordPayment(aTransfer([invoice, 88_00], [invoice, 88_00])),
  );

  expect(problem).toMatchObject({ status: 422, detail: 'Une facture figure deux fois.' });
});

test('just after midnight in Paris a payment can be dated today, but not tomorrow', async () => {
  const { driver, invoice } = await anInvoice();
  await server.setClock('2027-07-14T22:30:00Z');

  expect(await refusalOf(driver.pay(invoice, 88_00, { paidOn: '2027-07-16' }))).toMatchObject({
    status: 422,
    detail: 'La date ne peut pas dépasser aujourd’hui, le 15 juillet 2027.',
  });
  expect(await refusalOf(driver.pay(invoice, 88_00, { paidOn: '2027-07-15' }))).toBeUndefined();
});

test('a refund gives back what a credit note left overpaid, and no more', async () => {
  const { driver, invoice } = await anInvoice();
  await succeed(driver.pay(invoice, 88_00));
  await succeed(driver.credit(invoice, 22_00));
  expect(await driver.reread(invoice)).toMatchObject({ balance: -22_00 });

  expect(await refusalOf(driver.refund(invoice, 22_01))).toMatchObject({
    code: 'refund_exceeds_overpayment',
    limit: 22_00,
  });
  expect(await succeed(driver.refund(invoice, 22_00))).toMatchObject({
    kind: 'refund',
    amount: -22_00,
    allocations: [{ vatBreakdown: [{ net: -20_00, vat: -2_00 }] }],
  });
  expect(await driver.reread(invoice)).toMatchObject({ balance: 0 });
  expect(await driver.collected()).toBe(66_00);
});

test('a reversal mirrors its payment, date included, and cannot itself be undone', async () => {
  const { driver, invoice } = await anInvoice();
  const received = { paidOn: '2027-02-27', method: 'cheque' };
  const payment = await succeed(driver.pay(invoice, 88_00, received));

  const reversal = await succeed(driver.reverse(payment));

  expect(reversal).toMatchObject({
    ...received,
    kind: 'reversal',
    reversedId: payment.id,
    amount: -88_00,
  });
  expect(await driver.reread(invoice)).toEqual(invoice);
  expect(await refusalOf(driver.reverse(reversal))).toMatchObject({
    code: 'payment_already_reversed',
  });
});

test('a refunded payment is undone only after its refund', async () => {
  const { driver, invoice } = await anInvoice();
  const payment = await succeed(driver.pay(invoice, 88_00));
  await succeed(driver.credit(invoice, 22_00));
  const refund = await succeed(driver.refund(invoice, 22_00));

  expect(await refusalOf(driver.reverse(payment))).toMatchObject({ code: 'payment_refunded' });
  await succeed(driver.reverse(refund));
  await succeed(driver.reverse(payment));

  expect(await driver.reread(invoice)).toMatchObject({ paid: 0, balance: 66_00 });
});
