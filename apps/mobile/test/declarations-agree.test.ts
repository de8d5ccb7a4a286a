import { periodOf } from '@vtc/core/calendar/calendar-day';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { periodFigures } from '@vtc/core/declarations/period-figures';
import { centsIn, csvRows } from '@vtc/server/test/support/archives';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { yearlyBook } from '@vtc/server/test/support/declarations';
import { quickRenderer } from '@vtc/server/test/support/quick-renderer';
import { succeed } from '@vtc/server/test/support/test-driver';
import { testServer } from '@vtc/server/test/support/test-server';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readDashboard } from '../src/features/dashboard/read-dashboard';
import { readRevenue } from '../src/features/declarations/read-revenue';
import { afterAnyHistory } from './support/after-any-history';
import { testPhone } from './support/test-phone';

const server = await testServer({ ports: { renderer: quickRenderer } });

const monthOf = (row) =>
  `${row['Date d’encaissement'].split('/').reverse().join('-').slice(0, 8)}01`;
const total = (rows, column) => sumBy(rows, (row) => centsIn(row[column]));
const vatOf = (parts) => sumBy(parts, ({ vat }) => vat);

async function readMonthFigures(db, day) {
  const period = periodOf(day, 'month');
  return periodFigures(await readRevenue(db, period), period);
}

async function expectMonthsToAgree(db, book) {
  const dashboard = await readDashboard(db, dayAt(await server.now(), 'Europe/Paris'));

  for (const { month, collected } of dashboard.months) {
    const figures = await readMonthFigures(db, month);
    const rows = book.filter((row) => monthOf(row) === month);
    const invoicedRows = rows.filter((row) => row.Référence.startsWith('F-'));

    expect(total(invoicedRows, 'Montant')).toBe(collected);
    expect(figures.turnover).toBe(total(rows, 'HT'));
    expect(figures.turnover - figures.outsideTurnover).toBe(total(invoicedRows, 'HT'));
    expect(vatOf(figures.vatByRate)).toBe(total(rows, 'TVA'));
  }
}

test('the receipts book, the URSSAF and VAT figures and the dashboard agree to the cent', async () => {
  const naturesMet = new Set();
  await afterAnyHistory(server, async ({ driver, db }) => {
    const book = csvRows(await yearlyBook(driver, 'receiptsCsv'));
    await expectMonthsToAgree(db, book);
    for (const row of book) naturesMet.add(row.Nature);
  });
  expect(naturesMet).toEqual(new Set(['Transport de personnes', 'Remboursement', 'Annulation']));
});

test.each([
  { vatOnDebits: true, expectedMarch: 5_00, expectedApril: -1_00 },
  { vatOnDebits: false, expectedMarch: 0, expectedApril: 4_00 },
])(
  'an invoice issued with vatOnDebits $vatOnDebits keeps that rule after the option changes',
  async ({ vatOnDebits, expectedMarch, expectedApril }) => {
    const driver = await aBillingDriver(server, { profile: { vatOnDebits } });
    const invoice = await driver.invoiceRide();
    await server.setClock('2027-04-02T09:00:00Z');
    await driver.must.changeProfile({ body: { vatOnDebits: !vatOnDebits } });
    await succeed(driver.credit(invoice, 11_00));
    await succeed(driver.pay(invoice, 44_00));
    const phone = await testPhone(server, driver);
    await phone.sync();

    const march = await readMonthFigures(phone.device.db, '2027-03-01');
    const april = await readMonthFigures(phone.device.db, '2027-04-01');

    expect(vatOf(march.vatByRate)).toBe(expectedMarch);
    expect(vatOf(april.vatByRate)).toBe(expectedApril);
  },
);
