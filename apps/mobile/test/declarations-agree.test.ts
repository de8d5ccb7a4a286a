import { periodOf } from '@vtc/core/calendar/calendar-day';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { periodFigures } from '@vtc/core/declarations/period-figures';
import { centsIn, csvRows } from '@vtc/server/test/support/archives';
import { yearlyBook } from '@vtc/server/test/support/declarations';
import { quickRenderer } from '@vtc/server/test/support/quick-renderer';
import { testServer } from '@vtc/server/test/support/test-server';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readDashboard } from '../src/features/dashboard/read-dashboard';
import { readRevenue } from '../src/features/declarations/read-revenue';
import { afterAnyHistory } from './support/after-any-history';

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
  await afterAnyHistory(server, async ({ driver, db }) => {
    const book = csvRows(await yearlyBook(driver, 'receiptsCsv'));
    await expectMonthsToAgree(driver, db, book);
    for (const row of book) naturesMet.add(row.Nature);
  });
  expect(naturesMet).toEqual(new Set(['Transport de personnes', 'Remboursement', 'Annulation']));
});
