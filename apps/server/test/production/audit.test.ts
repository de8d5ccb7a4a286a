import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fileKey } from '../../src/features/documents/stored-files';
import { eventually, productionSite } from '../support/production-site';

async function threeInvoices() {
  const site = await productionSite();
  const driver = await site.aDriver(await site.start());
  const invoices = [
    await driver.invoiceRide(),
    await driver.invoiceRide(),
    await driver.invoiceRide(),
  ];
  await eventually(site.pendingFiles).toBe(0);
  /** As the database's owner could, past the triggers that guard the archive. */
  const tamper = (table, statement) =>
    site.sql(`alter table ${table} disable trigger user; ${statement}`);
  return { site, driverId: driver.id, invoices, tamper };
}

test('the audit finds an altered invoice, and a gap in the numbers', async () => {
  const { site, driverId, invoices, tamper } = await threeInvoices();

  await tamper('invoices', 'update invoices set due_on = due_on + 1 where sequence = 3');
  expect(await site.audit()).toMatchObject({
    exitCode: 1,
    faults: [{ driverId, what: 'ledger: altered record after 2 intact ones' }],
  });

  await tamper('invoiced_orders', 'delete from invoiced_orders');
  await tamper('invoices', 'delete from invoices where sequence = 2');
  expect((await site.audit('--repair')).faults).toEqual([
    { driverId, what: `no document bears numbers 2 to 2 of ${invoices[1].year}` },
    { driverId, what: 'ledger: missing record after 1 intact ones' },
  ]);
});

test('the audit finds lost and altered files and repairs them, as a duplicate if the bytes differ', async () => {
  const { site, driverId, invoices, tamper } = await threeInvoices();
  const paths = invoices.map(({ number }) =>
    join(site.settings.STORAGE_DIR, fileKey({ ownerId: driverId, number }, 'pdf')),
  );
  const contents = () => Promise.all(paths.map((path) => readFile(path, 'base64')));
  const originals = await contents();
  await Promise.all([rm(paths[0]), rm(paths[1])]);
  await writeFile(paths[1], '%PDF-half');
  // The third was first stored by a version that laid it out otherwise.
  await tamper(
    'documents',
    `update documents set pdf_hash = 'other' where id = '${invoices[2].id}'`,
  );
  const findings = expect.arrayContaining(
    invoices.map(({ number }) => ({ driverId, what: `files of ${number}: lost or altered` })),
  );

  expect(await site.audit()).toMatchObject({ exitCode: 1, faults: findings, repaired: [] });
  expect(await site.audit('--repair')).toMatchObject({ exitCode: 0, repaired: findings });

  expect(await contents()).toEqual(originals);
  expect(await site.sql('select id from document_duplicates')).toEqual([{ id: invoices[2].id }]);
  expect(await site.audit()).toMatchObject({ exitCode: 0, documents: 3, faults: [] });
});
