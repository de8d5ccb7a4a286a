import { csvRows, fecRows, unzipped } from '@vtc/server/test/support/archives';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { countBy } from 'es-toolkit';
import { EXTENDED, expect, test } from './support/fixtures';

async function openExport(phone) {
  await phone.tap(/^Plus/);
  await phone.tap(/^Export comptable/);
}

test('last month goes to the accountant in three taps, and options add the other journals', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server);
  await driver.invoiceRide();
  await driver.credit(await driver.invoiceRide(), 22_00);
  await server.setClock('2027-04-02T09:00:00Z');
  await driver.invoiceRide();
  const phone = await phoneOf(driver);

  await openExport(phone);
  await phone.sees('2 factures, 1 avoir');
  await phone.sees('88,00 €');
  await phone.review('export');
  const march = await phone.sharedFile(() => phone.tap('Exporter'));

  expect(phone.taps).toBe(3);
  expect(march.name).toBe('export-comptable-2027-03.zip');
  const files = unzipped(march.bytes);
  expect(countBy(Object.keys(files), (name) => name.slice(-3))).toEqual({ pdf: 3, xml: 3, csv: 1 });
  expect(csvRows(files['journal-des-ventes.csv'])).toHaveLength(3);

  await phone.tap('Mois précédent');
  await phone.tap('Exporter');
  await phone.sees('Aucune facture ni aucun avoir du 1er février 2027 au 28 février 2027.');
  await phone.review('export-empty');

  await phone.tap('Une période');
  await phone.fill({ Du: '2027-03-10' });
  await expect(phone.text('Aucune facture ni aucun avoir')).toHaveCount(0);
  await phone.tap('Exporter');
  await phone.sees('La date de fin ne peut pas précéder la date de début.');
  await phone.review('export-reversed');
  await phone.fill({ Au: '2027-04-02' });
  await phone.tap(/^Journal des encaissements/);
  await phone.tap(/^Journal des ventes au format FEC/);
  await phone.tap('Numéros de compte');
  await phone.fill({ 'Prestations de services': '706100' });
  await phone.review('export-options');

  await phone.goOffline();
  await phone.tap('Exporter');
  await phone.sees('Connexion impossible, réessayez');
  await phone.goOnline();
  const range = await phone.sharedFile(() => phone.tap('Exporter'));
  expect(range.name).toBe('export-comptable-2027-03-10-au-2027-04-02.zip');
  expect(Object.keys(unzipped(range.bytes))).toHaveLength(11);
  expect(fecRows(unzipped(range.bytes)['journal-des-ventes-format-fec.txt'])[1].CompteNum).toBe(
    '706100',
  );

  await phone.restart();
  await openExport(phone);
  await expect(phone.control(/^Journal des ventes au format FEC/)).toBeChecked();
});

test('a driver without Premium meets the paywall', EXTENDED, async ({ server, phoneOf }) => {
  const phone = await phoneOf(await server.aDriver({ premium: false }));

  await openExport(phone);
  await phone.review('export-locked');
  await phone.tap('Exporter');

  await phone.sees('L’export comptable fait partie de Premium.');
});
