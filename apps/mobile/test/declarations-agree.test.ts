import { periodOf } from '@vtc/core/calendar/calendar-day';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { periodFigures } from '@vtc/core/declarations/period-figures';
import { centsIn, csvRows } from '@vtc/server/test/support/archives';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { saveTakings, yearlyBook } from '@vtc/server/test/support/declarations';
import { A_HOTEL, A_MONDAY_MORNING } from '@vtc/server/test/support/examples';
import { quickRenderer } from '@vtc/server/test/support/quick-renderer';
import { aHistory, liveThrough } from '@vtc/server/test/support/random-history';
import { testServer } from '@vtc/server/test/support/test-server';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDashboard } from '../src/features/dashboard/read-dashboard';
import { readRevenue } from '../src/features/declarations/read-revenue';
import { testPhone } from './support/test-phone';

const server = await testServer({ ports: { renderer: quickRenderer } });

const monthOf = (row) =>
  `${row['Date d’encaissement'].split('/').reverse().join('-').slice(0, 8)}01`;
const total = (rows, column) => sumBy(rows, (row) => centsIn(row[column]));
const vatOf = (parts) => sumBy(parts, ({ vat }) => vat);

async function expectMonthsToAgree(driver, db, book) {
  const dashboard = await readDashboard(db, dayAt(await server.now(), 'Europe/Paris'));
  const [invoices, creditNotes] = [
    await driver.records('invoice'),
    await driver.records('creditNote'),
  ];

  for (const { month, collected } of dashboard.months) {
    const period = periodOf(month, 'month');
    const revenue = await readRevenue(db, period);
    const onReceipts = periodFigures(revenue, period, { vatOnDebits: false });
    const onDebits = periodFigures(revenue, period, { vatOnDebits: true });
    const rows = book.filter((row) => monthOf(row) === month);
    const invoicedRows = rows.filter((row) => row.Référence.startsWith('F-'));
    const issued = (documents) =>
      documents.filter(({ issuedOn }) => period.from <= issuedOn && issuedOn <= period.to);

    expect(total(invoicedRows, 'Montant')).toBe(collected);
    expect(onReceipts.turnover).toBe(total(rows, 'HT'));
    expect(onReceipts.turnover - onReceipts.outsideTurnover).toBe(total(invoicedRows, 'HT'));
    expect(vatOf(onReceipts.vatByRate)).toBe(total(rows, 'TVA'));
    const outsideVat = total(rows, 'TVA') - total(invoicedRows, 'TVA');
    expect(vatOf(onDebits.vatByRate) - outsideVat).toBe(
      vatOf(issued(invoices)) - vatOf(issued(creditNotes)),
    );
  }
}

test('the receipts book, the URSSAF and VAT figures and the dashboard agree to the cent', {
  timeout: 120_000,
}, async () => {
  const naturesMet = new Set();
  await fc.assert(
    fc.asyncProperty(
      aHistory,
      fc.constantFrom(10_00, 10_00, 10_00, 0),
      async (history, vatRate) => {
        await server.setClock(A_MONDAY_MORNING);
        const driver = await aBillingDriver(server, { profile: { vatRate } });
        const clients = [await driver.addClient(A_HOTEL), await driver.addClient()];
        await driver.invoiceRide({ clientId: clients[0].id });
        await saveTakings(driver, { vatRate, gross: 1_234_57 });
        await liveThrough(history, { server, driver, clients });

        const book = csvRows(await yearlyBook(driver, 'receiptsCsv'));
        const phone = await testPhone(server, driver);
        await phone.sync();
        await expectMonthsToAgree(driver, phone.device.db, book);
        phone.close();
        for (const row of book) naturesMet.add(row.Nature);
      },
    ),
    { numRuns: 8, endOnFailure: true },
  );
  expect(naturesMet).toEqual(new Set(['Transport de personnes', 'Remboursement', 'Annulation']));
});
