import { expect, test } from './support/fixtures';

test('a new driver goes from sign-in, through an empty dashboard, to a shared first invoice', async ({
  server,
  phoneOf,
}) => {
  const email = `${crypto.randomUUID().slice(0, 8)}@driver.example`;
  const phone = await phoneOf();
  await phone.fill({ 'Adresse e-mail': email });
  await phone.tap('Recevoir un code');
  await phone.sees('Votre code');
  await phone.fill({ 'Code à 6 chiffres': await server.lastCodeFor(email) });
  await phone.tap('Se connecter');

  await phone.fill({ 'Votre SIRET': '123 456 782 00010' });
  await phone.sees('Exemple Transport');
  await phone.review('onboarding-siret');
  await phone.tap('Continuer');
  await expect(phone.field('Code postal')).toHaveValue('75001');
  await phone.fill({
    'Capital social': '1 000',
    'Ville du RCS': 'Paris',
    Téléphone: '06 39 98 00 01',
  });
  await phone.review('onboarding-business');
  await phone.tap('Continuer');
  await expect(phone.field('Numéro de TVA')).toHaveValue('FR11123456782');
  await phone.fill({
    'Prix au km': '2',
    'Course minimum': '25',
    IBAN: 'FR76 9999 9000 0112 3456 7890 152',
  });
  await phone.review('onboarding-billing');
  await phone.tap('Terminer');

  await phone.sees('Créez votre premier bon de commande');
  await phone.sees(/^0,00\s€$/);

  await phone.tap('Nouvelle course');
  await phone.tap(/Nouveau client/);
  await phone.fill({ Nom: 'Anaïs Exemple', Téléphone: '06 39 98 00 12' });
  await phone.tap('Ajouter ce client');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.fill({
    'Prise en charge': '3 rue Fictive',
    Destination: '9 quai Imaginaire',
    Distance: '20',
  });
  await phone.tap('Enregistrer');
  await phone.tap('Terminer la course');
  await phone.tap('Facturer');
  await phone.fill({
    Assureur: 'Assurances Exemple',
    'Adresse de l’assureur': 'Niort',
    'Numéro du contrat': 'RC-1',
  });
  await phone.tap('Enregistrer');
  await phone.tap('Facturer');

  await phone.sees('F-2027-0001');
  await expect(phone.field('Total TTC')).toContainText('44,00');
  const { name, bytes } = await phone.sharedFile(() => phone.tap('Partager'));
  expect(name).toBe('F-2027-0001.pdf');
  expect(bytes.toString('latin1')).toMatch(/^%PDF.*factur-x\.xml/s);
});
