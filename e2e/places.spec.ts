import { expect, test } from './support/fixtures';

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

test('a route that cannot be measured does not keep the previous route’s price', async ({
  server,
  phoneOf,
}) => {
  const phone = await phoneOf(await server.aDriver());
  await phone.tap('Nouvelle course');
  await phone.fill({ 'Prise en charge': 'Gare de Lyon, Paris', Destination: 'Aéroport d’Orly' });
  await expect(phone.field('Prix')).toHaveValue('35,20');

  await phone.fill({ Destination: 'Quai Fictif, Genève' });

  await phone.sees('Trajet non mesuré');
  await expect(phone.field('Prix')).toHaveValue('');
});

test('a duplicated ride is measured again when its route changes', async ({ server, phoneOf }) => {
  const driver = await server.aDriver();
  await driver.addOrder({ dropoff: 'Versailles', distanceMeters: 50_000, fare: 100_00 });
  const phone = await phoneOf(driver);
  await phone.tap('Courses');
  await phone.tap(/Anaïs Exemple/);
  await phone.tap('Dupliquer');

  await phone.fill({ Destination: 'Aéroport d’Orly' });

  await expect(phone.field('Prix')).toHaveValue('35,20');
});

test('offline, a recent route loses its metered price when its destination changes', async ({
  server,
  phoneOf,
}) => {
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
});

test('a distance typed in a resumed draft is kept when the route changes', async ({
  server,
  phoneOf,
}) => {
  const phone = await phoneOf(await server.aDriver());
  await phone.tap('Nouvelle course');
  await phone.fill({ Distance: '540' });
  await phone.tap('Retour');
  await phone.tap('Nouvelle course');

  await phone.fill({
    'Prise en charge': 'Gare de Lyon, Paris',
    Destination: 'Quai Fictif, Genève',
  });

  await phone.sees('Trajet non mesuré');
  await expect(phone.field('Distance')).toHaveValue('540');
});

test('offline, a resumed draft keeps its metered price until its route changes', async ({
  server,
  phoneOf,
}) => {
  const phone = await phoneOf(await server.aDriver());
  await phone.tap('Nouvelle course');
  await phone.fill({ 'Prise en charge': 'Gare de Lyon, Paris', Destination: 'Aéroport d’Orly' });
  await expect(phone.field('Prix')).toHaveValue('35,20');
  await phone.tap('Retour');
  await phone.goOffline();
  await phone.tap('Nouvelle course');
  await expect(phone.field('Prix')).toHaveValue('35,20');

  await phone.fill({ Destination: 'Versailles' });

  await expect(phone.field('Prix')).toHaveValue('');
});
