import { unzipped } from '@vtc/server/test/support/archives';
import { subscribe } from '@vtc/server/test/support/subscribers';
import { EXTENDED, expect, test } from './support/fixtures';

const SUBSCRIPTION_WARNING = 'résiliez-le dans l’App Store ou Google Play';

/** Runs in the page: whether any file that the app keeps on the device holds this text. */
async function isOnDevice(text) {
  async function holds(entry) {
    if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(text);
    for await (const child of entry.values()) if (await holds(child)) return true;
    return false;
  }
  return (
    JSON.stringify(localStorage).includes(text) || holds(await navigator.storage.getDirectory())
  );
}

test('a driver takes a free copy, deletes the account and leaves nothing on the phone', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  await driver.invoiceRide();
  const phone = await phoneOf(driver);
  await phone.tap(/^Plus/);
  await phone.tap('Réglages');
  await phone.sees('Intégrité des factures');
  await phone.review('settings');
  await phone.tap('Supprimer le compte');

  await phone.sees('jusqu’au 31 décembre 2037');
  await phone.sees('Votre dernière facture : F-2027-0001.');
  await expect(phone.text(SUBSCRIPTION_WARNING)).toHaveCount(0);
  await phone.review('delete-account');
  const copy = await phone.sharedFile(() => phone.tap('Télécharger mes données'));
  expect(Object.keys(unzipped(copy.bytes))).toEqual(
    expect.arrayContaining(['clients.csv', 'courses.csv', 'pdf/F-2027-0001.pdf']),
  );

  await phone.goOffline();
  await phone.tap('Supprimer mon compte');
  await phone.review('delete-account-question');
  await phone.tap('Supprimer définitivement');
  await phone.sees('Connexion impossible, réessayez');
  expect(await phone.page.evaluate(isOnDevice, 'Gare de Lyon')).toBe(true);

  await phone.goOnline();
  await phone.tap('Supprimer mon compte');
  await phone.tap('Supprimer définitivement');
  await phone.sees('Votre compte est supprimé.');

  for (const text of ['Gare de Lyon', driver.email])
    expect(await phone.page.evaluate(isOnDevice, text), text).toBe(false);
  expect((await server.mailTo(driver.email))[0].text).toContain('F-2027-0001');
  expect((await driver.newSession()).driverId).not.toBe(driver.id);
});

test(
  'a subscriber is warned that deleting the account does not cancel the subscription',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ premium: false });
    await subscribe(server, driver);
    const phone = await phoneOf(driver);

    await phone.tap(/^Plus/);
    await phone.tap('Réglages');
    await phone.tap('Supprimer le compte');

    await phone.sees(SUBSCRIPTION_WARNING);
  },
);
