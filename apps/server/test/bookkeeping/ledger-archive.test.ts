import { createHash } from 'node:crypto';
import { formatDecimal } from '@vtc/core/money/format-money';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { csvRows, unzipped } from '../support/archives';
import { aBillingDriver } from '../support/billing';
import { yearlyBook } from '../support/declarations';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const sha256 = (content) => createHash('sha256').update(content).digest('hex');
const linesOf = (file) => file.toString().trimEnd().split('\n');
const manifestOf = (files) => JSON.parse(files['manifeste.json']);

async function aLedgerOverTwoYears() {
  const driver = await aBillingDriver(server, { premium: false });
  const invoice = await driver.invoiceRide();
  await succeed(driver.reverse(await succeed(driver.pay(invoice, 55_00))));
  await succeed(driver.credit(invoice, 11_00));
  await succeed(driver.pay(invoice, 22_00));
  await server.setClock('2027-12-31T23:30:00Z');
  await succeed(driver.pay(invoice, 22_00, { paidOn: '2027-12-30' }));
  const archiveOf = async (year) => unzipped(await yearlyBook(driver, 'ledgerArchive', year));
  return { driver, archiveOf };
}

test('a year’s archive holds what was recorded by midnight in the driver’s zone, reversals included', async () => {
  const { archiveOf } = await aLedgerOverTwoYears();
  const files = await archiveOf(2027);

  expect(csvRows(files['registre.csv']).map((row) => [row.Type, row.Pièce, row.TTC])).toEqual([
    ['Facture', 'F-2027-0001', '55,00'],
    ['Paiement', 'P-1', '55,00'],
    ['Annulation', 'P-2', '-55,00'],
    ['Avoir', 'A-2027-0002', '-11,00'],
    ['Paiement', 'P-3', '22,00'],
  ]);
  expect(csvRows(files['totaux.csv']).map(Object.values)).toEqual([
    ['Mars 2027', '10\u00a0%', '20,00', '2,00', '22,00'],
    ['Total', '', '20,00', '2,00', '22,00'],
  ]);
  expect(manifestOf(files)).toMatchObject({ format: 1, ecritures: 5, provisoire: false });
  expect(manifestOf(await archiveOf(2028))).toMatchObject({ ecritures: 1, provisoire: true });
  expect(manifestOf(await archiveOf(2026))).toMatchObject({ ecritures: 0 });
});

test('the steps in the notice verify every file, and the chain from one year to the next', async () => {
  const { driver, archiveOf } = await aLedgerOverTwoYears();
  let hash = '';
  for (const files of [await archiveOf(2027), await archiveOf(2028)]) {
    const { 'empreintes.sha256': hashes, ...others } = files;
    expect(linesOf(hashes)).toEqual(
      Object.entries(others).map(([name, content]) => `${sha256(content)}  ${name}`),
    );

    expect(manifestOf(files).empreinteDeDebut).toBe(hash);
    const rows = csvRows(files['registre.csv']);
    for (const [index, line] of linesOf(files['donnees-scellees.jsonl']).entries()) {
      hash = sha256(hash + sha256(line));
      expect(rows[index].Empreinte).toBe(hash);
    }
    expect(manifestOf(files).empreinteDeFin).toBe(hash);
  }
  expect(await driver.must.checkLedger()).toEqual({ hash, intactEntries: 6, fault: null });
});

test('a ledger of several pages is whole in its check, its archive and the receipts book', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide();
  const amounts = range(1, 56);
  for (const amount of amounts) await succeed(driver.pay(invoice, amount));
  const expectedAmounts = amounts.map((amount) => formatDecimal(amount));

  const archive = await unzipped(await yearlyBook(driver, 'ledgerArchive'));
  const receipts = csvRows(await yearlyBook(driver, 'receiptsCsv'));

  expect(await driver.must.checkLedger()).toMatchObject({ intactEntries: 56, fault: null });
  expect(csvRows(archive['registre.csv']).map((row) => row.TTC)).toEqual([
    '55,00',
    ...expectedAmounts,
  ]);
  expect(receipts.map((row) => row.Montant)).toEqual(expectedAmounts);
});
