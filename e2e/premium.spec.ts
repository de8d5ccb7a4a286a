import { subscribe } from '@vtc/server/test/support/subscribers';
import { EXTENDED, expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openSubscription(phone: Phone) {
  await phone.tap('Plus');
  await phone.tap(/^Abonnement/);
}

test('the fourth invoice of the month opens the paywall and takes no number, until the driver subscribes', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  for (let issued = 0; issued < 3; issued += 1) await driver.invoiceRide();
  await driver.addOrder({ clientId: (await driver.addClient({ name: 'Basile Exemple' })).id });
  const phone = await phoneOf(driver);

  await phone.tap(/Basile Exemple/);
  await phone.sees('Vos 3 factures gratuites du mois sont utilisées');
  await phone.tap('Facturer');
  await phone.sees('Passez à Premium pour facturer sans limite');
  await phone.sees('9,99 € par mois');
  await phone.review('paywall');
  expect(await driver.records('invoice')).toHaveLength(3);

  await phone.tap('Conditions d’utilisation');
  await phone.tap('Politique de confidentialité');
  const pages = await Promise.all(
    (await phone.handedOut()).map(async (url) => (await fetch(url)).text()),
  );
  expect(pages).toEqual([
    expect.stringContaining('<h1>Conditions d’utilisation</h1>'),
    expect.stringContaining('<h1>Politique de confidentialité</h1>'),
  ]);

  await phone.tap('S’abonner');
  await phone.sees('Premium est activé');
  await phone.tap('Facturer');
  await phone.sees('F-2027-0004');
});

test(
  'a purchase that never reached the server is completed at the next launch, for its buyer alone',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const phone = await phoneOf(await server.aDriver({ premium: false }));
    await openSubscription(phone);
    await phone.sees('Offre gratuite');
    await phone.review('subscription-free');

    await phone.tap('Voir l’offre Premium');
    await phone.page.route('**/v1/subscription/receipts', (route) => route.abort(), { times: 1 });
    await phone.tap('S’abonner');
    await phone.sees('Connexion impossible, réessayez');

    await phone.restart();
    await openSubscription(phone);
    await phone.sees('Prochain renouvellement le 15 avril 2027');
    await phone.tap('Gérer sur l’App Store');
    expect(await phone.handedOut()).toEqual(['https://apps.apple.com/account/subscriptions']);

    const other = await phoneOf(await server.aDriver({ premium: false }));
    await openSubscription(other);
    await other.tap('Restaurer mes achats');
    await other.sees('Cet abonnement a été souscrit pour un autre compte');
  },
);

test('a driver whose payment failed is warned, and keeps Premium after a restart with no network', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  await (await subscribe(server, driver)).undergoAndNotify('fail-payment');
  const phone = await phoneOf(driver);
  await openSubscription(phone);
  await phone.sees('Le dernier paiement a échoué');
  await phone.review('subscription-grace');

  await phone.goOffline();
  await phone.restart();
  await openSubscription(phone);
  await phone.sees('Actif jusqu’au 1er mai 2027');
});

test('the terms and the privacy notice can be read with no account', async ({
  server,
  phoneOf,
}) => {
  const phone = await phoneOf();
  await phone.sees('Recevoir un code');

  for (const [page, title] of [
    ['terms', 'Conditions d’utilisation'],
    ['privacy', 'confidentialité'],
  ]) {
    await phone.page.goto(`${server.url}/legal/${page}`);
    await phone.sees(title);
    await phone.review(`legal-${page}`);
  }
});
