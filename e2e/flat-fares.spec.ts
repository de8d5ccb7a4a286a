import { A_HOTEL } from '@vtc/server/test/support/examples';
import { aFlatFare } from '@vtc/server/test/support/flat-fares';
import { expect, test } from './support/fixtures';

test('flat fares are created, changed and deleted with no network', async ({ server, phoneOf }) => {
  const driver = await server.aDriver({ premium: false });
  const hotel = await driver.addClient(A_HOTEL);
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.goOffline();
  await phone.tap('Forfaits');
  await phone.sees('Aucun forfait');

  await phone.tap('Nouveau forfait');
  await phone.fill({ 'Prise en charge': 'Paris', Destination: 'Deauville', Prix: '350' });
  await phone.tap('Enregistrer');
  await phone.tap('Nouveau forfait');
  await phone.tap('Un seul client');
  await phone.tap('Enregistrer');
  await phone.sees('Indiquez la destination.');
  await phone.sees('Choisissez un client.');
  await phone.fill({ 'Prise en charge': 'Paris', Destination: 'Aéroport d’Orly', Prix: '55' });
  await phone.tap('TTC');
  await phone.tap('Choisir un client');
  await phone.tap(/Hôtel de l’Étoile/);
  await phone.tap('Enregistrer');
  await phone.sees('385,00');
  await phone.review('flat-fares');

  await phone.tap(/Paris – Aéroport d’Orly/);
  await phone.fill({ Prix: '58,5' });
  await phone.review('flat-fare-editor');
  await phone.tap('Enregistrer');
  await phone.tap(/Paris – Deauville/);
  await phone.tap('Supprimer le forfait');
  await phone.tap('Supprimer');
  await phone.sees('58,50');
  await phone.goOnline();

  await expect
    .poll(() => driver.records('flatFare'))
    .toMatchObject([{ clientId: hotel.id, fare: 58_50, priceBasis: 'gross' }]);
});

test('a flat fare is offered once the client is picked, and prices a typed route', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  const hotel = await driver.addClient(A_HOTEL);
  await driver.addClient();
  await driver.must.createFlatFare(aFlatFare());
  await driver.must.createFlatFare(aFlatFare({ dropoff: 'Deauville', fare: 390_00 }));
  await driver.must.createFlatFare(aFlatFare({ clientId: hotel.id, fare: 52_00 }));
  const phone = await phoneOf(driver);

  await phone.tap('Nouvelle course');
  await phone.tap('Choisir un client');
  await phone.tap(/Hôtel de l’Étoile/);
  await phone.sees('Tarif de ce client');
  await phone.review('flat-fare-offers');
  await phone.tap(/Paris – Aéroport d’Orly/);
  await phone.sees('Précisez l’adresse');
  await phone.tap('Enregistrer');
  await expect(phone.field('Total TTC')).toContainText('52,00');
  expect(phone.taps).toBe(5);

  await phone.tap('Retour');
  await phone.tap('Nouvelle course');
  await phone.tap('Choisir un client');
  await phone.tap(/Anaïs Exemple/);
  await phone.tap('Inverser le sens');
  await phone.sees('Deauville – Paris');
  await phone.fill({
    Distance: '20',
    'Prise en charge': 'aeroport orly',
    Destination: '3 rue Fictive, 75001 Paris',
  });
  await expect(phone.field('Prix')).toHaveValue('60,00');
  await expect(phone.control('TTC')).toBeChecked();

  await phone.fill({ Destination: '3 rue de Paris, 78000 Versailles' });
  await expect(phone.field('Prix')).toHaveValue('44,00');
  await expect(phone.control('TTC')).toBeChecked();

  await phone.tap('HT');
  await expect(phone.field('Prix')).toHaveValue('40,00');

  await phone.fill({ Prix: '47', Destination: 'Paris' });
  await phone.sees(/Forfait Paris – Aéroport d’Orly/);
  await expect(phone.field('Prix')).toHaveValue('47');
  await expect(phone.control('HT')).toBeChecked();
});
