import { UNKNOWN_SIRET } from '@vtc/server/test/stand-ins/invented-companies';
import { A_HOTEL } from '@vtc/server/test/support/examples';
import { range } from 'es-toolkit';
import { EXTENDED, expect, test } from './support/fixtures';

test('an unknown SIRET cannot be saved, and a known one fills in the name and address', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);
  await phone.tap('Clients');
  await phone.sees('Ajoutez votre premier client');
  await phone.review('clients-empty');
  await phone.tap('Nouveau client');
  await phone.tap('Entreprise');

  await phone.fill({ SIRET: UNKNOWN_SIRET, 'Raison sociale': 'Agence Inconnue' });
  await phone.sees('SIRET introuvable');
  await phone.tap('Enregistrer');
  await phone.review('client-unknown-siret');
  expect(await driver.records('client')).toEqual([]);

  await phone.tap('Chercher par le nom');
  await phone.fill({ 'Nom et ville': 'exemple' });
  await phone.sees('Agence Exemple Voyages');
  await phone.review('company-search');
  await phone.tap(/Agence Exemple Voyages/);
  await expect(phone.field('Code postal')).toHaveValue('92100');

  await phone.fill({ SIRET: '123 456 782 00028' });
  await expect(phone.field('Raison sociale')).toHaveValue('Exemple Transport');
  await expect(phone.field('Adresse')).toHaveValue('8 Quai Fictif');
  await phone.sees('Numéro de TVA vérifié');
  await phone.review('client-known-siret');
  await phone.tap('Enregistrer');

  await expect
    .poll(() => driver.records('client'))
    .toMatchObject([
      { name: 'Exemple Transport', siretVerified: true, vatValid: true, legalForm: 'SAS' },
    ]);
});

test(
  'a company added offline with a wrong SIRET waits to be corrected, then syncs once',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const phone = await phoneOf(driver);
    await phone.tap('Clients');
    await phone.goOffline();
    await phone.tap('Nouveau client');
    await phone.tap('Entreprise');
    await phone.fill({
      SIRET: UNKNOWN_SIRET,
      'Raison sociale': 'Hôtel Exemple',
      Téléphone: '01 99 00 12 34',
    });
    await phone.sees('Vérification indisponible');
    await phone.tap('Enregistrer');
    await phone.sees('Réessayer maintenant');
    await phone.sees('Reste dû');
    await phone.review('client-unverified');
    await phone.tap('Retour');
    await phone.sees('Non vérifié');

    await phone.goOnline();
    await phone.tap(/1 à vérifier/);
    await phone.review('sync-refused');
    await phone.sees('SIRET introuvable');
    await phone.tap('Corriger le client');
    await phone.fill({ SIRET: A_HOTEL.siret });
    await phone.sees('SIRET vérifié');
    await phone.tap('Enregistrer');

    await expect
      .poll(() => driver.records('client'))
      .toMatchObject([{ siret: A_HOTEL.siret, siretVerified: true, phone: '+33199001234' }]);
  },
);

test('a company abroad is saved with its country, its terms and documents in English', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);
  await phone.tap('Clients');
  await phone.tap('Nouveau client');
  await phone.tap('Société étrangère');
  await phone.fill({
    'Raison sociale': 'Exemple Hellas',
    Adresse: '1 Odos',
    'Code postal': '105 57',
    Ville: 'Athènes',
    'Numéro de TVA': 'EL998877667',
  });
  await phone.tap('Enregistrer');
  await phone.sees('Choisissez le pays.');
  await phone.sees('Ce numéro de TVA est invalide');

  await phone.tap('Choisir le pays');
  await phone.review('country-picker');
  await phone.fill({ 'Chercher un pays': 'grece' });
  await phone.tap('Grèce');
  await phone.fill({ 'Numéro de TVA': 'el 998 877 666' });
  for (const control of [
    'Facturation et langue',
    'À réception',
    /Relances automatiques/,
    'Français et anglais',
  ])
    await phone.tap(control);
  await phone.tap('Enregistrer');
  await phone.sees('Indiquez l’adresse qui recevra les relances.');
  await phone.fill({ 'E-mail de facturation': 'billing@hellas.example' });
  await phone.review('client-foreign');
  await phone.tap('Enregistrer');

  await expect
    .poll(() => driver.records('client'))
    .toMatchObject([
      {
        address: { country: 'GR' },
        vatNumber: 'EL998877666',
        paymentTermsDays: 0,
        remindsAutomatically: true,
        language: 'en',
      },
    ]);
});

test('a client is found without accents, shows what they owe, and is deleted on every phone', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const hotel = await driver.addClient(A_HOTEL);
  await driver.addClient();
  await driver.addClient({ type: 'company', name: 'Agence Fictive', phone: null });
  const invoice = await driver.invoiceRide({ clientId: hotel.id, passengerName: 'Zoé Modèle' });
  const [phone, tablet] = [await phoneOf(driver), await phoneOf(driver)];
  for (const device of [phone, tablet]) {
    await device.tap('Clients');
    await device.sees(A_HOTEL.name);
  }
  await phone.review('clients');

  for (const typed of ['hotel', 'ETOILE', "l'etoile", '111 222 337']) {
    await phone.fill({ 'Chercher un client': 'personne' });
    await phone.sees('Aucun client trouvé');
    await phone.fill({ 'Chercher un client': typed });
    await phone.sees(A_HOTEL.name);
    await expect(phone.text('Anaïs Exemple')).toBeHidden();
  }
  await phone.tap(/Hôtel de l’Étoile/);
  for (const text of ['Reste dû sur 1 facture', 'Zoé Modèle', invoice.number])
    await phone.sees(text);
  await phone.review('client');

  await phone.tap('Supprimer ce client');
  await phone.review('client-deletion');
  await phone.tap('Supprimer');
  await phone.sees('Aucun client trouvé');
  await expect
    .poll(() => driver.must.getClient({ params: hotel }))
    .toMatchObject({ deletedAt: expect.any(String) });
  await tablet.goOnline();
  await expect(tablet.text(A_HOTEL.name)).toBeHidden();
  expect(await driver.records('invoice')).toMatchObject([{ clientName: A_HOTEL.name }]);
});

test('a ride’s client comes from the contacts or the register, with a warning on a duplicate', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addClient({ name: 'Mme C. Exemple', phone: '0639980042' });
  const phone = await phoneOf(driver);
  await phone.tap('Courses');
  await phone.tap('Nouvelle course');
  await phone.sees('Mme C. Exemple');
  await phone.review('client-field');

  await phone.tap('Nouveau client');
  await phone.tap('Choisir dans mes contacts');
  await phone.sees('« Mme C. Exemple » a le même téléphone');
  await phone.review('client-quick');
  await phone.tap('Ajouter ce client');

  await phone.tap(/^Client.+Camille Exemple/);
  await phone.review('client-picker');
  await phone.tap('Nouveau client');
  await phone.tap('C’est une entreprise');
  await phone.fill({ SIRET: A_HOTEL.siret });
  await phone.sees('SIRET vérifié');
  await phone.tap('Enregistrer');

  await expect(phone.control(/^Client.+Hôtel de l’Étoile/)).toBeVisible();
  await expect.poll(() => driver.records('client')).toHaveLength(3);
});

test('a client’s screen leads to all their rides and documents', async ({ server, phoneOf }) => {
  const driver = await server.aDriver();
  const oldest = await driver.invoiceRide({ pickup: 'Gare Montparnasse', inMinutes: -600 });
  await Promise.all(range(5).map(() => driver.invoiceRide()));
  const phone = await phoneOf(driver);
  await phone.tap('Clients');
  await phone.tap(/^Anaïs Exemple/);

  await phone.tap('Toutes ses courses');
  await expect(phone.control('Toutes ses courses')).toBeHidden();
  await phone.sees('Gare Montparnasse');
  await phone.review('client-rides');

  await phone.tap('Retour');
  await phone.tap('Tous ses documents');
  await expect(phone.control('Tous ses documents')).toBeHidden();
  await phone.sees(oldest.number);
  await phone.review('client-documents');
});
