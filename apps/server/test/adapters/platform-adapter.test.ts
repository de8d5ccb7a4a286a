import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { err, ok } from 'neverthrow';
import { expect, onTestFinished, test } from 'vitest';
import { afnorPlatform } from '../../src/adapters/platform/afnor-platform';
import { readLifecycle } from '../../src/adapters/platform/read-lifecycle';
import { directoryLine, startStandInPlatform } from '../stand-ins/platform/stand-in-platform';
import { A_HOTEL } from '../support/examples';
import { OUTAGES } from '../support/local-service';
import { succeed } from '../support/test-driver';

const AN_INVOICE = {
  syntax: 'Factur-X',
  name: 'F-2027-0001',
  trackingId: 'first',
  content: Buffer.from('%PDF-1.7'),
};

async function aPlatform(options = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'vtc-platform-'));
  const standIn = await startStandInPlatform(folder);
  onTestFinished(() => standIn.service.close().then(() => rm(folder, { recursive: true })));
  const driverId = randomUUID();
  const session = afnorPlatform({ ...standIn.options, ...options }).actingFor(driverId);
  return { ...standIn, driverId, session };
}

test('a posted flow arrives whole, and is found again by its tracking id', async () => {
  const { session, received } = await aPlatform();

  const flowId = await succeed(session.postFlow(AN_INVOICE));

  expect(await received()).toMatchObject([
    { flowSyntax: 'Factur-X', name: 'F-2027-0001.pdf', base64: btoa('%PDF-1.7') },
  ]);
  expect(await session.findFlow('first')).toEqual(ok(flowId));
  expect(await session.findFlow('second')).toEqual(ok(null));
  expect(await succeed(session.acknowledgementOf(flowId))).toMatchObject({ code: 'accepted' });
});

test('a file that fails the checks is rejected, with a reason in French', async () => {
  const { session } = await aPlatform();

  const flowId = await succeed(
    session.postFlow({ ...AN_INVOICE, syntax: 'FRR', content: Buffer.from('<Report/>') }),
  );

  expect(await session.acknowledgementOf(flowId)).toEqual(
    ok({ code: 'rejected', reason: 'Le format du fichier n’est pas accepté' }),
  );
});

test('an expired token is renewed, and the flow is posted once', async () => {
  const { session, behaviour, received } = await aPlatform();
  await succeed(session.findFlow('first'));

  behaviour.token = 'renewed';
  await succeed(session.postFlow(AN_INVOICE));

  expect(await received()).toHaveLength(1);
});

test('wrong credentials are an outage for the operator to mend, not a rejection of the invoice', async () => {
  const { session } = await aPlatform({ clientSecret: 'mistyped' });
  expect(await session.postFlow(AN_INVOICE)).toEqual(err({ code: 'unavailable' }));
});

test.each(OUTAGES)('an outage (%s) never reads as a buyer who is missing', async (outage) => {
  const { session, service } = await aPlatform({ timeoutMs: 200 });
  service.outage = outage;
  expect(await session.findAddress(A_HOTEL.siret)).toEqual(err({ code: 'unavailable' }));
});

test.each([200, 403, 404])('a gateway’s page (%i) is an outage, not a verdict', async (status) => {
  const { session, behaviour } = await aPlatform();
  behaviour.gatewayStatus = status;
  expect(await session.postFlow(AN_INVOICE)).toEqual(err({ code: 'unavailable' }));
});

test.each([
  [[400, 403, 404, 413, 422], 'denied'],
  [[401, 408, 429, 500, 503], 'unavailable'],
])('statuses %j mean %s', async (statuses, code) => {
  const { session, behaviour } = await aPlatform();
  for (const status of statuses) {
    behaviour.refusesWith = status;
    expect(await session.postFlow(AN_INVOICE)).toMatchObject({ error: { code } });
  }
});

test.each([
  [
    'the establishment before the company',
    ['111222337', '111222337_11122233700011'],
    '111222337_11122233700011',
  ],
  [
    'the establishment before its departments',
    ['111222337_11122233700011_SPA', '111222337_11122233700011'],
    '111222337_11122233700011',
  ],
  [
    'the company, on a later page',
    [...Array(60).fill('111222337_11122233700029'), '111222337'],
    '111222337',
  ],
  ['nobody rather than another establishment', ['111222337_11122233700029'], null],
])('the directory gives %s', async (_, addresses, expected) => {
  const { session, behaviour } = await aPlatform();
  behaviour.directory = addresses.map((address) => directoryLine(address));
  expect(await session.findAddress(A_HOTEL.siret)).toEqual(ok(expected));
});

test('the directory is read past short pages, and past a line with no status', async () => {
  const { session, behaviour } = await aPlatform();
  const directory = [
    { ...directoryLine('111222337_11122233700029'), directoryLineStatus: undefined },
    directoryLine('111222337'),
  ];
  Object.assign(behaviour, { directory, pageSize: 1, countsLines: true });
  expect(await session.findAddress(A_HOTEL.siret)).toEqual(ok('111222337'));
});

test('an address that is not open yet receives nothing', async () => {
  const { session, behaviour } = await aPlatform();
  behaviour.directory = [directoryLine('111222337', 'Upcoming')];
  expect(await session.findAddress(A_HOTEL.siret)).toEqual(ok(null));
});

test('buyers’ answers are read across pages, for this driver alone', async () => {
  const { session, behaviour, answerInvoice, driverId } = await aPlatform();
  const at = '2027-09-14T10:00:00.000Z';
  Object.assign(behaviour, { pageSize: 1, now: () => at });
  await answerInvoice(driverId, { number: 'F-2027-0001', status: 'received' });
  await answerInvoice(randomUUID(), { number: 'F-2027-0001', status: 'approved' });
  await answerInvoice(driverId, {
    number: 'F-2027-0002',
    status: 'refused',
    reasonCode: 'DOUBLON',
    comment: "<Déjà> payée & l'autre",
  });

  expect(await succeed(session.eventsAfter('2027-09-14T09:00:00.000Z'))).toEqual([
    { at, documentNumber: 'F-2027-0001', code: '202', reasonCode: null, comment: null },
    {
      at,
      documentNumber: 'F-2027-0002',
      code: '210',
      reasonCode: 'DOUBLON',
      comment: "<Déjà> payée & l'autre",
    },
  ]);
  expect(await session.eventsAfter(at)).toEqual(ok([]));
});

test('a status message that cannot be read holds no event', () => {
  expect(readLifecycle('<html><p>Maintenance', '2027-09-14T10:00:00.000Z')).toEqual([]);
});
