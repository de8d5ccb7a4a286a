import { randomUUID } from 'node:crypto';
import { testServer } from '@vtc/server/test/support/test-server';
import { chunk, range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { noNetwork, testPhone } from './support/test-phone';

const server = await testServer();
const driver = await server.aDriver();
// Four pages of the feed, of which the last two are stored together.
const clients = range(1_600).map((n) => ({
  id: randomUUID(),
  type: 'private',
  name: `Client ${n}`,
}));
for (const batch of chunk(clients, 200))
  await driver.must.addClientBatch({ body: { clients: batch } });

async function phoneWith(beforeLastPage: () => Promise<unknown>) {
  const phone = await testPhone(server, driver);
  let requests = 0;
  phone.fetch = async (url, init) => {
    requests += 1;
    if (requests === 4) await beforeLastPage();
    return fetch(url, init);
  };
  return phone;
}

const clientsOf = async (holder) => sortBy(await holder.records('client'), ['id']);

test('a first sync that is cut keeps every page that had arrived', async () => {
  const phone = await phoneWith(async () => {
    phone.fetch = noNetwork;
    await noNetwork();
  });
  await phone.sync();
  expect(phone.status).toMatchObject({ hasSynced: false, progress: { received: 1_500 } });

  phone.fetch = fetch;
  await phone.restart();
  await phone.sync();
  expect(await clientsOf(phone)).toEqual(await clientsOf(driver));
});

test('a record that changes between two pages ends in its later version', async () => {
  const { id } = clients[1_300];
  const phone = await phoneWith(() =>
    driver.must.changeClient({ params: { id }, body: { name: 'Camille Exemple' } }),
  );
  await phone.sync();

  const received = await clientsOf(phone);
  expect(received).toHaveLength(1_600);
  expect(received.find((client) => client.id === id).name).toBe('Camille Exemple');
});
