import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addMinutes } from '@vtc/core/calendar/instant';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { centsIn, csvRows, exportOf, fecLines, fecRows, MARCH } from '../support/archives';
import { aBillingDriver } from '../support/billing';
import { downloadFiles } from '../support/documents';
import { A_COMPANY_PROFILE, A_HOTEL } from '../support/examples';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const SALES = 'journal-des-ventes.csv';
const PAYMENTS = 'journal-des-encaissements.csv';
const FEC = 'journal-des-ventes-format-fec.txt';

const numbersIn = (files) => csvRows(files[SALES]).map((row) => row.Numéro);
const postingsIn = (files) =>
  fecRows(files[FEC]).map(
    (row) => `${row.EcritureNum} ${row.JournalCode} ${row.CompteNum} ${row.Debit} ${row.Credit}`,
  );

test('an export holds each PDF, each Factur-X file and one journal, though no file was rendered yet', async () => {
  const driver = await aBillingDriver(server);
  await (await server.aDriver()).invoiceRide();
  const invoice = await driver.invoiceRide();
  await driver.invoiceRide({
    extras: [{ label: 'Attente', quantity: 1, unitPrice: 10_00, vatRate: 20_00 }],
  });
  await succeed(driver.credit(invoice, 22_00));

  const files = await exportOf(driver);

  expect(Object.keys(files).sort()).toEqual([
    'factur-x/A-2027-0003.xml',
    'factur-x/F-2027-0001.xml',
    'factur-x/F-2027-0002.xml',
    SALES,
    'pdf/A-2027-0003.pdf',
    'pdf/F-2027-0001.pdf',
    'pdf/F-2027-0002.pdf',
  ]);
  expect(files[SALES].toString().split('\r\n').slice(1)).toEqual([
    'F-2027-0001;15/03/2027;Facture;Anaïs Exemple;50,00;5,00;55,00;14/04/2027;33,00;;;;;;;50,00;5,00;;',
    'F-2027-0002;15/03/2027;Facture;Anaïs Exemple;60,00;7,00;67,00;14/04/2027;67,00;;;;;;;50,00;5,00;10,00;2,00',
    'A-2027-0003;15/03/2027;Avoir;Anaïs Exemple;-20,00;-2,00;-22,00;;;F-2027-0001;;;;;;-20,00;-2,00;;',
    '',
  ]);
});

test('a month ends at midnight in the driver’s zone', async () => {
  const driver = await server.aDriver();
  for (const moment of ['2027-03-31T21:40:00Z', '2027-03-31T22:10:00Z']) {
    await server.setClock(moment);
    await driver.invoiceRide();
  }

  expect(numbersIn(await exportOf(driver))).toEqual(['F-2027-0001']);
  expect(numbersIn(await exportOf(driver, { from: '2027-04-01', to: '2027-04-01' }))).toEqual([
    'F-2027-0002',
  ]);
});

test('number 10000 comes after number 9999', async () => {
  const driver = await server.aDriver({ profile: { nextInvoiceNumber: 9999 } });
  await Promise.all([driver.invoiceRide(), driver.invoiceRide(), driver.invoiceRide()]);

  expect(numbersIn(await exportOf(driver))).toEqual([
    'F-2027-9999',
    'F-2027-10000',
    'F-2027-10001',
  ]);
});

test('an invoice stays the same, byte for byte, after its seller and client change and its files are lost', async () => {
  const driver = await server.aDriver();
  const hotel = await driver.addClient(A_HOTEL);
  const invoice = await driver.invoiceRide({ clientId: hotel.id });
  const issued = await downloadFiles(driver, invoice);

  await driver.must.saveProfile({
    body: { ...A_COMPANY_PROFILE, iban: 'FR1420041010050500013M02606', vatRate: 20_00 },
  });
  await driver.must.changeClient({
    params: { id: hotel.id },
    body: { address: { ...A_HOTEL.address, street: '9 rue Exemple' } },
  });
  await rm(join(server.storageDir, 'owner', driver.id), { recursive: true });

  const files = await exportOf(driver);
  const inApp = await downloadFiles(driver, invoice);
  for (const pdf of [files['pdf/F-2027-0001.pdf'], inApp.pdf])
    expect(pdf.equals(issued.pdf)).toBe(true);
  for (const xml of [files['factur-x/F-2027-0001.xml'], inApp.xml])
    expect(xml.equals(issued.xml)).toBe(true);
});

test('French Excel reads the journal: a BOM, semicolons, doubled quotes and decimal commas', async () => {
  const driver = await server.aDriver();
  const client = await driver.addClient({ name: 'Hôtel Exemple; "Rive gauche"' });
  await driver.invoiceRide({ clientId: client.id, fare: 1_234_50 });

  const journal = (await exportOf(driver))[SALES].toString();

  expect(journal).toMatch(/^\ufeffNuméro;Date;Type;Client;Total HT;Total TVA;Total TTC;/);
  expect(journal).toContain(';"Hôtel Exemple; ""Rive gauche""";1234,50;');
});

test('a name is never a formula, and a negative amount stays a number', async () => {
  const driver = await aBillingDriver(server);
  const client = await driver.addClient({ name: '=2+3' });
  await succeed(driver.credit(await driver.invoiceRide({ clientId: client.id }), 22_00));

  const files = await exportOf(driver, { withFec: true });

  expect(files[SALES].toString()).toContain(";Avoir;'=2+3;-20,00;-2,00;-22,00;");
  expect(fecRows(files[FEC])[0].CompAuxLib).toBe("'=2+3");
});

test('every FEC row has its 18 fields, whatever a name holds', async () => {
  const driver = await aBillingDriver(server);
  const client = await driver.addClient({ name: 'Hôtel\tExemple\nRive | gauche' });
  await succeed(
    driver.pay(await driver.invoiceRide({ clientId: client.id }), 55_00, { paidOn: '2027-03-10' }),
  );

  const fec = (await exportOf(driver, { withFec: true }))[FEC];

  expect(fecLines(fec).map((fields) => fields.length)).toEqual(Array(8).fill(18));
  expect(fecRows(fec)[4]).toEqual({
    JournalCode: 'BQ',
    JournalLib: 'Banque',
    EcritureNum: '2',
    EcritureDate: '20270310',
    CompteNum: '411000',
    CompteLib: 'Clients',
    CompAuxNum: fecRows(fec)[0].CompAuxNum,
    CompAuxLib: 'Hôtel Exemple Rive gauche',
    PieceRef: 'P-1',
    PieceDate: '20270310',
    EcritureLib: 'Paiement F-2027-0001 Hôtel Exemple Rive gauche',
    Debit: '0,00',
    Credit: '55,00',
    EcritureLet: '',
    DateLet: '',
    ValidDate: '20270315',
    Montantdevise: '',
    Idevise: '',
  });
});

test('a deposit waits in its own account until the final invoice, and VAT falls due with the money', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder({ fare: 100_00 });
  const deposit = await succeed(driver.deposit(order, 33_00));
  await succeed(driver.credit(deposit, 11_00));
  await succeed(driver.invoice([order], { paidWith: 'cash' }));

  const files = await exportOf(driver, { withFec: true, accounts: { sales: '706100' } });

  expect(postingsIn(files)).toEqual([
    '1 VE 411000 33,00 0,00',
    '1 VE 419100 0,00 30,00',
    '1 VE 445740 0,00 3,00',
    '2 VE 411000 0,00 11,00',
    '2 VE 419100 10,00 0,00',
    '2 VE 445740 1,00 0,00',
    '3 VE 411000 88,00 0,00',
    '3 VE 706100 0,00 100,00',
    '3 VE 419100 20,00 0,00',
    '3 VE 445740 0,00 8,00',
    '4 CA 530000 88,00 0,00',
    '4 CA 411000 0,00 88,00',
    '4 CA 445740 8,00 0,00',
    '4 CA 445710 0,00 8,00',
  ]);
});

test('for a driver who has opted for debits, VAT falls due with the invoice', async () => {
  const driver = await aBillingDriver(server, { profile: { vatOnDebits: true } });
  await succeed(driver.pay(await driver.invoiceRide(), 55_00));

  expect(postingsIn(await exportOf(driver, { withFec: true }))).toEqual([
    '1 VE 411000 55,00 0,00',
    '1 VE 706000 0,00 50,00',
    '1 VE 445710 0,00 5,00',
    '2 BQ 512000 55,00 0,00',
    '2 BQ 411000 0,00 55,00',
  ]);
});

/** Credits minus debits of each of `accounts` in the driver's FEC journal, in cents. */
async function readCreditBalances(driver, accounts) {
  const rows = fecRows((await exportOf(driver, { withFec: true }))[FEC]);
  return accounts.map((account) =>
    sumBy(rows, (row) =>
      row.CompteNum === account ? centsIn(row.Credit) - centsIn(row.Debit) : 0,
    ),
  );
}

test.each([true, false])(
  'VAT is collected once when vatOnDebits changes from %s between invoice and payment',
  async (vatOnDebits) => {
    const driver = await aBillingDriver(server, { profile: { vatOnDebits } });
    const invoice = await driver.invoiceRide();
    await driver.must.changeProfile({ body: { vatOnDebits: !vatOnDebits } });
    await succeed(driver.credit(invoice, 11_00));
    await succeed(driver.pay(invoice, 44_00));

    expect(await readCreditBalances(driver, ['445710', '445740'])).toEqual([4_00, 0]);
  },
);

test('a credit on a deposit that is already deducted reduces sales', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder({ fare: 100_00 });
  const deposit = await succeed(driver.deposit(order, 33_00));
  await succeed(driver.invoice([order]));

  await succeed(driver.credit(deposit, 33_00));

  expect(await readCreditBalances(driver, ['706000', '419100'])).toEqual([70_00, 0]);
});

test('cancelling a final invoice restores only the uncredited part of its deposit', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder({ fare: 100_00 });
  const deposit = await succeed(driver.deposit(order, 33_00));
  const invoice = await succeed(driver.invoice([order]));
  await succeed(driver.credit(deposit, 11_00));

  await succeed(driver.credit(invoice, 77_00));

  expect(await readCreditBalances(driver, ['706000', '419100'])).toEqual([0, 20_00]);
});

test.each([[[77_00]], [[22_00, 55_00]]])(
  'credits of %j cents that cancel a final invoice make its deposit wait again',
  async (credits) => {
    const driver = await aBillingDriver(server);
    const order = await driver.addOrder({ fare: 100_00 });
    await succeed(driver.deposit(order, 33_00));
    const invoice = await succeed(driver.invoice([order]));
    for (const gross of credits) await succeed(driver.credit(invoice, gross));

    expect(await readCreditBalances(driver, ['706000', '419100'])).toEqual([0, 30_00]);
  },
);

test('a month with payments and no invoice can be exported for its payments', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide();
  await server.setClock('2027-04-02T09:00:00Z');
  await succeed(driver.reverse(await succeed(driver.pay(invoice, 11_00))));

  const files = await exportOf(driver, {
    from: '2027-04-01',
    to: '2027-04-30',
    withPayments: true,
  });

  expect(Object.keys(files)).toEqual([SALES, PAYMENTS]);
  expect(csvRows(files[PAYMENTS])).toMatchObject([
    {
      Date: '02/04/2027',
      Type: 'Paiement',
      'Moyen de paiement': 'Virement',
      Facture: 'F-2027-0001',
      'Total TTC': '11,00',
    },
    { Type: 'Annulation', 'Total TVA': '-1,00', 'Total TTC': '-11,00' },
  ]);
});

test.each([
  ['reversed', '2027-03-31', '2027-03-01', 'La date de fin ne peut pas précéder la date de début.'],
  [
    'empty',
    '2027-02-01',
    '2027-02-28',
    'Aucune facture ni aucun avoir du 1er février 2027 au 28 février 2027. Choisissez une autre période.',
  ],
  ['too long', '2016-03-31', '2027-03-31', 'Un export couvre 11\u00a0ans au plus.'],
  ['impossible', '2027-02-30', '2027-03-31', 'Indiquez une date valide.'],
])('a period that is %s is refused with its reason', async (_, from, to, detail) => {
  const driver = await server.aDriver();

  expect(await refusalOf(driver.api.createExport({ body: { from, to } }))).toMatchObject({
    status: 422,
    detail,
  });
});

test('a period with only payments points to the payments journal', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide();
  await server.setClock('2027-04-20T09:00:00Z');
  await succeed(driver.pay(invoice, 55_00, { paidOn: '2027-04-20' }));

  const body = { from: '2027-04-01', to: '2027-04-30' };
  const { detail } = await refusalOf(driver.api.createExport({ body }));

  expect(detail).toContain('Journal des encaissements');
});

test('the export needs Premium', async () => {
  const driver = await server.aDriver({ premium: false });
  await driver.invoiceRide();

  expect(await refusalOf(driver.api.createExport({ body: MARCH }))).toMatchObject({ status: 402 });
});

test('an export’s link opens only unaltered, on its own route and for ten minutes', async () => {
  const driver = await server.aDriver();
  await driver.invoiceRide();
  const { url } = await driver.must.createExport({ body: MARCH });

  expect((await fetch(url)).headers.get('content-disposition')).toContain(
    'export-comptable-2027-03.zip',
  );
  expect((await fetch(`${url}A`)).status).toBe(404);
  expect((await fetch(url.replace('export-files', 'account/copy-files'))).status).toBe(404);
  await server.setClock(addMinutes(await server.now(), 11));
  expect((await fetch(url)).status).toBe(404);
});
