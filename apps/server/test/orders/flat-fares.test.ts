import { expect, test } from 'vitest';
import { aFlatFare } from '../support/flat-fares';
import { errorCodes } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a flat fare reaches the driver’s phones as it is created, changed and deleted', async () => {
  const driver = await server.aDriver();
  const client = await driver.addClient();
  const flatFare = await driver.must.createFlatFare(aFlatFare({ clientId: client.id }));
  const params = { id: flatFare.id };

  await driver.must.changeFlatFare({ params, body: { fare: 65_00 } });
  expect(await driver.records('flatFare')).toEqual([{ ...flatFare, fare: 65_00 }]);

  await driver.must.deleteFlatFare({ params });
  await driver.must.deleteFlatFare({ params });
  expect(await driver.records('flatFare')).toEqual([]);
});

test('a deleted client’s fares go with them, and general fares stay', async () => {
  const driver = await server.aDriver();
  const { id: clientId } = await driver.addClient();
  const general = await driver.must.createFlatFare(aFlatFare());
  await driver.must.createFlatFare(aFlatFare({ clientId }));

  await driver.must.deleteClient({ params: { id: clientId } });
  const late = await driver.api.createFlatFare(aFlatFare({ clientId }));

  expect(errorCodes([late])).toEqual(['client_not_found']);
  expect(await driver.records('flatFare')).toEqual([general]);
});

test('a fare needs a price and two places', async () => {
  const driver = await server.aDriver();
  const attempts = [{ fare: 0 }, { dropoff: ' ' }].map((fields) =>
    driver.api.createFlatFare(aFlatFare(fields)),
  );
  expect(errorCodes(await Promise.all(attempts))).toEqual(['invalid_input', 'invalid_input']);
});

test('another driver’s fares and clients are out of reach', async () => {
  const [driver, other] = await Promise.all([server.aDriver(), server.aDriver()]);
  const flatFare = await driver.must.createFlatFare(aFlatFare());
  const client = await driver.addClient();
  const params = { id: flatFare.id };

  const attempts = [
    await other.api.changeFlatFare({ params, body: { fare: 1_00 } }),
    await other.api.createFlatFare(aFlatFare({ clientId: client.id })),
  ];
  await other.api.deleteFlatFare({ params });

  expect(errorCodes(attempts)).toEqual(['flat_fare_not_found', 'client_not_found']);
  expect(await driver.records('flatFare')).toEqual([flatFare]);
});
