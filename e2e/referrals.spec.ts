import { liveUntil, subscribe } from '@vtc/server/test/support/subscribers';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openReferrals(phone: Phone) {
  await phone.tap('Plus');
  await phone.tap(/^Parrainage/);
}

test('a code entered at sign-up earns a month once the new driver has paid for their first', async ({
  server,
  phoneOf,
}) => {
  const referrer = await phoneOf(await server.aDriver({ premium: false }));
  await openReferrals(referrer);
  await referrer.sees('0 mois gagné sur 7');
  await referrer.review('referral-locked');
  await referrer.tap('Obtenir mon code');
  await referrer.tap('S’abonner');
  await referrer.tap('Partager mon code');
  const [invitation] = await referrer.handedOut();
  const [code] = invitation.match(/\w{4}-\w{4}$/);

  const newcomer = await server.aDriver({ premium: false, profile: null });
  const referred = await phoneOf(newcomer);
  await referred.tap('J’ai un code de parrainage');
  await referred.fill({ 'Code de parrainage': '0000-0000' });
  await referred.sees('Ce code n’existe pas');
  await referred.review('referral-entry');
  await referred.fill({ 'Code de parrainage': code.toLowerCase() });
  await referred.sees('Code de parrainage enregistré');

  await subscribe(server, newcomer);
  await liveUntil(server, '2027-04-15');
  await referrer.restart();
  await openReferrals(referrer);
  await referrer.sees('1 mois gagné sur 7');
  await referrer.review('referral');
  await referrer.tap('Retour');
  await referrer.tap('Réglages');
  await referrer.sees(`Code ${code} 1 mois gagné sur 7`);
  await referrer.tap(/^Abonnement/);
  await referrer.sees('Actif jusqu’au 15 mai 2027');
});
