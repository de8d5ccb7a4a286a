import { EXTENDED, expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** In UTC, an hour behind the driver's clock. */
const pendingTimes = ({ page }: Phone) =>
  expect.poll(() =>
    page.evaluate(() =>
      JSON.parse(localStorage.alarms ?? '[]').map(({ ringsAt }) => ringsAt.slice(11, 16)),
    ),
  );

test(
  'alerts follow an edit made offline and a cancellation made elsewhere, then open the ride',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver({ premium: false });
    await driver.addOrder({ scheduledAt: '2027-03-15T13:00:00Z' });
    const { id } = await driver.addOrder({ scheduledAt: '2027-03-15T18:00:00Z' });
    const phone = await phoneOf(driver);
    await phone.tap('Courses');
    await pendingTimes(phone).toEqual(['12:00', '17:00']);

    await phone.goOffline();
    await phone.tap(/14:00/);
    await phone.tap('Modifier');
    await phone.fill({ Heure: '15:30' });
    await phone.tap('Enregistrer');
    await pendingTimes(phone).toEqual(['13:30', '17:00']);
    await phone.sees('Auparavant prévue');
    await phone.tap('Retour');

    await driver.must.advanceOrder({ params: { id }, body: { type: 'cancel' } });
    await phone.goOnline();
    await pendingTimes(phone).toEqual(['13:30']);

    await server.setClock('2027-03-15T13:30:00Z');
    await phone.goOnline();
    await phone.tap(/Prise en charge à 15:30. Anaïs Exemple · Gare de Lyon/);
    await phone.sees('BC-2027-0001');
  },
);

test('alerts need the permission, take the chosen lead time, and end at sign-out', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addOrder({ scheduledAt: '2027-03-16T05:00:00Z' });
  const phone = await phoneOf(driver);
  await phone.sees('Nouvelle course');
  await phone.page.evaluate(() => localStorage.setItem('pushDenied', '1'));
  await phone.restart();
  await phone.tap('Plus');
  await phone.tap('Rappels avant course');
  await pendingTimes(phone).toEqual([]);

  await phone.tap('Activer les notifications');
  await pendingTimes(phone).toEqual(['04:00']);
  await phone.tap('Aucun rappel');
  await pendingTimes(phone).toEqual([]);
  await phone.tap(/^30\smin/);
  await pendingTimes(phone).toEqual(['04:30']);
  await phone.sees('Demain à 05:30');
  await phone.review('pickup-alerts');

  await phone.tap('Retour');
  await phone.tap(/^Réglages/);
  await phone.tap('Se déconnecter');
  await phone.tap('Me déconnecter');
  await pendingTimes(phone).toEqual([]);
});
