import { A_HOTEL } from '@vtc/server/test/support/examples';
import { EXTENDED, expect, test } from './support/fixtures';

test('the fare is prefilled from the distance, never under the minimum, until the driver sets it', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addClient();
  const phone = await phoneOf(driver);
  await phone.sees('Créez votre premier bon de commande');
  await phone.review('home-empty');

  await phone.tap('Nouvelle course');
  await phone.fill({ Distance: '8' });
  await expect(phone.field('Prix')).toHaveValue('25,00');
  await phone.fill({ Distance: '20' });
  await expect(phone.field('Prix')).toHaveValue('40,00');

  await phone.fill({ Prix: '18.250', Distance: '18.250', Date: '2027-03-28', Heure: '02:30' });
  await phone.tap('Enregistrer');
  await phone.sees('Choisissez un client.');
  await phone.sees('Indiquez la destination.');
  await phone.sees('Deux décimales au plus');
  await phone.sees('Cette heure n’existe pas');
  await phone.review('order-editor-errors');

  await phone.tap('Choisir un client');
  await phone.tap(/Anaïs Exemple/);
  await phone.fill({
    'Prise en charge': '3 rue Fictive',
    Destination: '9 quai Imaginaire',
    Heure: '06:30',
    Prix: '49',
  });
  await phone.tap('TTC');
  await phone.review('order-editor');
  await phone.tap('Passager, vol, notes, suppléments');
  await phone.tap('Ajouter un supplément');
  await phone.fill({ Supplément: 'Siège bébé', Quantité: '2', 'Montant unitaire': '5,5' });
  await phone.review('order-editor-details');

  await phone.tap('Retour');
  await phone.tap('Nouvelle course');
  await phone.tap('Enregistrer');

  await phone.sees('BC-2027-0001');
  await expect(phone.field('Total TTC')).toContainText('60,00');
  expect(await driver.records('order')).toMatchObject([
    {
      status: 'confirmed',
      scheduledAt: '2027-03-28T04:30:00.000Z',
      distanceMeters: 18_250,
      fare: 49_00,
      priceBasis: 'gross',
      extras: [{ id: expect.any(String), label: 'Siège bébé', quantity: 2, unitPrice: 5_50 }],
    },
  ]);
});

test('a known route is booked in five taps, and the return trip in three', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const { pickup, dropoff } = await driver.addOrder({
    inMinutes: 20,
    fare: 65_00,
    distanceMeters: 18_000,
  });
  const phone = await phoneOf(driver);

  await phone.tap('Nouvelle course');
  await phone.tap('Choisir un client');
  await phone.tap(/Anaïs Exemple/);
  await phone.sees('Trajets récents');
  await phone.review('order-editor-recent-routes');
  await phone.tap(/Gare de Lyon/);
  await phone.tap('Enregistrer');
  await phone.sees('BC-2027-0002');
  expect(phone.taps).toBeLessThanOrEqual(5);

  await phone.tap('Retour');
  phone.taps = 0;
  await phone.tap(/Dans \d+\smin/);
  await phone.tap('Créer le retour');
  await phone.tap('Enregistrer');
  await phone.sees('BC-2027-0003');
  expect(phone.taps).toBeLessThanOrEqual(3);

  expect((await driver.records('order')).slice(1)).toMatchObject([
    { status: 'confirmed', pickup, dropoff, fare: 65_00 },
    { status: 'confirmed', pickup: dropoff, dropoff: pickup, fare: 65_00 },
  ]);
});

test(
  'an hourly hire is priced by the hour at the standard rate, and a clash is pointed out',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ profile: { hourlyRate: 60_00 } });
    const hotel = await driver.addClient(A_HOTEL);
    await driver.addOrder({ scheduledAt: '2027-03-15T15:00:00.000Z' });
    const phone = await phoneOf(driver);

    await phone.tap('Nouvelle course');
    await phone.tap('Choisir un client');
    await phone.tap(new RegExp(hotel.name));
    await phone.tap('Mise à disposition');
    await phone.fill({ 'Prise en charge': '8 avenue Fictive', Durée: '2h30', Heure: '08:00' });
    await phone.sees('Cette heure est passée');
    await phone.fill({ Heure: '14:00' });
    await phone.sees('chevaucher celle de 16:00 (Anaïs Exemple)');
    await phone.tap('Enregistrer');

    await expect(phone.field('Total TTC')).toContainText('180,00');
  },
);

test(
  'a resumed draft keeps the pickup time that was proposed',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const phone = await phoneOf(driver);
    await phone.tap('Nouvelle course');
    await phone.fill({ Prix: '45' });
    const proposedTime = await phone.field('Heure').inputValue();
    await phone.tap('Retour');

    await server.setClock('2027-03-15T09:30:00Z');
    // The sync that brings this order also sets the phone's clock.
    await driver.addOrder({ inMinutes: 300 });
    await phone.goOnline();
    await phone.sees('Gare de Lyon');
    await phone.tap('Nouvelle course');

    await expect(phone.field('Prix')).toHaveValue('45');
    await expect(phone.field('Heure')).toHaveValue(proposedTime);
  },
);

test(
  'discarding the draft of a duplicate goes back to the copied ride',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.addOrder();
    const phone = await phoneOf(driver);
    await phone.tap(/Gare de Lyon/);
    await phone.tap('Dupliquer');
    await phone.fill({ Destination: 'Deauville' });
    await phone.tap('Retour');
    await phone.tap('Dupliquer');
    await phone.review('order-resumed-draft');

    await phone.tap('Effacer cette saisie');

    await expect(phone.field('Destination')).toHaveValue('Aéroport d’Orly');
  },
);
