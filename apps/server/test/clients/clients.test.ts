import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { UNKNOWN_SIRET } from '../stand-ins/invented-companies';
import { A_HOTEL } from '../support/examples';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const startOutage = () => server.control('lookups/outage', {});
const endOutage = () => server.control('lookups/recovery', {});
afterEach(endOutage);

const IN_MONACO = { street: '1 avenue Fictive', postcode: '98000', city: 'Monaco', country: 'MC' };
const company = (fields = {}) => ({
  body: { id: randomUUID(), type: 'company', name: 'Agence Exemple', ...fields },
});

describe('saving a company', () => {
  test('the register confirms the SIRET and gives a branch its own address', async () => {
    const driver = await server.aDriver();

    const client = await driver.must.createClient(
      company({ siret: '123 456 782 00028', vatNumber: 'fr 11 123456782' }),
    );

    expect(client).toMatchObject({
      name: 'Agence Exemple',
      siret: '12345678200028',
      siretVerified: true,
      legalForm: 'SAS',
      address: { street: '8 Quai Fictif', postcode: '69002', city: 'Lyon', country: 'FR' },
      vatNumber: 'FR11123456782',
      vatValid: true,
    });
  });

  test('an address that the driver typed is kept', async () => {
    const driver = await server.aDriver();
    expect((await driver.addClient(A_HOTEL)).address).toEqual(A_HOTEL.address);
  });

  test('an unknown SIRET is refused, on a new client and on a changed one', async () => {
    const driver = await server.aDriver();
    const hotel = await driver.addClient(A_HOTEL);
    const body = { siret: UNKNOWN_SIRET };
    const refused = { status: 422, detail: 'SIRET introuvable' };

    expect(await refusalOf(driver.api.createClient(company(body)))).toMatchObject(refused);
    expect(await refusalOf(driver.api.changeClient({ params: hotel, body }))).toMatchObject(
      refused,
    );
    expect(await driver.records('client')).toEqual([hotel]);
  });

  test('a company abroad has a VAT number and no SIRET', async () => {
    const driver = await server.aDriver();
    const fields = { address: IN_MONACO, siret: UNKNOWN_SIRET, vatNumber: 'FR57000098761' };

    expect(await driver.must.createClient(company(fields))).toMatchObject({
      siret: null,
      vatValid: true,
    });
  });

  test('a company turned into a person loses its numbers, and nothing else', async () => {
    const driver = await server.aDriver();
    const hotel = await driver.addClient(A_HOTEL);

    const person = await driver.must.changeClient({ params: hotel, body: { type: 'private' } });

    expect(person).toEqual({
      ...hotel,
      type: 'private',
      siret: null,
      legalForm: null,
      siretVerified: false,
      siretCheckedAt: null,
    });
  });

  test('two devices that change different fields both win', async () => {
    const driver = await server.aDriver();
    const params = await driver.addClient(A_HOTEL);

    await Promise.all([
      driver.must.changeClient({ params, body: { paymentTermsDays: 15 } }),
      driver.must.changeClient({ params, body: { language: 'en' } }),
    ]);

    expect(await driver.must.getClient({ params })).toMatchObject({
      paymentTermsDays: 15,
      language: 'en',
    });
  });
});

describe('while the register and VIES are down', () => {
  test('a company is saved unverified, and checked once they are back', async () => {
    const driver = await server.aDriver();
    await startOutage();
    const known = await driver.must.createClient(
      company({ siret: A_HOTEL.siret, vatNumber: 'FR21111222337' }),
    );
    const unknown = await driver.must.createClient(company({ siret: UNKNOWN_SIRET }));
    await server.runJobs();
    expect(await driver.must.getClient({ params: known })).toMatchObject({
      siretVerified: false,
      siretCheckedAt: null,
      vatValid: null,
    });

    await endOutage();
    await server.setClock('2027-03-15T10:00:00Z');
    await server.runJobs();

    expect(await driver.must.getClient({ params: known })).toMatchObject({
      siretVerified: true,
      vatValid: true,
      address: { postcode: '75008' },
    });
    expect(await driver.must.getClient({ params: unknown })).toMatchObject({
      siretVerified: false,
      siretCheckedAt: expect.stringMatching(/^2027-03-15T10:0/),
    });
  });

  test('a retry of what was accepted gets the same answer, and the client can still be edited', async () => {
    const driver = await server.aDriver();
    const [request, options] = [
      company({ siret: UNKNOWN_SIRET }),
      { idempotencyKey: randomUUID() },
    ];
    await startOutage();
    const client = await driver.must.createClient(request, options);
    await endOutage();

    expect(await driver.must.createClient(request, options)).toEqual(client);
    expect(
      await driver.must.changeClient({ params: client, body: { name: 'Agence Fictive' } }),
    ).toMatchObject({ name: 'Agence Fictive', siretVerified: false });
  });
});

describe('deleting a client', () => {
  test('other devices learn of it, reminders stop, and a ride made offline still syncs', async () => {
    const driver = await server.aDriver();
    const client = await driver.addClient({ remindsAutomatically: true });

    await driver.must.deleteClient({ params: client });

    expect(await driver.records('client')).toMatchObject([
      { deletedAt: expect.any(String), remindsAutomatically: false },
    ]);
    expect(await driver.addOrder({ clientId: client.id })).toMatchObject({
      number: 'BC-2027-0001',
    });
  });

  test('six months on, only the clients that rides name are still kept', async () => {
    const driver = await server.aDriver();
    const [driven, neverDriven] = [await driver.addClient(A_HOTEL), await driver.addClient()];
    await driver.addOrder({ clientId: driven.id });
    for (const params of [driven, neverDriven]) await driver.must.deleteClient({ params });

    await server.setClock('2027-09-15T09:00:00Z');
    await server.runJobs();

    expect(await driver.records('client')).toMatchObject([{ name: A_HOTEL.name }]);
  });
});

test('another driver can neither read, change nor delete a client', async () => {
  const [driver, stranger] = [await server.aDriver(), await server.aDriver()];
  const params = await driver.addClient();

  for (const attempt of [
    stranger.api.getClient({ params }),
    stranger.api.changeClient({ params, body: { name: 'Autre' } }),
    stranger.api.deleteClient({ params }),
  ]) {
    expect(await refusalOf(attempt)).toMatchObject({ status: 404 });
  }
  expect(await driver.records('client')).toEqual([params]);
});
