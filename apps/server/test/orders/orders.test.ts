import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { errorCodes, refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a booked ride is confirmed, numbered, and sent to the other phones of its driver', async () => {
  const driver = await server.aDriver();
  const order = await driver.addOrder({ inMinutes: 120, pickup: '  Gare\u0000 du   Nord ' });

  expect(order).toMatchObject({
    status: 'confirmed',
    number: 'BC-2027-0001',
    pickup: 'Gare du Nord',
    priceBasis: 'net',
  });
  expect(await driver.must.getOrder({ params: { id: order.id } })).toEqual(order);
  expect(await driver.records('order')).toEqual([order]);
});

test('orders sent at the same moment take consecutive numbers', async () => {
  const driver = await server.aDriver();
  const orders = await Promise.all(Array.from({ length: 6 }, () => driver.addOrder()));
  expect(orders.map(({ number }) => number).sort()).toEqual(
    [1, 2, 3, 4, 5, 6].map((sequence) => `BC-2027-000${sequence}`),
  );
});

test.each([
  ['that syncs after the ride', '2027-03-10T08:00:00.000Z', '2027-03-10T08:05:00.000Z'],
  ['whose phone is a year ahead', '2028-03-15T09:00:00.000Z', '2028-03-15T12:00:00.000Z'],
  ['whose phone has lost the date', '1970-01-01T00:03:00.000Z', '2027-03-16T12:00:00.000Z'],
])('an order %s is confirmed with its own booking time', async (_, bookedAt, scheduledAt) => {
  const driver = await server.aDriver();
  await driver.addOrder({ bookedAt, scheduledAt });

  expect(await driver.records('order')).toMatchObject([
    {
      status: 'confirmed',
      number: 'BC-2027-0001',
      bookedAt,
      receivedAt: expect.stringMatching(/^2027-03-15T09/),
    },
  ]);
});

test('an order for a client whom another phone has deleted is kept, and brings the client back', async () => {
  const driver = await server.aDriver();
  const client = await driver.addClient();
  await driver.must.deleteClient({ params: { id: client.id } });

  await driver.addOrder({ clientId: client.id });

  expect(await driver.records('client')).toEqual([client]);
});

test('a ride keeps the client who was invoiced its deposit', async () => {
  const driver = await server.aDriver();
  const { id } = await driver.addOrder({ inMinutes: 120 });
  await driver.must.issueDepositInvoice({ body: { id: randomUUID(), orderId: id, gross: 11_00 } });
  const body = { clientId: (await driver.addClient({ name: 'Paul Exemple' })).id };

  expect(await refusalOf(driver.api.changeOrder({ params: { id }, body }))).toMatchObject({
    code: 'client_fixed_by_deposit',
  });
});

test('two phones that edit different fields both win, and neither moves the booking time', async () => {
  const driver = await server.aDriver();
  const order = await driver.addOrder({ inMinutes: 120 });
  const params = { id: order.id };
  const scheduledAt = '2027-03-15T14:00:00.000Z';

  await Promise.all([
    driver.must.changeOrder({ params, body: { scheduledAt, bookedAt: '2027-01-01T00:00:00Z' } }),
    driver.must.changeOrder({ params, body: { notes: 'Siège bébé', status: 'invoiced' } }),
  ]);

  expect(await driver.must.getOrder({ params })).toEqual({
    ...order,
    scheduledAt,
    previousTimes: [order.scheduledAt],
    notes: 'Siège bébé',
  });
});

test('a draft takes its number when confirmed, and only a draft can be deleted', async () => {
  const driver = await server.aDriver();
  const dropped = await driver.addOrder({ inMinutes: 120, draft: true });
  const params = { id: (await driver.addOrder({ inMinutes: 120, draft: true })).id };

  await driver.must.deleteDraftOrder({ params: { id: dropped.id } });
  const confirmed = await driver.must.advanceOrder({
    params,
    body: { type: 'confirm', bookedAt: '2027-03-15T09:30:00.000Z' },
  });

  expect(confirmed).toMatchObject({ status: 'confirmed', number: 'BC-2027-0001' });
  expect(await refusalOf(driver.api.deleteDraftOrder({ params }))).toMatchObject({
    status: 422,
    detail: 'Cette course est déjà confirmée.',
  });
  expect(await driver.records('order')).toEqual([confirmed]);
});

test('bad input is refused in French and takes no number', async () => {
  const driver = await server.aDriver();

  await expect(driver.addOrder({ fare: 0 })).rejects.toThrow('supérieur à zéro');
  await expect(driver.addOrder({ fare: -5_00 })).rejects.toThrow('supérieur à zéro');
  await expect(driver.addOrder({ dropoff: '' })).rejects.toThrow('Indiquez la destination.');
  await expect(driver.addOrder({ passengers: 0 })).rejects.toThrow('au moins un passager');

  expect((await driver.addOrder()).number).toBe('BC-2027-0001');
});

test('a driver reaches neither the orders nor the clients of another', async () => {
  const [owner, other] = await Promise.all([server.aDriver(), server.aDriver()]);
  const { id, clientId } = await owner.addOrder({ draft: true });
  const ownOrder = await other.addOrder();

  const results = await Promise.all([
    other.api.getOrder({ params: { id } }),
    other.api.changeOrder({ params: { id }, body: { fare: 1_00 } }),
    other.api.advanceOrder({ params: { id }, body: { type: 'cancel' } }),
    other.api.deleteDraftOrder({ params: { id } }),
    other.api.changeOrder({ params: { id: ownOrder.id }, body: { clientId } }),
  ]);

  expect(errorCodes(results)).toEqual([...Array(4).fill('order_not_found'), 'client_not_found']);
  await expect(other.addOrder({ clientId })).rejects.toThrow('client_not_found');
});
