import { chunk } from 'es-toolkit';
import { EXTENDED, expect, test } from './support/fixtures';

test('an expired sign-in hides no proof and keeps unsent work until the driver is back', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addOrder({ scheduledAt: '2027-12-01T10:00:00Z' });
  const phone = await phoneOf(driver);
  await phone.sees('Gare de Lyon');
  await server.setClock('2027-12-01T09:30:00Z');
  await phone.restart();

  await phone.sees('Connexion expirée');
  await phone.tap('Justificatif');
  await phone.sees('EVTC075270001');
  await phone.tap('Retour');
  await phone.tap('Plus');
  await phone.tap(/^Profil/);
  await phone.tap(/^Tarifs/);
  await phone.fill({ 'Prix au km': '3' });
  await phone.tap('Enregistrer');
  await phone.sees('3,00 € le km');
  await phone.tap('Retour');

  await phone.tap('Connexion expirée');
  await phone.review('sync-expired');
  await phone.tap('Se reconnecter');
  await phone.review('sign-in-again');
  await phone.tap('Recevoir un code');
  await phone.sees('Votre code');
  await phone.fill({ 'Code à 6 chiffres': await server.lastCodeFor(driver.email) });
  await phone.tap('Se connecter');

  await phone.sees('Tout est à jour');
  expect(await driver.must.getProfile()).toMatchObject({ perKmRate: 3_00 });
});

test('a new phone shows how far its first sync has got, and takes it up again after a cut', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const clients = Array.from({ length: 999 }, (_, n) => ({
    id: crypto.randomUUID(),
    type: 'private',
    name: `Client ${n}`,
  }));
  for (const batch of chunk(clients, 100))
    await driver.must.addClientBatch({ body: { clients: batch } });
  const phone = await phoneOf(driver, (context) =>
    context.route(/changes\?after=/, (route) => route.abort()),
  );

  await phone.sees('Connexion impossible, réessayez');
  await expect(phone.page.getByRole('progressbar', { name: 'Téléchargement' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await phone.review('first-sync');
  await phone.page.context().unrouteAll();
  await phone.goOnline();

  await phone.tap('Clients');
  await phone.page.getByRole('searchbox').fill('998');
  await phone.sees('Client 998');
});

test('after a restore, invoicing first asks for the last number used', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.invoiceRide({ inMinutes: -3_000 });
  await driver.addOrder({ inMinutes: -20 });
  await server.control('restored', {});
  const phone = await phoneOf(driver);

  await phone.tap('Facturer');
  await expect(phone.field('Dernier numéro de 2027')).toHaveValue('1');
  await phone.review('confirm-numbering');
  await phone.fill({ 'Dernier numéro de 2027': '3' });
  await phone.tap('Confirmer');
  await phone.tap('Facturer');

  await phone.sees('F-2027-0004');
});

test(
  'signing in to a different account does not erase unsent work',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.addOrder({ inMinutes: 90 });
    const phone = await phoneOf(driver);
    await phone.tap('Courses');
    await phone.tap(/Anaïs Exemple/);
    await driver.must.deleteAccount();
    await phone.tap('Terminer la course');
    await phone.tap('Retour');

    await phone.tap('Connexion expirée');
    await phone.tap('Se reconnecter');
    await phone.tap('Recevoir un code');
    await phone.sees('Votre code');
    await phone.fill({ 'Code à 6 chiffres': await server.lastCodeFor(driver.email) });
    await phone.tap('Se connecter');

    await phone.sees('des modifications n’existent que sur ce téléphone');
    await phone.restart();
    await phone.tap('Connexion expirée');
    await phone.sees(/1\smodification attend/);
  },
);

test(
  '« Synchroniser d’abord » keeps the work that a sign-out would lose',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const phone = await phoneOf(driver);
    await phone.tap('Plus');
    await phone.tap('Réglages');
    await phone.goOffline();
    await phone.tap('Conditions de transport');
    await phone.fill({ 'Vos conditions générales': 'Bagages compris.' });
    await phone.tap('Enregistrer');
    await phone.tap('Se déconnecter');

    await phone.tap('Synchroniser d’abord');
    await phone.goOnline();

    await phone.sees('Tout est à jour');
    expect((await driver.must.getProfile()).carriageTerms).toBe('Bagages compris.');
  },
);
