import { expect, test } from './support/fixtures';

test('a driver signs in with the e-mailed code, is told of each mistake, and stays signed in', async ({
  server,
  phoneOf,
}) => {
  const { email } = await server.aDriver();
  const phone = await phoneOf();

  await phone.fill({ 'Adresse e-mail': 'pas une adresse' });
  await phone.tap('Recevoir un code');
  await phone.sees('Cette adresse e-mail est invalide');
  await phone.fill({ 'Adresse e-mail': email });
  await phone.review('sign-in');

  await phone.goOffline();
  await phone.tap('Recevoir un code');
  await phone.sees('Connexion impossible, réessayez');
  await expect(phone.field('Adresse e-mail')).toHaveValue(email);
  await phone.goOnline();
  await phone.tap('Recevoir un code');

  await phone.sees('Votre code');
  const code = await server.lastCodeFor(email);
  await phone.fill({ 'Code à 6 chiffres': code === '000000' ? '000001' : '000000' });
  await phone.tap('Se connecter');
  await phone.sees('Ce code est incorrect');
  await phone.review('sign-in-code');
  await phone.fill({ 'Code à 6 chiffres': code });
  await phone.tap('Se connecter');

  await expect(phone.control('Accueil')).toBeVisible();
  await phone.goOffline();
  await phone.restart();
  await expect(phone.control('Accueil')).toBeVisible();
  await phone.review('tabs');
});
