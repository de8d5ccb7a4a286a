import { EXTENDED, expect, test } from './support/fixtures';

test('recent places are offered offline, and a suggested place brings the distance', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addOrder({ pickup: 'Gare de Lyon, Paris', dropoff: '8 avenue Fictive, Paris' });
  const phone = await phoneOf(driver);
  await phone.tap('Nouvelle course');

  await phone.goOffline();
  await phone.tap(phone.field('Prise en charge'));
  await phone.tap('Gare de Lyon, Paris');
  await phone.goOnline();
  await phone.fill({ Destination: 'orly' });
  await phone.sees('Aéroport de Paris-Orly (ORY)');
  await phone.review('place-suggestions');
  await phone.tap('Aéroport de Paris-Orly (ORY)');

  await expect(phone.field(/^Distance/)).toHaveValue(/^17,\d+$/);
  await phone.sees(/^Estimation à vérifier/);
});

test(
  'offline, a recent route loses its metered price when its destination changes',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.addOrder({ distanceMeters: 50_000, fare: 100_00 });
    const phone = await phoneOf(driver);
    await phone.tap('Nouvelle course');
    await phone.goOffline();
    await phone.tap('Anaïs Exemple');
    await phone.tap(/Gare de Lyon/);
    await phone.sees('Trajet non mesuré');
    await expect(phone.field('Prix')).toHaveValue('100,00');

    await phone.fill({ Destination: 'Versailles' });

    await expect(phone.field('Prix')).toHaveValue('');
  },
);
