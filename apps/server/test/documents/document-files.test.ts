import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { addMinutes } from '@vtc/core/calendar/instant';
import { expect, test } from 'vitest';
import { documentFiles } from '../../src/features/documents/document-files';
import { downloadFiles } from '../support/documents';
import { A_COMPANY_PROFILE, A_HOTEL } from '../support/examples';
import { issueSample } from '../support/sample-documents';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const { context } = server;

const pathOf = (driver, format = 'pdf') =>
  join(server.storageDir, `owner/${driver.id}/invoices/F-2027-0001.${format}`);

const rowCount = async (table: string, driver) =>
  (await context.pool.query(`select from ${table} where owner_id = $1`, [driver.id])).rowCount;

test('a job stores the files read-only under the invoice’s number', async () => {
  const { driver, document } = await issueSample(server);
  await server.runJobs();
  const stored = {
    pdf: await readFile(pathOf(driver)),
    xml: await readFile(pathOf(driver, 'xml')),
  };

  expect((await stat(pathOf(driver))).mode & 0o222).toBe(0);
  expect(await downloadFiles(driver, document)).toEqual(stored);
});

test('lost or altered files come back byte for byte, whatever was edited since', async () => {
  const { driver, document } = await issueSample(server, { hasLogo: true });
  const original = await downloadFiles(driver, document);
  await driver.must.saveProfile({
    body: { ...A_COMPANY_PROFILE, iban: 'FR4199999000010001234567K27', vatRate: 20_00 },
  });
  await driver.must.changeClient({
    params: { id: document.clientId },
    body: { address: { ...A_HOTEL.address, street: '9 rue Inventée' } },
  });
  await driver.must.removeLogo();
  await server.setClock('2029-01-01T09:00:00Z');

  await rm(pathOf(driver));
  expect(await downloadFiles(driver, document)).toEqual(original);
  await rm(pathOf(driver, 'xml'));
  await writeFile(pathOf(driver, 'xml'), String(original.xml).replace('154.00', '155.00'));
  expect(await downloadFiles(driver, document)).toEqual(original);

  expect(await readFile(pathOf(driver, 'xml'))).toEqual(original.xml);
  expect(await rowCount('document_duplicates', driver)).toBe(0);
});

test('a lost file that a newer layout renders differently is recorded as a duplicate', async () => {
  const { driver, document } = await issueSample(server);
  const { pdf, xml } = await downloadFiles(driver, document);
  const newer = { pdf: Buffer.concat([pdf, Buffer.from('\n')]), xml };
  await rm(pathOf(driver));

  await documentFiles(
    { ...context, renderer: { facturX: async () => newer } },
    { ownerId: driver.id, id: document.id },
  );

  expect(await rowCount('document_duplicates', driver)).toBe(1);
  expect(await downloadFiles(driver, document)).toEqual(newer);
});

test('while the volume fails, the invoice is issued and served, and the job stores it later', async () => {
  const driver = await server.aDriver();
  const obstacle = dirname(pathOf(driver));
  await mkdir(dirname(obstacle), { recursive: true });
  await writeFile(obstacle, '');

  const invoice = await driver.invoiceRide();
  await server.runJobs();
  const { pdf } = await downloadFiles(driver, invoice);
  await rm(obstacle);
  await server.runJobs();

  expect(await readFile(pathOf(driver))).toEqual(pdf);
});

test('downloads that race with the job all get the same files', async () => {
  const { driver, document } = await issueSample(server);
  const download = () => downloadFiles(driver, document);

  const [, first, ...others] = await Promise.all([
    server.runJobs(),
    ...Array.from({ length: 4 }, download),
  ]);

  expect(others).toEqual([first, first, first]);
  expect(await rowCount('document_duplicates', driver)).toBe(0);
});

test('a link that is altered or expired gives nothing', async () => {
  const { driver, document } = await issueSample(server);
  const { pdf } = await driver.must.getDocumentLinks({ params: { id: document.id } });
  const answerAt = async (url: string) => (await fetch(url)).json();

  expect((await fetch(pdf)).headers.get('content-disposition')).toContain('F-2027-0001.pdf');
  expect(await answerAt(pdf.replace(/.$/, (last) => (last === 'A' ? 'B' : 'A')))).toMatchObject({
    code: 'link_expired',
  });
  await server.setClock(addMinutes(await server.now(), 11));
  expect(await answerAt(pdf)).toMatchObject({ code: 'link_expired' });
});

test('another driver’s invoice or order is as unknown as one that does not exist', async () => {
  const { document, orders } = await issueSample(server);
  const stranger = await server.aDriver();

  for (const id of [document.id, orders[0].id, randomUUID()]) {
    expect(await refusalOf(stranger.api.getDocumentLinks({ params: { id } }))).toMatchObject({
      status: 404,
      code: 'document_not_found',
    });
  }
});

test('no proof is made without a VTC register number', async () => {
  const driver = await server.aDriver({ profile: { vtcRegistration: null } });
  const { id } = await driver.addOrder();

  expect(await refusalOf(driver.api.getDocumentLinks({ params: { id } }))).toMatchObject({
    code: 'vtc_registration_missing',
  });
});

test.each([
  `update documents set snapshot = '{}'`,
  `update documents set pdf_hash = 'other'`,
  'delete from documents',
  'truncate documents cascade',
  'delete from archived_logos',
])('the database refuses « %s »', async (statement) => {
  await issueSample(server, { hasLogo: true });
  await server.runJobs();

  await expect(context.pool.query(statement)).rejects.toThrow('the archive is immutable');
});

test('a document, its files and its logo are kept until the tenth year has ended', async () => {
  const { driver } = await issueSample(server, { hasLogo: true });
  async function keptAt(moment: string) {
    await server.setClock(moment);
    await server.runJobs();
    const file = await stat(pathOf(driver)).then(
      () => 1,
      () => 0,
    );
    return [await rowCount('documents', driver), await rowCount('archived_logos', driver), file];
  }

  expect(await keptAt('2037-12-31T22:00:00Z')).toEqual([1, 1, 1]);
  expect(await keptAt('2038-01-01T05:00:00Z')).toEqual([0, 0, 0]);
});
