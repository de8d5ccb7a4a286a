import { readXml } from '../stand-ins/platform/flow-rules';
import { aBillingDriver } from './billing';
import { A_HOTEL } from './examples';
import type { ScratchServer } from './scratch-server';

export const A_BELGIAN_AGENCY = {
  type: 'company',
  name: 'Agence Exemple',
  vatNumber: 'BE0999999922',
  address: { street: '1 rue Fictive', postcode: '1000', city: 'Bruxelles', country: 'BE' },
} as const;

export const A_SWISS_AGENCY = {
  type: 'company',
  name: 'Exemple & <Fils> Voyages SA',
  vatNumber: 'CHE999999996',
  address: { street: '1 quai Fictif', postcode: '1201', city: 'Genève', country: 'CH' },
} as const;

/** A driver who has opted in to the platform, and has the hotel as a client. */
export async function aConnectedDriver(
  server: ScratchServer,
  { vatReturns = 'quarterly', profile = {} } = {},
) {
  const driver = await aBillingDriver(server, { profile });
  const driverId = driver.id;
  await driver.must.connectPlatform({ body: { vatReturns } });
  await driver.must.registerDeviceToken({ body: { platform: 'ios', token: driverId } });
  const hotel = await driver.addClient(A_HOTEL);
  const transmissions = () => driver.records('transmission');

  return {
    ...driver,
    hotel,
    transmissions,
    invoiceHotel: (fields = {}) => driver.invoiceRide({ clientId: hotel.id, ...fields }),
    transmissionOf: async ({ id }) => (await transmissions()).find((each) => each.id === id),
    flows: async () =>
      (await server.control('platform/flows')).filter((flow) => flow.driverId === driverId),
    answer: ({ number }, status) =>
      server.control('platform/statuses', { driverId, number, ...status }),
    pushes: () => server.control('push/collect', { token: driverId }),
  };
}

export const reportIn = ({ base64 }) => readXml(base64).Report;

export const statusIn = ({ base64 }) =>
  readXml(base64).CrossDomainAcknowledgementAndResponse.AcknowledgementDocument
    .ReferenceReferencedDocument;

/** A status's amounts, as `[rate, amount]`. */
export const collectedIn = (flow) =>
  statusIn(flow).SpecifiedDocumentStatus.SpecifiedDocumentCharacteristic.map((part) => [
    part.ValuePercent,
    part.ValueAmount.text,
  ]);
