import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { A_COMPANY_PROFILE } from '../support/examples';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const startingAt = (nextInvoiceNumber) =>
  aBillingDriver(server, { profile: { nextInvoiceNumber } });

test('a series from another tool carries on, in order, past 9999', async () => {
  const driver = await startingAt(9999);

  for (const order of await driver.addOrders(3)) await succeed(driver.invoice([order]));

  expect(await driver.issuedNumbers()).toEqual(['F-2027-9999', 'F-2027-10000', 'F-2027-10001']);
});

test('the next number can be changed until the first invoice, and then only repeated', async () => {
  const driver = await startingAt(500);
  const setNext = (nextInvoiceNumber) =>
    refusalOf(driver.api.saveProfile({ body: { ...A_COMPANY_PROFILE, nextInvoiceNumber } }));

  expect(await setNext(42)).toBeUndefined();
  await driver.invoiceRide();

  expect(await setNext(100)).toMatchObject({ status: 422, code: 'numbering_started' });
  expect(await setNext(43)).toBeUndefined();
  expect(await setNext(42)).toBeUndefined();
  await driver.invoiceRide();
  expect(await driver.issuedNumbers()).toEqual(['F-2027-0042', 'F-2027-0043']);
});

test('the year, its numbers and the free quota turn at midnight in Paris', async () => {
  const driver = await aBillingDriver(server, { premium: false });
  const [last, ...others] = await driver.addOrders(4);

  await server.setClock('2027-12-31T22:50:00Z');
  for (const order of others) {
    expect(await succeed(driver.invoice([order]))).toMatchObject({
      issuedOn: '2027-12-31',
      year: 2027,
    });
  }

  await server.setClock('2027-12-31T23:20:00Z');
  expect(await succeed(driver.invoice([last]))).toMatchObject({
    issuedOn: '2028-01-01',
    number: 'F-2028-0001',
  });
});

test('in Martinique the old year lasts five hours longer', async () => {
  const address = { ...A_COMPANY_PROFILE.address, postcode: '97200', city: 'Fort-de-France' };
  const driver = await server.aDriver({ profile: { address, vatRate: 2_10 } });

  await server.setClock('2028-01-01T03:50:00Z');

  expect(await driver.invoiceRide()).toMatchObject({
    issuedOn: '2027-12-31',
    number: 'F-2027-0001',
    vat: 1_05,
  });
});

test('invoices that race for the first number of a year get 1, 2 and 3', async () => {
  const driver = await startingAt(412);
  await driver.invoiceRide();
  await server.setClock('2028-01-02T09:00:00Z');

  await Promise.all((await driver.addOrders(3)).map((order) => driver.invoice([order])));

  expect(await driver.issuedNumbers()).toEqual([
    'F-2027-0412',
    'F-2028-0001',
    'F-2028-0002',
    'F-2028-0003',
  ]);
});
