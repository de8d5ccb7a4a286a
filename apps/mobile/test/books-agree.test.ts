import { dayAt } from '@vtc/core/calendar/time-zone';
import { readXml } from '@vtc/server/test/stand-ins/platform/flow-rules';
import { centsIn, csvRows, exportOf, fecRows } from '@vtc/server/test/support/archives';
import { quickRenderer } from '@vtc/server/test/support/quick-renderer';
import { testServer } from '@vtc/server/test/support/test-server';
import { groupBy, mapValues, pickBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readDashboard } from '../src/features/dashboard/read-dashboard';
import { readPeriod } from '../src/features/exports/read-period';
import { readClientBalance } from '../src/features/invoices/read-client-balance';
import { afterAnyHistory } from './support/after-any-history';

const server = await testServer({ ports: { renderer: quickRenderer } });

const CREDIT_NOTE_CODES = ['381', '503'];
const YEAR = { from: '2027-01-01', to: '2027-12-31' };

/** Sums by key, zeros left out. */
const totals = (rows, keyOf, amountOf) =>
  pickBy(
    mapValues(groupBy(rows, keyOf), (group) => sumBy(group, amountOf)),
    Boolean,
  );
const text = (name) => (row) => row[name];
const amount = (name) => (row) => centsIn(row[name]);
const debit = (row) => centsIn(row.Debit) - centsIn(row.Credit);
const credit = (row) => -debit(row);
const monthOfCsv = ({ Date: day }) => `${day.slice(6)}-${day.slice(3, 5)}-01`;
const monthOfFec = ({ EcritureDate: day }) => `${day.slice(0, 4)}-${day.slice(4, 6)}-01`;

function figuresInXml(file) {
  const { ExchangedDocument, SupplyChainTradeTransaction } = readXml(
    file.toString('base64'),
  ).CrossIndustryInvoice;
  const settlement = SupplyChainTradeTransaction.ApplicableHeaderTradeSettlement;
  const sums = settlement.SpecifiedTradeSettlementHeaderMonetarySummation;
  const sign = CREDIT_NOTE_CODES.includes(ExchangedDocument.TypeCode) ? -1 : 1;
  return {
    number: ExchangedDocument.ID,
    net: sign * centsIn(sums.TaxBasisTotalAmount),
    vat: sign * sumBy(settlement.ApplicableTradeTax, amount('CalculatedAmount')),
    gross: sign * centsIn(sums.GrandTotalAmount),
  };
}

async function exportedBooks(driver) {
  const files = await exportOf(driver, { ...YEAR, withPayments: true, withFec: true });
  const fec = fecRows(files['journal-des-ventes-format-fec.txt']);
  return {
    fec,
    postings: (journals, accounts) =>
      fec.filter((row) => journals.test(row.JournalCode) && accounts.test(row.CompteNum)),
    sales: csvRows(files['journal-des-ventes.csv']),
    payments: csvRows(files['journal-des-encaissements.csv']),
    xml: Object.entries(files).flatMap(([name, file]) =>
      name.endsWith('.xml') ? figuresInXml(file) : [],
    ),
  };
}

function expectFilesToAgree({ fec, postings, sales, payments, xml }) {
  expect(totals(fec, text('EcritureNum'), debit)).toEqual({});
  for (const [column, field, accounts, side] of [
    ['Total HT', 'net', /^(706|419)/, credit],
    ['Total TVA', 'vat', /^44574/, credit],
    ['Total TTC', 'gross', /^411/, debit],
  ]) {
    const inCsv = totals(sales, text('Numéro'), amount(column));
    expect(totals(xml, text('number'), text(field))).toEqual(inCsv);
    expect(totals(postings(/VE/, accounts), text('PieceRef'), side)).toEqual(inCsv);
  }
  expect(totals(postings(/BQ|CA/, /^44571/), monthOfFec, credit)).toEqual(
    totals(payments, monthOfCsv, amount('Total TVA')),
  );
}

async function expectPhoneToAgree(db, clients, { postings, sales, payments }) {
  const dashboard = await readDashboard(db, dayAt(await server.now(), 'Europe/Paris'));
  const collected = totals(dashboard.months, text('month'), text('collected'));
  expect(totals(payments, monthOfCsv, amount('Total TTC'))).toEqual(collected);
  expect(totals(postings(/BQ|CA/, /^5/), monthOfFec, debit)).toEqual(collected);
  expect(totals(sales, text('Client'), amount('Total TTC'))).toEqual(
    totals(dashboard.topClients, text('clientName'), text('invoiced')),
  );
  expect((await readPeriod(db, YEAR)).gross).toBe(sumBy(sales, amount('Total TTC')));

  const owed = {};
  for (const { id, name } of clients) {
    const { toBePaid, overpaid } = await readClientBalance(db, id);
    if (toBePaid.balance !== overpaid) owed[name] = toBePaid.balance - overpaid;
  }
  expect(totals(postings(/./, /^411/), text('CompAuxLib'), debit)).toEqual(owed);
  expect(totals(sales, text('Client'), amount('Reste dû'))).toEqual(owed);
}

test('dashboard, client balances, CSV, FEC and XML agree to the cent, and each entry balances', async () => {
  const kindsMet = new Set();
  await afterAnyHistory(server, async ({ driver, clients, db }) => {
    const books = await exportedBooks(driver);
    expectFilesToAgree(books);
    await expectPhoneToAgree(db, clients, books);
    for (const row of [...books.sales, ...books.payments]) kindsMet.add(row.Type);
  });
  expect(kindsMet).toEqual(
    new Set(['Facture', 'Facture d’acompte', 'Avoir', 'Paiement', 'Remboursement', 'Annulation']),
  );
});
