import { A_HOTEL } from '@vtc/server/test/support/examples';
import { expect, test } from './support/fixtures';

test('a draft is confirmed, delayed, closed with its extras, cancelled for a fee, then restored', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ profile: { waitingRate: 40_00 } });
  const { id } = await driver.addOrder({ scheduledAt: '2027-03-15T11:00:00.000Z', draft: true });
  const onServer = () => driver.must.getOrder({ params: { id } });
  const phone = await phoneOf(driver);

  await phone.tap('Courses');
  await phone.tap(/Anaïs Exemple.*Brouillon/);
  await phone.tap('Confirmer la course');
  await phone.sees('BC-2027-0001');
  await phone.review('order');
  const { bookedAt } = await onServer();

  await phone.tap('Modifier');
  await phone.fill({ Heure: '09:00' });
  await driver.must.changeOrder({ params: { id }, body: { notes: 'Saisi sur la tablette' } });
  await phone.tap('Enregistrer');
  await phone.sees('La prise en charge doit avoir lieu après la réservation');
  await phone.fill({ Heure: '12:40' });
  await phone.tap('Enregistrer');
  await phone.sees('Saisi sur la tablette');

  await phone.tap('+ Attente');
  await phone.review('order-waiting');
  await phone.tap(/^15\smin/);
  await phone.tap('+ Péage');
  await phone.fill({ Montant: '7,20' });
  await phone.tap('Ajouter');
  await phone.tap('Terminer la course');
  await phone.sees('Terminée');
  await expect(phone.field('Total TTC')).toContainText('73,92');

  await phone.tap('Annuler la course');
  await phone.fill({ 'Frais d’annulation': '20' });
  await phone.review('order-cancellation');
  await phone.tap('Confirmer l’annulation');
  await expect(phone.field('Total TTC')).toContainText('22,00');
  await expect(phone.control(/^Facturer/)).toBeVisible();
  await phone.review('order-cancelled');
  await expect.poll(onServer).toMatchObject({
    status: 'cancelled',
    cancellationFee: 20_00,
    bookedAt,
    scheduledAt: '2027-03-15T11:40:00.000Z',
    previousTimes: ['2027-03-15T11:00:00.000Z'],
  });

  await phone.tap(/^Rétablir la course/);
  await expect.poll(onServer).toMatchObject({ status: 'confirmed', cancellationFee: null });
});

test('a busy day is laid out on Accueil, and Courses filters and searches it', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  const { id: clientId } = await driver.addClient(A_HOTEL);
  const cancel = async (body) => {
    const { id } = await driver.addOrder({ inMinutes: 600, pickup: body.fee ? 'Bercy' : 'Passy' });
    await driver.must.advanceOrder({ params: { id }, body: { type: 'cancel', ...body } });
  };
  await driver.invoiceRide({ inMinutes: -2 * 24 * 60 });
  await driver.addOrder({ inMinutes: -24 * 60, pickup: 'Gare de l’Est' });
  await driver.addOrder({
    inMinutes: 45,
    clientId,
    passengerName: 'John Example',
    passengers: 2,
    travelNumber: 'AF1234',
  });
  await driver.addOrder({ inMinutes: 240, clientId, pickup: 'Opéra Garnier', fare: 120_00 });
  await driver.addOrder({ inMinutes: 26 * 60, pickup: 'La Défense' });
  await cancel({ fee: 20_00 });
  await cancel({});
  const phone = await phoneOf(driver);
  const rows = phone.control(/Orly/);

  await expect(rows).toHaveText([
    /10:45.*John Example/,
    /14:00.*Opéra/,
    /La Défense/,
    /Bercy/,
    /Gare de l’Est/,
  ]);
  await phone.review('home');

  await phone.tap('Tout voir (2)');
  await expect(rows).toHaveText([/Bercy/, /Gare de l’Est/]);
  await phone.tap('Toutes');
  await expect(rows).toHaveCount(7);
  await phone.review('orders');
  await phone.fill({ 'Rechercher une course': 'ETOILE opera' });
  await expect(rows).toHaveText([/Opéra Garnier/]);

  await phone.tap(rows);
  await phone.tap(/^Itinéraire/);
  await phone.sees('L’itinéraire fait partie de Premium.');
});

test('at the kerb: the route in the remembered app, a call, a message and the name board', async ({
  server,
  phoneOf,
}) => {
  const vehicle = { model: 'Berline noire', plate: 'AA-000-AA' };
  const driver = await server.aDriver({ profile: { vehicle } });
  await driver.addOrder({
    inMinutes: 20,
    clientId: (await driver.addClient({ ...A_HOTEL, language: 'en' })).id,
    pickupCoordinates: { lat: 48.8443, lng: 2.3744 },
    dropoff: 'Orly 4',
    passengerName: 'Mr John Example',
    passengerPhone: '+44 20 7946 0000',
  });
  const phone = await phoneOf(driver);

  await phone.tap('Itinéraire');
  await phone.tap('Google Maps');
  await phone.review('route-picker');
  await phone.tap(/Vers la prise en charge/);
  await phone.tap(/Mr John Example/);
  await phone.sees('BC-2027-0001');
  await phone.tap('Itinéraire');
  await phone.tap(/Vers la destination/);
  await phone.tap('Appeler');
  await phone.tap('Envoyer un message');
  await phone.tap('Sur place');
  await phone.review('ready-message');
  await phone.tap('WhatsApp');

  expect(await phone.handedOut()).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=48.8443%2C2.3744&travelmode=driving',
    'https://www.google.com/maps/dir/?api=1&destination=Orly%204&travelmode=driving',
    'tel:+442079460000',
    expect.stringMatching(/^https:\/\/wa\.me\/442079460000\?text=Hello.*arrived.*AA-000-AA/),
  ]);

  await phone.tap('Fermer');
  await phone.tap('Afficher la pancarte');
  await expect(phone.page.getByRole('heading', { name: 'Mr John Example' })).toBeInViewport({
    ratio: 1,
  });
  await phone.review('name-board');
});
