import { EXTENDED, expect, test } from './support/fixtures';

test('a ride booked offline for a new client has its proof in one tap, and syncs once', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);
  await phone.tap('Nouvelle course');
  await phone.goOffline();

  await phone.tap(/Nouveau client/);
  await phone.fill({ Nom: 'Anaïs Exemple', Téléphone: '06 39 98 00 12' });
  await phone.tap('Ajouter ce client');
  await phone.fill({
    'Prise en charge': 'Gare de Lyon, hall 2',
    Destination: 'Orly 4',
    Heure: '10:45',
    Prix: '55',
  });
  await phone.tap('Enregistrer');
  await phone.sees(/^R-\w{6}$/);

  await phone.restart();
  await phone.sees('Gare de Lyon, hall 2');
  await phone.restart();
  phone.taps = 0;
  await phone.tap('Justificatif');
  await expect(phone.field('Exploitant')).toContainText('Exemple Transport');
  await expect(phone.field('Inscription au registre des VTC')).toContainText('EVTC075270001');
  await expect(phone.field('SIREN')).toContainText('123 456 782');
  await expect(phone.field('Client')).toContainText(/Anaïs Exemple.*06 39 98 00 12/);
  await expect(phone.field('Date et heure de la réservation')).toContainText('15 mars 2027 à 10:0');
  await expect(phone.field('Date et heure de la prise en charge')).toContainText('à 10:45');
  await expect(phone.field('Lieu de la prise en charge')).toContainText('Gare de Lyon, hall 2');
  expect(phone.taps).toBe(1);
  await phone.review('booking-proof');

  await server.setClock('2027-03-15T18:00:00.000Z');
  await phone.goOnline();
  await phone.sees('BC-2027-0001');
  expect(await driver.records('client')).toMatchObject([{ name: 'Anaïs Exemple' }]);
  expect(await driver.records('order')).toMatchObject([
    {
      status: 'confirmed',
      bookedAt: expect.stringContaining('2027-03-15T09:0'),
      receivedAt: expect.stringContaining('2027-03-15T18:0'),
    },
  ]);

  const pdf = await phone.sharedFile(() => phone.tap('Partager'));
  expect(pdf.name).toContain('BC-2027-0001');
  expect(pdf.bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test(
  'a missing VTC register number is asked for, and can be given offline',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ profile: { vtcRegistration: null } });
    const client = await driver.addClient({ phone: null });
    await driver.addOrder({ inMinutes: 30, clientId: client.id });
    const phone = await phoneOf(driver);
    await expect(phone.control('Saisir mon numéro')).toBeVisible();
    await phone.goOffline();

    await phone.tap('Justificatif');
    await phone.sees('Justificatif de réservation préalable');
    await phone.tap('Saisir mon numéro');
    await phone.fill({ 'Numéro au registre des VTC': 'evtc 075 27 0009' });
    await phone.tap('Enregistrer');

    await phone.sees('EVTC075270009');
    await phone.sees('vous devrez permettre à l’agent de le joindre');
    await phone.tap('Ajouter son téléphone');
    await phone.fill({ Téléphone: '0639980012' });
    await phone.tap('Enregistrer');
    await expect(phone.field('Client')).toContainText('06 39 98 00 12');
    await phone.goOnline();
    await expect
      .poll(() => driver.must.getProfile())
      .toMatchObject({ vtcRegistration: 'EVTC075270009' });
  },
);

test('the proof opens without Premium, and after the sign-in has expired', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  await driver.addOrder({ scheduledAt: '2027-12-01T10:00:00.000Z' });
  const phone = await phoneOf(driver);
  await phone.sees('Prochaine course');

  await server.setClock('2027-12-01T10:10:00.000Z');
  await phone.restart();
  await phone.sees('Connexion expirée');
  await phone.sees('En cours');
  await phone.review('home-under-way');
  await phone.tap('Justificatif');

  await phone.sees('1er décembre 2027 à 11:00');
});
