import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import { sortBy } from 'es-toolkit';
import { EXTENDED, expect, test } from './support/fixtures';

test('a ride is repeated a hundred times offline, at the same hour in summer, and only once', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  await driver.addOrder({ scheduledAt: '2027-03-22T05:30:00Z' });
  const phone = await phoneOf(driver);
  await phone.tap('Courses');
  await phone.goOffline();

  async function repeatOnWorkingDays() {
    await phone.tap(phone.control(/06:30.*Anaïs Exemple/).first());
    await phone.tap('Répéter');
    for (const day of ['Mardi', 'Mercredi', 'Jeudi', 'Vendredi']) await phone.tap(day);
    await phone.fill({ 'Jusqu’au': '2029-01-01' });
    await phone.sees('plus de 200 courses');
    await phone.fill({ 'Jusqu’au': '2027-08-09' });
  }

  await repeatOnWorkingDays();
  await phone.sees('lun. 9 août à 06:30');
  await phone.review('repeat-order');
  await phone.tap(/Créer 100\scourses/);
  await phone.sees(/100\scourses créées/);

  await repeatOnWorkingDays();
  await phone.sees('Toutes ces courses existent déjà.');
  await expect(phone.control('Créer les courses')).toBeDisabled();

  await phone.goOnline();
  const pickupTimes = async () =>
    (await driver.records('order')).map(
      ({ scheduledAt }) => wallTimeAt(scheduledAt, 'Europe/Paris').time,
    );
  await expect.poll(pickupTimes, { timeout: 60_000 }).toEqual(Array(101).fill('06:30'));
});

test(
  'cancelling a ride can also cancel its later repeats, without a fee on them',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const { id: clientId } = await driver.addClient();
    for (const day of ['16', '17', '18'])
      await driver.addOrder({ clientId, scheduledAt: `2027-03-${day}T05:30:00Z` });
    const phone = await phoneOf(driver);
    await phone.tap('Courses');
    await phone.fill({ 'Rechercher une course': 'BC-2027-0001' });
    await expect(phone.control(/Anaïs Exemple/)).toHaveCount(1);
    await phone.tap(/Anaïs Exemple/);

    await phone.tap('Annuler la course');
    await phone.fill({ 'Frais d’annulation': '20' });
    await phone.tap(/Annuler aussi 2\scourses identiques/);
    await phone.review('cancel-repeats');
    await phone.tap('Confirmer l’annulation');

    const readOrders = async () => sortBy(await driver.records('order'), ['scheduledAt']);
    await expect.poll(readOrders).toMatchObject([
      { status: 'cancelled', cancellationFee: 20_00 },
      { status: 'cancelled', cancellationFee: null },
      { status: 'cancelled', cancellationFee: null },
    ]);
  },
);

test(
  'Courses collapses a long series of future rides, so that today’s come first',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.addOrder({ inMinutes: 90 });
    for (const day of ['16', '17', '18', '19'])
      await driver.addOrder({ scheduledAt: `2027-03-${day}T05:30:00Z` });
    const phone = await phoneOf(driver);

    await phone.tap('Courses');
    await expect(phone.control(/Anaïs Exemple/)).toHaveCount(1);
    await phone.review('orders-collapsed');
    await phone.tap(/4\scourses à partir de demain/);

    await expect(phone.control(/Anaïs Exemple/)).toHaveCount(5);
  },
);

test('a cancelled repeat can be booked again', EXTENDED, async ({ server, phoneOf }) => {
  const driver = await server.aDriver();
  const { clientId } = await driver.addOrder({ scheduledAt: '2027-03-16T05:30:00Z' });
  const { id } = await driver.addOrder({ clientId, scheduledAt: '2027-03-23T05:30:00Z' });
  await driver.must.advanceOrder({ params: { id }, body: { type: 'cancel' } });
  const phone = await phoneOf(driver);
  await phone.tap('Courses');
  await phone.fill({ 'Rechercher une course': 'BC-2027-0001' });
  await expect(phone.control(/Anaïs Exemple/)).toHaveCount(1);
  await phone.tap(/Anaïs Exemple/);
  await phone.tap('Répéter');
  await expect(phone.control(/Créer 3\scourses/)).toBeVisible();

  await phone.tap(/Recréer 1\scourse annulée/);

  await expect(phone.control(/Créer 4\scourses/)).toBeVisible();
  await phone.review('repeat-cancelled');
});
