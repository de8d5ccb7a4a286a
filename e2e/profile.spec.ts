import { EXTENDED, expect, test } from './support/fixtures';
import { pauseLocalDatabase } from './support/local-database';

const EDITS = {
  Entreprise: { 'Nom commercial': 'Prestige Exemple' },
  Tarifs: { 'Tarif horaire d’attente': '40' },
  'Compte bancaire': { IBAN: 'FR41 9999 9000 0100 0123 4567 K27' },
  Véhicule: { 'Modèle et couleur': 'Berline noire', Immatriculation: 'ab-123-cd' },
  'Registre des VTC': { 'Numéro au registre des VTC': 'evtc 075 27 0002' },
  Assurance: { 'Numéro du contrat': 'RC-0002' },
  Médiateur: {
    'Nom du médiateur': 'Médiation Exemple',
    'Adresse postale': '4 rue Fictive, Paris',
    'Site internet': 'mediation.example',
  },
  'Conditions de transport': { 'Vos conditions générales': 'Bagages compris.' },
  TVA: {},
};

test('the profile is finished from Plus with no network, and keeps what another device changed', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.review('more');
  await phone.tap(/^Profil/);
  await phone.review('profile');
  await phone.goOffline();
  await driver.must.changeProfile({ body: { minFare: 30_00 } });

  for (const [position, [part, values]] of Object.entries(EDITS).entries()) {
    await phone.tap(new RegExp(`^${part}`));
    await phone.fill(values);
    await phone.review(`profile-part-${position}`);
    await phone.tap('Enregistrer');
  }
  await phone.tap(/^Entreprise/);
  await phone.tap('Micro-entreprise');
  await phone.tap('Enregistrer');
  await phone.tap(/^Numérotation/);
  await phone.fill({ 'Numéro de la prochaine facture': '57' });
  await phone.review('profile-numbering');
  await phone.goOnline();
  await phone.tap('Enregistrer');

  await phone.sees('Votre prochaine facture sera la F-2027-0057.');
  expect(await driver.must.getProfile()).toMatchObject({
    tradeName: 'Prestige Exemple',
    legalForm: 'ME',
    shareCapital: null,
    rcsCity: null,
    waitingRate: 40_00,
    minFare: 30_00,
    iban: 'FR4199999000010001234567K27',
    vehicle: { plate: 'AB-123-CD' },
    vtcRegistration: 'EVTC075270002',
    insurance: { policyNumber: 'RC-0002' },
    mediator: { website: 'mediation.example' },
    carriageTerms: 'Bagages compris.',
  });
});

test('signing out warns of unsent work, and the next account inherits nothing', async ({
  server,
  phoneOf,
}) => {
  const [driver, next] = [
    await server.aDriver(),
    await server.aDriver({ profile: { legalName: 'Autre Exemple' } }),
  ];
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.tap('Réglages');
  await phone.goOffline();
  await phone.tap('Conditions de transport');
  await phone.fill({ 'Vos conditions générales': 'Jamais envoyées.' });
  await phone.tap('Enregistrer');

  await phone.tap('Se déconnecter');
  await phone.sees(/1\smodification n’existe que sur ce téléphone/);
  await phone.review('sign-out');
  await phone.tap('Me déconnecter quand même');
  await phone.fill({ 'Adresse e-mail': next.email });
  await phone.goOnline();
  await phone.tap('Recevoir un code');
  await phone.sees('Votre code');
  await phone.fill({ 'Code à 6 chiffres': await server.lastCodeFor(next.email) });
  await phone.tap('Se connecter');

  await phone.tap('Plus');
  await phone.sees('Autre Exemple');
  await phone.tap('Synchronisation');
  await phone.sees('Tout est à jour');
  expect((await next.must.getProfile()).carriageTerms).not.toBe('Jamais envoyées.');
});

test(
  'another SIREN is refused beside its field once an invoice exists',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.invoiceRide();
    const phone = await phoneOf(driver);
    await phone.tap('Plus');
    await phone.tap(/^Profil/);
    await phone.tap(/^Entreprise/);

    await phone.fill({ SIRET: '987 654 324 00019' });
    await phone.tap('Enregistrer');

    await phone.sees('Vos factures portent un autre SIREN.');
    await phone.review('business-other-siren');
  },
);

test(
  'the SIREN cannot be edited before the invoices are read',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const phone = await phoneOf(await server.aDriver());
    await phone.tap('Plus');
    await phone.tap(/^Profil/);
    await expect(phone.control(/^Entreprise/)).toBeVisible();
    const resumeLocalDatabase = await pauseLocalDatabase(phone.page);

    await phone.tap(/^Entreprise/);
    await expect(phone.field('Chargement')).toBeVisible();
    await expect(phone.field('SIRET')).toBeHidden();
    await phone.review('loading');

    await resumeLocalDatabase();
    await expect(phone.field('SIRET')).toBeVisible();
  },
);

test('a switch to VAT can be moved to a later date', EXTENDED, async ({ server, phoneOf }) => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  await driver.must.changeVatRegime({ body: { since: '2027-03-10', vatRate: 10_00 } });
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.tap(/^Profil/);
  await phone.tap(/^TVA/);
  await phone.tap('Changer de régime');

  await phone.fill({ 'À partir des courses du': '2027-04-01' });
  await phone.tap('Le reporter à la date choisie');
  await phone.review('vat-regime-moved');
  await phone.tap('Enregistrer');

  await expect
    .poll(async () => (await driver.must.getProfile()).vatRegimes)
    .toEqual([
      { since: null, vatRate: 0 },
      { since: '2027-04-01', vatRate: 10_00 },
    ]);
});
