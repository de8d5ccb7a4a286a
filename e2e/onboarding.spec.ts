import { routes } from '@vtc/core/contract/routes';
import { EXTENDED, expect, test } from './support/fixtures';

test(
  'a micro-entrepreneur whom the register does not know yet is warned, corrected and let in',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ profile: null, premium: false });
    const phone = await phoneOf(driver);

    await phone.fill({ 'Votre SIRET': '12345678200015' });
    await phone.tap('Continuer');
    await phone.sees('Ce SIRET est invalide');
    await phone.fill({ 'Votre SIRET': '987 654 324 00019' });
    await phone.sees('SIRET introuvable');
    await phone.tap('Continuer');

    await phone.tap('Micro-entreprise');
    await expect(phone.field('Capital social')).toHaveCount(0);
    await phone.fill({
      'Prénom et nom': 'Karim Exemple',
      Adresse: '3 rue Fictive',
      'Code postal': '69002',
      Ville: 'Lyon',
      Téléphone: '06 39 98 00 02',
    });
    await phone.tap('Continuer');

    await phone.fill({ 'Prix au km': '1,8', 'Course minimum': '20 €', IBAN: 'FR76 9999' });
    await phone.tap('Terminer');
    await phone.sees('Cet IBAN est invalide');
    await phone.review('onboarding-billing-error');
    await phone.fill({ IBAN: 'fr41 99999 00001 0001234567k 27' });
    await phone.tap('Numérotation et conditions');
    await phone.fill({ 'Numéro de la prochaine facture': '124' });
    await phone.goOffline();
    await phone.tap('Terminer');
    await phone.sees('Connexion impossible, réessayez');

    await phone.goOnline();
    await phone.restart();
    await phone.tap('Continuer');
    await expect(phone.field('Prénom et nom')).toHaveValue('Karim Exemple');
    await phone.tap('Continuer');
    await phone.tap('Terminer');

    await expect(phone.control('Accueil')).toBeVisible();
    expect(await driver.must.getProfile()).toMatchObject({
      legalForm: 'ME',
      vatRate: 0,
      vatNumber: null,
      perKmRate: 1_80,
      iban: 'FR4199999000010001234567K27',
    });
    expect(await driver.invoiceRide()).toMatchObject({ number: 'F-2027-0124' });
  },
);

test(
  'an account can be deleted before onboarding is finished',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ profile: null, premium: false });
    const { accessToken } = await driver.newSession();
    const phone = await phoneOf(driver);

    await phone.tap('Supprimer mon compte');
    await phone.tap('Supprimer définitivement');

    await expect(phone.control('Recevoir un code')).toBeVisible();
    const profile = await server.call(routes.getProfile, {}, { accessToken });
    expect(profile.error).toMatchObject({ status: 401 });
  },
);
