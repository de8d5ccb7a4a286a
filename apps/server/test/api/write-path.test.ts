import { randomUUID } from 'node:crypto';
import { routes } from '@vtc/core/contract/routes';
import { expect, test } from 'vitest';
import { A_COMPANY_PROFILE, A_PASSENGER } from '../support/examples';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const aNewClient = () => ({ body: { id: randomUUID(), ...A_PASSENGER } });

test('a write sent several times under one key happens once, and each gets its answer', async () => {
  const driver = await server.aDriver();
  const request = aNewClient();

  const answers = await Promise.all(
    [1, 2, 3].map(() => driver.must.createClient(request, { idempotencyKey: 'one' })),
  );

  const [client, ...others] = await driver.records('client');
  expect(others).toEqual([]);
  expect(answers).toEqual([client, client, client]);
});

test('a key belongs to one request of one driver', async () => {
  const [driver, other] = await Promise.all([server.aDriver(), server.aDriver()]);
  const options = { idempotencyKey: 'shared' };
  await driver.must.createClient(aNewClient(), options);

  expect(await refusalOf(other.api.createClient(aNewClient(), options))).toBeUndefined();
  expect(await refusalOf(driver.api.createClient(aNewClient(), options))).toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('a write that is refused midway leaves nothing of what it had begun', async () => {
  const driver = await server.aDriver();
  await driver.invoiceRide();
  const before = await driver.must.getProfile();

  const body = { ...A_COMPANY_PROFILE, legalName: 'Autre Exemple', nextInvoiceNumber: 50 };

  expect(await refusalOf(driver.api.saveProfile({ body }))).toMatchObject({
    code: 'numbering_started',
  });
  expect(await driver.must.getProfile()).toEqual(before);
});

test('bad input is refused in French, naming its field', async () => {
  const driver = await server.aDriver();

  const problem = await refusalOf(
    driver.api.createClient({ body: { ...aNewClient().body, name: ' \u0000' } }),
  );

  expect(problem).toMatchObject({
    status: 422,
    errors: [{ field: 'name', message: 'Indiquez le nom du client.' }],
  });
});

test('the change feed gives what changed after the cursor, and nothing of another driver', async () => {
  const [driver, other] = await Promise.all([server.aDriver(), server.aDriver()]);
  const { id } = await driver.addClient();
  await driver.addClient();
  const { cursor } = await driver.must.listChanges();

  await other.addClient();
  const record = await driver.must.changeClient({ params: { id }, body: { name: 'Nouveau Nom' } });

  const { changes } = await driver.must.listChanges({ query: { after: cursor } });
  expect(changes).toEqual([{ kind: 'client', id, record }]);
});

test('every route of the contract is served, and described in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const described = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);

  expect(described.sort()).toEqual(Object.keys(routes).sort());
  expect(
    Object.values(routes).filter(
      ({ method, path }) => !server.http.hasRoute({ method, url: path }),
    ),
  ).toEqual([]);
});
