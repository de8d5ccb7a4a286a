import { expect, test } from 'vitest';
import { csvRows } from '../support/archives';
import { aBillingDriver } from '../support/billing';
import { saveTakings, yearlyBook } from '../support/declarations';
import { readPdf } from '../support/read-documents';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function aDriverWithReceipts() {
  const driver = await aBillingDriver(server, { premium: false });
  const invoice = await driver.invoiceRide();
  await succeed(driver.reverse(await succeed(driver.pay(invoice, 30_00))));
  await succeed(driver.pay(invoice, 55_00, { method: 'cash' }));
  await succeed(driver.credit(invoice, 11_00));
  await succeed(driver.refund(invoice, 11_00, { method: 'card' }));
  await saveTakings(driver, { collectedOn: '2027-02-28', reference: '=Relevé 02' });
  await saveTakings(driver, { collectedOn: '2027-01-31', alreadyDeclared: true });
  await saveTakings(driver, { collectedOn: '2026-12-31' });
  return driver;
}

test('the free receipts book lists a year’s money by date, corrections included', async () => {
  const rows = csvRows(await yearlyBook(await aDriverWithReceipts(), 'receiptsCsv'));

  expect(
    [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join('|')),
  ).toEqual([
    'Date d’encaissement|Référence|Client|Nature|Montant|Mode de règlement|HT|TVA',
    "28/02/2027|'=Relevé 02|Plateforme Exemple|Transport de personnes|1100,00|Virement|1000,00|100,00",
    '15/03/2027|F-2027-0001|Anaïs Exemple|Transport de personnes|30,00|Virement|27,27|2,73',
    '15/03/2027|F-2027-0001|Anaïs Exemple|Annulation|-30,00|Virement|-27,27|-2,73',
    '15/03/2027|F-2027-0001|Anaïs Exemple|Transport de personnes|55,00|Espèces|50,00|5,00',
    '15/03/2027|F-2027-0001|Anaïs Exemple|Remboursement|-11,00|Carte bancaire|-10,00|-1,00',
  ]);
});

test('its PDF totals each month and the year, and tells cash apart', async () => {
  const { text } = await readPdf(await yearlyBook(await aDriverWithReceipts(), 'receiptsPdf'));

  expect(text).toContain('Total février 2027 1 000,00 € 100,00 € 1 100,00 €');
  expect(text).toContain('Total mars 2027 40,00 € 4,00 € 44,00 €');
  expect(text).toContain('Total 2027 1 040,00 € 104,00 € 1 144,00 €');
  expect(text).toContain('Dont 55,00 € encaissés en espèces.');
});

test('a book with no VAT has no VAT column, and holds nothing of another driver’s', async () => {
  await saveTakings(await server.aDriver());
  const driver = await server.aDriver({ profile: { vatRate: 0 } });

  const { text } = await readPdf(await yearlyBook(driver, 'receiptsPdf'));

  expect(text).toContain('Total 2027 0,00 €');
  expect(text).not.toContain('TVA');
});

test('takings are replaced and removed by their owner alone', async () => {
  const [driver, other] = [await server.aDriver(), await server.aDriver()];
  const { id } = await saveTakings(driver);

  await saveTakings(driver, { id, gross: 900_00 });
  await saveTakings(other, { id, gross: 1_00 });
  await other.must.deleteOutsideTakings({ params: { id } });
  expect(await driver.records('outsideTakings')).toMatchObject([{ id, gross: 900_00 }]);

  await driver.must.deleteOutsideTakings({ params: { id } });
  expect(await driver.records('outsideTakings')).toEqual([]);
});

test('changes to different tax settings add up, and another driver’s are refused', async () => {
  const [driver, other] = [await server.aDriver(), await server.aDriver()];
  const params = { id: driver.id };

  await driver.must.changeTaxSettings({ params, body: { declaresBy: 'quarter' } });
  await driver.must.changeTaxSettings({ params, body: { ownRate: 14_20 } });
  const refusal = await refusalOf(other.api.changeTaxSettings({ params, body: { ownRate: 0 } }));

  expect(refusal.code).toBe('tax_settings_not_found');
  expect(await driver.records('taxSettings')).toMatchObject([
    { declaresBy: 'quarter', ownRate: 14_20 },
  ]);
});

test.each([
  ['take VAT after a backdated switch', 0, 0, { since: '2027-03-01', vatRate: 10_00 }, 10_00],
  ['stay exempt before the switch', 0, 0, { since: '2027-03-11', vatRate: 10_00 }, 0],
  ['stay exempt on the day of the switch', 0, 0, { since: '2027-03-10', vatRate: 10_00 }, 0],
  ['lose their VAT under the franchise', 10_00, 20_00, { since: null, vatRate: 0 }, 0],
  ['keep a rate that the driver chose', 10_00, 0, { since: null, vatRate: 20_00 }, 0],
])('outside takings %s', async (_, profileRate, vatRate, regime, expectedRate) => {
  const driver = await server.aDriver({ profile: { vatRate: profileRate } });
  await saveTakings(driver, { collectedOn: '2027-03-10', vatRate });

  await driver.must.changeVatRegime({ body: regime });

  expect(await driver.records('outsideTakings')).toMatchObject([{ vatRate: expectedRate }]);
});

test('takings dated on the day of a switch take VAT when it is moved earlier', async () => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  await saveTakings(driver, { collectedOn: '2027-03-10', vatRate: 0 });

  for (const since of ['2027-03-10', '2027-03-01'])
    await driver.must.changeVatRegime({ body: { since, vatRate: 10_00 } });

  expect(await driver.records('outsideTakings')).toMatchObject([{ vatRate: 10_00 }]);
});

test('postponing a switch keeps a rate that the driver chose for later takings', async () => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  await driver.must.changeVatRegime({ body: { since: '2027-03-01', vatRate: 10_00 } });
  await saveTakings(driver, { collectedOn: '2027-03-10', vatRate: 20_00 });

  await driver.must.changeVatRegime({
    body: { since: '2027-03-05', vatRate: 10_00, movesSwitch: true },
  });

  expect(await driver.records('outsideTakings')).toMatchObject([{ vatRate: 20_00 }]);
});

test('undoing a switch removes the VAT of takings dated on its first day', async () => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  await driver.must.changeVatRegime({ body: { since: '2027-03-10', vatRate: 10_00 } });
  await saveTakings(driver, { collectedOn: '2027-03-10', vatRate: 10_00 });

  await driver.must.changeVatRegime({ body: { since: null, vatRate: 0 } });

  expect(await driver.records('outsideTakings')).toMatchObject([{ vatRate: 0 }]);
});
