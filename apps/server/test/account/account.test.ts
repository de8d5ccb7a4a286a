import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@vtc/core/contract/routes';
import { pick, sortBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { csvRows, downloadZip, MARCH } from '../support/archives';
import { aBusyDriver } from '../support/busy-driver';
import { A_HOTEL, A_MONDAY_MORNING } from '../support/examples';
import { twoPartners } from '../support/partners';
import { quickRenderer } from '../support/quick-renderer';
import { startScratchServer } from '../support/scratch-server';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const options = { ports: { renderer: quickRenderer } };
const server = await testServer(options);

const ARCHIVE = [
  'archived_logos',
  'credit_notes',
  'documents',
  'invoiced_orders',
  'invoices',
  'ledger_entries',
  'ledgers',
  'payments',
];
// The `dev` schema is where the stand-in store and platform keep what real ones would.
const MACHINERY = /^dev\.|migrations$|^database_lives$|_private_(tasks|known_crontabs)$/;

/** For a test that looks at the whole database. */
async function aServerOfItsOwn() {
  const own = await startScratchServer(options);
  onTestFinished(() => own.close());
  await own.setClock(A_MONDAY_MORNING);
  return own;
}

/** Every table, in any schema, with a row that holds one of these texts; by default, with any row. */
async function tablesHolding({ context: { pool } }, texts = ['']) {
  const { rows } = await pool.query(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = [];
  for (const { name } of rows.filter((table) => !MACHINERY.test(table.name))) {
    const { rowCount } = await pool.query(
      `select from ${name} as row where row::text like any($1)`,
      [texts.map((text) => `%${text}%`)],
    );
    if (rowCount > 0) found.push(name);
  }
  return found.sort();
}

const filesOf = async ({ storageDir }, driver) =>
  (await readdir(join(storageDir, 'owner', driver.id, 'invoices'))).sort();

test('the full copy holds every record that a phone mirrors, every document and the logo', async () => {
  const { driver, partner } = await aBusyDriver(server);

  const files = await downloadZip(await driver.must.createFullCopy());

  const { changes } = await driver.must.listChanges({ query: {} });
  for (const kind of new Set(changes.map((change) => change.kind))) {
    expect(sortBy(JSON.parse(files[`donnees/${kind}.json`]), ['id'])).toEqual(
      sortBy(await driver.records(kind), ['id']),
    );
  }
  expect(JSON.parse(files['donnees/account.json'])).toMatchObject({
    email: driver.email,
    partnerships: [{ partnerId: partner.id }],
  });
  expect(Object.keys(files).filter((name) => !/^(donnees|livres)\//.test(name))).toEqual([
    'lisez-moi.txt',
    'clients.csv',
    'courses.csv',
    'logo.png',
    'devis/D-2027-0001.pdf',
    'journal-des-ventes.csv',
    'journal-des-encaissements.csv',
    ...['F-2027-0001', 'F-2027-0002', 'A-2027-0003'].flatMap((number) => [
      `pdf/${number}.pdf`,
      `factur-x/${number}.xml`,
    ]),
  ]);
  expect(csvRows(files['courses.csv'])[0]).toMatchObject({
    Référence: 'BC-2027-0001',
    Client: A_HOTEL.name,
    'Prix hors suppléments': '50,00',
    Facturée: 'Oui',
  });
});

test('the full copy holds the receipts book and the ledger archive of each year', async () => {
  const driver = await server.aDriver();
  await driver.invoice([await driver.addOrder()], { paidWith: 'cash', paidOn: '2026-12-31' });

  const files = await downloadZip(await driver.must.createFullCopy());

  expect(csvRows(files['livres/livre-des-recettes-2026.csv'])).toMatchObject([
    { Montant: '55,00' },
  ]);
  expect(JSON.parse(files['livres/archive-du-registre-2027/manifeste.json']).ecritures).toBe(2);
});

test('the copy is free, and a new account imports its clients as they were', async () => {
  const driver = await server.aDriver({ premium: false });
  const hotel = await driver.addClient(A_HOTEL);

  const files = await downloadZip(await driver.must.createFullCopy());

  const { clients } = await (await server.aDriver()).must.previewClientImport({
    body: files['clients.csv'],
  });
  expect(clients).toMatchObject([
    pick(hotel, ['type', 'name', 'phone', 'email', 'address', 'siret']),
  ]);
});

test('only the archive is left of an account that used every feature', async () => {
  const own = await aServerOfItsOwn();
  const { driver, partner, handedOver, subscription } = await aBusyDriver(own);
  await driver.must.changeOrder({ ...handedOver.ride, body: { passengers: 2 } });
  const params = { store: subscription.receipt.store, secret: 'stand-in' };
  await succeed(own.call(routes.receiveStoreNotification, { params, body: subscription.receipt }));
  await succeed(own.call(routes.sendSignInCode, { body: { email: driver.email } }));
  const traces = [driver.id, driver.email, subscription.receipt.receipt];
  expect(await tablesHolding(own, traces)).toEqual(
    expect.arrayContaining(['graphile_worker._private_jobs', 'sign_in_codes', 'handovers']),
  );

  await driver.must.deleteAccount();
  expect(await tablesHolding(own, traces)).toEqual(ARCHIVE);
  expect(await tablesHolding(own, ['Code du portail'])).toEqual([]);

  await partner.must.deleteAccount();
  // Counts by network address belong to nobody, and end within the hour.
  await own.setClock('2027-03-15T10:05:00Z');
  await own.runJobs();
  expect(await tablesHolding(own)).toEqual(ARCHIVE);
});

test('every table with an owner, but the archive, is tied to the account that erases it', async () => {
  const { rows } = await server.context.pool.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'owner_id'
    except select conrelid::regclass::text from pg_constraint
    where confrelid = 'drivers'::regclass and confdeltype = 'c'`);

  expect(rows.map((row) => row.table_name).sort()).toEqual(
    [...ARCHIVE, 'document_duplicates', 'lost_numbers'].sort(),
  );
});

test('the archive, files included, is kept to the end of the tenth year and then destroyed', async () => {
  const own = await aServerOfItsOwn();
  const { driver } = await aBusyDriver(own);
  await driver.invoiceRide();
  await driver.must.deleteAccount();

  await own.setClock('2037-12-31T12:00:00Z');
  await own.runJobs();
  expect(await tablesHolding(own, [driver.id])).toEqual(ARCHIVE);
  expect(await filesOf(own, driver)).toHaveLength(8);

  await own.setClock('2038-01-01T12:00:00Z');
  await own.runJobs();
  expect(await tablesHolding(own, [driver.id])).toEqual([]);
  expect(await filesOf(own, driver)).toEqual([]);
});

test('deletion ends every sign-in and every link, and can be repeated after a lost reply', async () => {
  const { driver, invoice } = await aBusyDriver(server);
  const { accessToken, refreshToken } = await driver.newSession();
  const links = [
    (await driver.must.getDocumentLinks({ params: { id: invoice.id } })).pdf,
    (await driver.must.createExport({ body: MARCH })).url,
    (await driver.must.createFullCopy()).url,
    (await driver.must.createClientLink({ params: { id: invoice.id } })).url,
    (await driver.must.openCalendarFeed()).url,
  ];

  await driver.must.deleteAccount();

  for (const link of links) expect((await fetch(link)).status, link).toBe(404);
  expect(await refusalOf(server.call(routes.getProfile, {}, { accessToken }))).toMatchObject({
    status: 401,
  });
  expect(
    await refusalOf(server.call(routes.refreshTokens, { body: { refreshToken } })),
  ).toMatchObject({ status: 401 });
  expect(await succeed(server.call(routes.deleteAccount, {}, { accessToken }))).toEqual({});
});

test('the driver is told their last number, and the same address starts afresh', async () => {
  const { driver } = await aBusyDriver(server);
  expect(await driver.must.getLegalArchive()).toEqual({
    keptUntil: '2037-12-31',
    lastInvoiceNumber: 'F-2027-0002',
    lastNumber: 'A-2027-0003',
  });

  await driver.must.deleteAccount();

  const [{ text }] = await server.mailTo(driver.email);
  expect(text).toContain(
    'facture\u00a0: F-2027-0002. Si vous facturez de nouveau, reprenez après l’avoir A-2027-0003.',
  );
  expect(text).toContain('jusqu’au 31 décembre 2037');
  const again = await server.aDriver({ email: driver.email, profile: { nextInvoiceNumber: 4 } });
  expect(await again.records('invoice')).toEqual([]);
  expect(await again.must.getLegalArchive()).toEqual({
    keptUntil: null,
    lastInvoiceNumber: null,
    lastNumber: null,
  });
  expect(await again.invoiceRide()).toMatchObject({ number: 'F-2027-0004' });
});

test('a ride that the leaving driver had accepted goes back to its sender', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride } = await acceptedRide();

  await partner.must.deleteAccount();

  expect(await sender.must.getOrder(ride)).toMatchObject({
    status: 'handed_refused',
    handover: null,
  });
  expect(await sender.must.listPartnerships()).toEqual({ partnerships: [] });
});
