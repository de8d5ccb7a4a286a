import { csvRows, unzipped } from '@vtc/server/test/support/archives';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { saveTakings } from '@vtc/server/test/support/declarations';
import { succeed } from '@vtc/server/test/support/test-driver';
import { EXTENDED, expect, test } from './support/fixtures';
import { seesTotals } from './support/money';

const A_MICRO_ENTREPRENEUR = {
  profile: { legalName: 'Samir Exemple', legalForm: 'ME', shareCapital: null, vatRate: 0 },
};
const TO_DECLARE = 'À déclarer à l’URSSAF';

async function openDeclarations(phone) {
  await phone.tap(/^Plus/);
  await phone.tap(/^Déclarations/);
}

test('a driver crosses the franchise threshold: earlier rides stay exempt, later ones carry VAT', async ({
  server,
  phoneOf,
}) => {
  await server.setClock('2027-10-14T15:00:00Z');
  const driver = await aBillingDriver(server, A_MICRO_ENTREPRENEUR);
  await saveTakings(driver, { gross: 37_000_00, vatRate: 0, alreadyDeclared: true });
  const phone = await phoneOf(driver);

  await phone.sees('Plus que 500,00 € avant le seuil de la franchise de TVA.');
  await phone.tap('Voir mes seuils');
  await seesTotals(phone, { 'Encaissé en 2027': '37 000,00 €', 'Seuil majoré': '41 250,00 €' });
  await phone.restart();
  await phone.sees('Créez votre premier bon de commande');
  await expect(phone.control('Voir mes seuils')).toHaveCount(0);

  const tour = await driver.invoiceRide({ scheduledAt: '2027-10-05T08:00:00Z', fare: 4_300_00 });
  await succeed(driver.pay(tour, 4_300_00, { paidOn: '2027-10-12' }));
  const dayBefore = await driver.addOrder({ scheduledAt: '2027-10-11T21:30:00Z' });
  const thatDay = await driver.addOrder({ scheduledAt: '2027-10-11T22:30:00Z' });
  await phone.goOnline();
  await phone.sees('Seuil majoré de la franchise dépassé le 12 octobre 2027');
  await phone.review('franchise-crossed-home');
  await openDeclarations(phone);
  await phone.review('franchise-crossed');
  await phone.tap('Passer à la TVA');
  await expect(phone.field('À partir des courses du')).toHaveValue('2027-10-12');
  await phone.review('vat-regime');
  await phone.tap('Enregistrer');

  await phone.sees('Aucune TVA collectée sur cette période.');
  await expect(phone.text('Franchise de TVA')).toHaveCount(0);
  await expect.poll(async () => (await driver.must.getProfile()).vatRate).toBe(10_00);
  const exempt = await succeed(driver.invoice([dayBefore], { paidWith: 'card' }));
  const taxed = await succeed(driver.invoice([thatDay], { paidWith: 'card' }));
  expect([exempt.vat, taxed.vat]).toEqual([0, 5_00]);
  await phone.goOnline();
  await seesTotals(phone, { [TO_DECLARE]: '4 400,00 €', 'TVA collectée': '5,00 €' });
});

test('a micro-entrepreneur works out the URSSAF figure offline, platform takings included', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server, { ...A_MICRO_ENTREPRENEUR, premium: false });
  const invoice = await driver.invoiceRide({ fare: 500_00 });
  await succeed(driver.pay(invoice, 200_00));
  await succeed(driver.pay(invoice, 100_00, { paidOn: '2027-02-20' }));
  const phone = await phoneOf(driver);
  await openDeclarations(phone);
  await seesTotals(phone, { [TO_DECLARE]: '100,00 €' });
  await phone.tap('Mois suivant');
  await seesTotals(phone, { [TO_DECLARE]: '200,00 €', 'Total estimé': '43,96 €' });
  await expect(phone.text('TVA par taux')).toHaveCount(0);
  await phone.goOffline();

  await phone.tap(/^Recettes hors application/);
  await phone.sees('Vous roulez aussi pour une plateforme');
  await phone.review('takings-empty');
  await phone.tap('Ajouter des recettes');
  await phone.fill({ Origine: 'Plateforme Exemple', Total: '1 700', 'Encaissé le': '2027-03-16' });
  await phone.tap('Enregistrer');
  await phone.sees('La date ne peut pas dépasser aujourd’hui.');
  await phone.fill({ 'Encaissé le': '2027-03-14' });
  await phone.review('takings-editor');
  await phone.tap('Enregistrer');
  await phone.sees('1 700,00 €');
  await phone.tap('Retour');
  await phone.tap('Par trimestre');
  await phone.sees('1er trimestre 2027');
  await seesTotals(phone, { [TO_DECLARE]: '2 000,00 €', 'Total estimé': '439,60 €' });
  await phone.review('declarations-micro');

  await phone.tap(/^Ma situation/);
  await phone.tap(/^J’ai débuté/);
  await phone.fill({ 'Début d’activité': '2026-09-01' });
  await phone.tap(/^Je bénéficie de l’ACRE/);
  await phone.tap(/^J’ai choisi le versement libératoire/);
  await phone.review('tax-settings');
  await phone.tap('Enregistrer');
  await seesTotals(phone, { 'Total estimé': '367,60 €' });
  await phone.sees('Taux et seuils de 2026. Ceux de 2027 ont pu changer');
  await phone.control(/^Ma situation/).scrollIntoViewIfNeeded();
  await phone.review('declarations-gauge');

  await phone.tap(/^Ma situation/);
  await phone.fill({ 'Mon taux global': '14,2 %' });
  await phone.tap('Enregistrer');
  await seesTotals(phone, { 'Total estimé': '284,00 €' });
  await phone.goOnline();
  await expect
    .poll(() => driver.records('taxSettings'))
    .toMatchObject([{ declaresBy: 'quarter', hasAcre: true, ownRate: 14_20 }]);
  expect(await driver.records('outsideTakings')).toMatchObject([{ gross: 1_700_00, vatRate: 0 }]);

  await phone.tap(/^Recettes hors application/);
  await phone.tap(/^Plateforme Exemple/);
  await phone.tap('Supprimer ces recettes');
  await phone.tap('Supprimer');
  await phone.sees('Vous roulez aussi pour une plateforme');
  await expect.poll(() => driver.records('outsideTakings')).toEqual([]);
});

test('a company sees only its VAT, by payment or by invoice, and shares its books for free', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server, { premium: false });
  await succeed(driver.pay(await driver.invoiceRide(), 55_00));
  await succeed(driver.pay(await driver.invoiceRide({ fare: 200_00, vatRate: 20_00 }), 120_00));
  const phone = await phoneOf(driver);

  await openDeclarations(phone);
  await seesTotals(phone, {
    'TVA collectée': '25,00 €',
    'TVA à 10 %': '5,00 €',
    'Base HT à 20 %': '100,00 €',
  });
  await expect(phone.text(/URSSAF|Franchise|Ma situation/)).toHaveCount(0);
  await phone.review('declarations-vat');

  await driver.must.changeProfile({ body: { vatOnDebits: true } });
  await driver.invoiceRide();
  await phone.goOnline();
  await seesTotals(phone, { 'TVA collectée': '30,00 €' });

  await phone.tap(/^Livre des recettes/);
  await phone.review('yearly-books');
  const pdf = await phone.sharedFile(() => phone.tap('Partager le livre en PDF'));
  const csv = await phone.sharedFile(() => phone.tap('Partager le CSV'));
  const archive = await phone.sharedFile(() => phone.tap('Partager l’archive'));
  expect(pdf.name).toBe('livre-des-recettes-2027.pdf');
  expect(csvRows(csv.bytes).map((row) => row.Montant)).toEqual(['55,00', '120,00']);
  expect(csvRows(unzipped(archive.bytes)['registre.csv'])).toHaveLength(5);
});

test('the figures warn of the period’s uninvoiced rides', EXTENDED, async ({ server, phoneOf }) => {
  const driver = await server.aDriver(A_MICRO_ENTREPRENEUR);
  await driver.addOrder();
  const phone = await phoneOf(driver);

  await openDeclarations(phone);

  await phone.sees(/Il reste 1\scourse à facturer sur cette période/);
  await phone.review('declarations-uninvoiced');
});
