import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function aRideWithDeposit({ price, gross }) {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder({ fare: price, priceBasis: 'gross' });
  const deposit = await succeed(driver.deposit(order, gross));
  return { driver, order, deposit, params: { id: order.id } };
}

test('a deposit on a coming ride takes the next number, and leaves the order as it is', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder({ inMinutes: 600 });

  const deposit = await succeed(driver.deposit(order, 33_00, { paidWith: 'transfer' }));

  expect(deposit).toMatchObject({
    kind: 'depositInvoice',
    number: 'F-2027-0001',
    net: 30_00,
    vat: 3_00,
    status: 'paid',
  });
  expect(await driver.records('order')).toMatchObject([{ status: 'confirmed', invoiceId: null }]);
});

test('a grouped invoice deducts and names the deposit of one of its rides', async () => {
  const { driver, order } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });
  const other = await driver.addOrder({ fare: 110_00, priceBasis: 'gross' });

  const invoice = await succeed(driver.invoice([other, order]));

  expect(invoice).toMatchObject({ net: 170_00, vat: 17_00, gross: 187_00, balance: 187_00 });
  expect(invoice.lines.at(-1)).toMatchObject({
    label: 'Acompte déduit\u00a0: facture F-2027-0001 du 15/03/2027',
    quantity: -1,
    net: -30_00,
  });
  expect(await driver.snapshotOf(invoice)).toMatchObject({ deposits: [{ number: 'F-2027-0001' }] });
});

test('a part-credited deposit is deducted for what is left, also after a correction', async () => {
  const { driver, order, deposit } = await aRideWithDeposit({ price: 220_00, gross: 66_00 });
  await succeed(driver.credit(deposit, 22_00));

  const invoice = await succeed(driver.invoice([order]));
  const creditNote = await succeed(driver.correct(invoice));
  const replacement = await succeed(driver.invoice([order]));

  for (const document of [invoice, creditNote, replacement]) {
    expect(document).toMatchObject({ net: 160_00, vat: 16_00, gross: 176_00 });
  }
});

test('a fully credited deposit is neither deducted nor named', async () => {
  const { driver, order, deposit } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });
  await succeed(driver.correct(deposit));

  const invoice = await succeed(driver.invoice([order]));

  expect(await driver.snapshotOf(invoice)).toMatchObject({ gross: 110_00, deposits: [] });
});

test('crediting a deposit does not free a ride from its final invoice', async () => {
  const { driver, order, deposit } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });
  const invoice = await succeed(driver.invoice([order]));

  await succeed(driver.credit(deposit, 33_00));

  expect(await driver.records('order')).toMatchObject([{ invoiceId: invoice.id }]);
  expect(await refusalOf(driver.deposit(order, 1_00))).toMatchObject({
    code: 'order_status_forbids',
  });
});

test('a deducted deposit is corrected after its final invoice, so the whole price is billed again', async () => {
  const { driver, order, deposit } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });
  const invoice = await succeed(driver.invoice([order]));

  expect(await refusalOf(driver.correct(deposit))).toMatchObject({
    code: 'deposit_already_deducted',
    detail: 'Cet acompte est déjà déduit de la facture F-2027-0002. Corrigez d’abord celle-ci.',
  });

  await succeed(driver.correct(invoice));
  await succeed(driver.correct(deposit));
  expect(await succeed(driver.invoice([order]))).toMatchObject({ gross: 110_00 });
});

test('deposits reach the price and no further, and the final invoice then asks for nothing', async () => {
  const { driver, order } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });

  expect(await refusalOf(driver.deposit(order, 77_01))).toMatchObject({
    status: 422,
    detail: 'L’acompte ne peut pas dépasser ce qui reste à facturer, soit 77,00\u00a0€ TTC.',
  });
  await succeed(driver.deposit(order, 77_00));
  const invoice = await succeed(driver.invoice([order], { paidWith: 'cash' }));

  expect(invoice).toMatchObject({ net: 0, vat: 0, gross: 0, status: 'paid' });
  expect(await driver.records('payment')).toEqual([]);
});

test('an invoice of zero can be corrected, once', async () => {
  const { driver, order } = await aRideWithDeposit({ price: 110_00, gross: 110_00 });
  const invoice = await succeed(driver.invoice([order]));

  await succeed(driver.correct(invoice));

  expect(await succeed(driver.invoice([order]))).toMatchObject({ number: 'F-2027-0004', gross: 0 });
  expect(await refusalOf(driver.correct(invoice))).toMatchObject({
    code: 'credit_exceeds_invoice',
  });
});

test('a cancellation fee below the deposit waits for a credit of the excess', async () => {
  const { driver, order, deposit, params } = await aRideWithDeposit({
    price: 110_00,
    gross: 33_00,
  });
  await driver.must.advanceOrder({ params, body: { type: 'cancel', fee: 22_00 } });

  expect(await refusalOf(driver.invoice([order]))).toMatchObject({
    code: 'deposits_above_price',
    excess: 11_00,
  });
  await succeed(driver.credit(deposit, 11_00));

  expect(await succeed(driver.invoice([order]))).toMatchObject({
    gross: 0,
    lines: [
      { kind: 'cancellationFee', net: 20_00 },
      { kind: 'depositDeducted', net: -20_00 },
    ],
  });
});

test('a deposit is never deducted at a rate that the ride no longer has', async () => {
  const { driver, order, params } = await aRideWithDeposit({ price: 110_00, gross: 33_00 });
  await driver.must.changeOrder({ params, body: { vatRate: 20_00 } });

  expect(await refusalOf(driver.invoice([order]))).toMatchObject({ code: 'deposit_at_other_rate' });
});
