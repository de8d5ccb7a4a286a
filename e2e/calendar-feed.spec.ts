import { readCalendar } from '@vtc/server/test/support/read-calendar';
import { expect, test } from './support/fixtures';

test('a driver gives a calendar their private link, then revokes it', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  const order = await driver.addOrder({ inMinutes: 180 });
  const phone = await phoneOf(driver);
  await phone.tap('Plus');
  await phone.tap('Agenda');
  await phone.sees('Vos courses dans votre agenda');
  await phone.review('calendar-feed-off');

  await phone.tap('Créer mon lien privé');
  await phone.tap('Copier ou envoyer le lien');
  await phone.tap('Ajouter à Apple Calendrier');
  await phone.tap('Ajouter à Google Agenda');
  await phone.review('calendar-feed');

  const [url, apple, google] = await phone.handedOut();
  expect(await readCalendar(url)).toMatchObject([{ uid: order.id }]);
  expect(apple).toBe(url.replace('http:', 'webcal:'));
  expect(new URL(google).searchParams.get('cid')).toBe(apple);

  await phone.tap('Désactiver le lien');
  await phone.tap('Désactiver');
  await phone.sees('Créer mon lien privé');
  expect((await fetch(url)).status).toBe(404);
});
