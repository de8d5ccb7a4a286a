import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a credit above the invoice is refused; one that equals it cancels it and frees the ride', async () => {
  const driver = await aBillingDriver(server, { profile: { vatRate: 20_00 } });
  const order = await driver.addOrder({ fare: 50_00 });
  const invoice = await succeed(driver.invoice([order]));

  expect(await refusalOf(driver.credit(invoice, 70_00))).toMatchObject({
    status: 422,
    detail: 'L’avoir ne peut pas dépasser 60,00\u00a0€ TTC.',
  });
  expect(await refusalOf(driver.credit(invoice, 60_01))).toMatchObject({
    code: 'credit_exceeds_invoice',
  });
  const creditNote = await succeed(driver.credit(invoice, 60_00));

  expect(creditNote).toMatchObject({
    number: 'A-2027-0002',
    net: 50_00,
    vat: 10_00,
    lines: invoice.lines,
  });
  expect(await driver.snapshotOf(creditNote)).toMatchObject({
    credited: { number: 'F-2027-0001', reason: 'Geste commercial' },
  });
  expect(await driver.reread(invoice)).toMatchObject({ status: 'credited_full', balance: 0 });
  expect(await driver.records('order')).toMatchObject([{ status: 'done', invoiceId: null }]);
  expect(await succeed(driver.invoice([order]))).toMatchObject({ number: 'F-2027-0003' });
});

test('part credits give back exactly the invoice’s net and VAT, and not a cent more', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide({ fare: 60_00 });

  expect(await succeed(driver.credit(invoice, 16_00))).toMatchObject({ net: 14_55, vat: 1_45 });
  expect(await succeed(driver.credit(invoice, 16_00))).toMatchObject({ net: 14_54, vat: 1_46 });
  expect(await driver.reread(invoice)).toMatchObject({
    status: 'credited_partial',
    balance: 34_00,
  });
  expect(await driver.records('order')).toMatchObject([{ status: 'invoiced' }]);

  expect(await succeed(driver.credit(invoice, 34_00))).toMatchObject({ net: 30_91, vat: 3_09 });
  expect(await driver.reread(invoice)).toMatchObject({ status: 'credited_full' });
  expect(await refusalOf(driver.credit(invoice, 1))).toMatchObject({
    code: 'credit_exceeds_invoice',
  });
});

test.each([0, -5_00, 10.5])('a credit of %d cents is refused', async (gross) => {
  const driver = await aBillingDriver(server);

  const problem = await refusalOf(driver.credit(await driver.invoiceRide(), gross));

  expect(problem).toMatchObject({ status: 422, errors: [{ field: 'gross' }] });
});
