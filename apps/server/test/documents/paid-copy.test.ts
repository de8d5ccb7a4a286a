import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { readPdf } from '../support/read-documents';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function payNewInvoice(amount) {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide();
  const payment = await succeed(driver.pay(invoice, amount));
  return { driver, payment, request: { params: { id: invoice.id } } };
}

test('a paid copy is marked as a duplicate and states the payment', async () => {
  const { driver, request } = await payNewInvoice(55_00);

  const response = await fetch((await driver.must.getPaidCopyLink(request)).pdf);

  const [{ text }] = (await readPdf(Buffer.from(await response.arrayBuffer()))).pages;
  expect(text).toContain('Duplicata acquitté');
  expect(text).toContain('Payée le 15/03/2027 par virement');
  expect(text).not.toContain('À régler');
});

test('the duplicate mark is as large as the invoice number', async () => {
  const { driver, request } = await payNewInvoice(55_00);

  const response = await fetch((await driver.must.getPaidCopyLink(request)).pdf);

  const [{ pieces }] = (await readPdf(Buffer.from(await response.arrayBuffer()))).pages;
  const mark = pieces.find(({ str }) => str === 'Duplicata acquitté');
  const number = pieces.find(({ str }) => str === 'F-2027-0001');
  expect(mark.top - mark.bottom).toBeCloseTo(number.top - number.bottom);
});

test('a partly paid invoice has no paid copy', async () => {
  const { driver, request } = await payNewInvoice(54_99);

  expect(await refusalOf(driver.api.getPaidCopyLink(request))).toMatchObject({
    code: 'invoice_not_paid',
  });
});

test('the link to a paid copy stops working when the payment is reversed', async () => {
  const { driver, payment, request } = await payNewInvoice(55_00);
  const { pdf: url } = await driver.must.getPaidCopyLink(request);

  await succeed(driver.reverse(payment));

  expect((await fetch(url)).status).toBe(422);
});
