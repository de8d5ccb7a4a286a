import { A_HOTEL } from '@vtc/server/test/support/examples';
import { aQuoteFor } from '@vtc/server/test/support/quotes';
import { expect, test } from './support/fixtures';

test('a quote is written, shared, and becomes an order in one tap', async ({ server, phoneOf }) => {
  const driver = await server.aDriver({ premium: false });
  await driver.addClient(A_HOTEL);
  const phone = await phoneOf(driver);
  await phone.tap('Courses');
  await phone.tap('Devis');
  await phone.sees('Aucun devis');

  await phone.tap('Nouveau devis');
  await phone.tap('Choisir un client');
  await phone.tap(/Hôtel de l’Étoile/);
  await phone.fill({
    Date: '2027-05-10',
    Prix: '350',
    'Prise en charge': '8 avenue Fictive',
    Destination: 'Manoir Imaginaire',
  });
  await phone.tap(/15\sjours/);
  await phone.review('quote-editor');
  await phone.tap('Créer le devis');
  await phone.sees('Valable jusqu’au 30 mars 2027');
  await phone.review('quote');

  const shared = await phone.sharedFile(() => phone.tap('Partager'));
  expect(shared.name).toBe('D-2027-0001.pdf');

  await phone.tap('Accepter et réserver');
  await phone.sees('BC-2027-0001');
  await expect(phone.field('Total TTC')).toContainText('385,00');
  await phone.tap('Retour');
  await phone.sees('Voir la course');
});

test('a quote is declined, and one that has expired is made again', async ({ server, phoneOf }) => {
  const driver = await server.aDriver();
  await driver.must.issueQuote(aQuoteFor(await driver.addClient(), { validityDays: 7 }));
  await driver.must.issueQuote(aQuoteFor(await driver.addClient(A_HOTEL)));
  await server.setClock('2027-03-23T09:00:00Z');
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.tap('Devis');

  await phone.tap(/D-2027-0002/);
  await phone.tap('Marquer refusé');
  await phone.sees(/^Refusé$/);
  await phone.tap('Retour');
  await phone.review('quotes');

  await phone.tap(/D-2027-0001.*Expiré/);
  await phone.sees('Valable jusqu’au 22 mars 2027');
  await expect(phone.control('Accepter et réserver')).toBeHidden();
  await phone.tap(/Refaire le devis/);
  await phone.tap('Créer le devis');
  await phone.sees('Devis D-2027-0003');
  await phone.sees('10 mai 2027 à 10:00');
});
