import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/dev-server';
import { afnorPlatform } from '../../src/adapters/platform/afnor-platform';
import { directoryLine, startStandInPlatform } from '../stand-ins/platform/stand-in-platform';
import { aLogo } from '../support/documents';
import { aConnectedDriver } from '../support/platform';
import { remoteControl } from '../support/remote-control';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const folder = await mkdtemp(join(tmpdir(), 'vtc-platform-'));
const { behaviour, options, service, received } = await startStandInPlatform(folder);
const usualBehaviour = { ...behaviour };
const server = await testServer({ ports: { platform: afnorPlatform(options) } });

beforeEach(() => Object.assign(behaviour, usualBehaviour));
afterAll(() => service.close().then(() => rm(folder, { recursive: true })));

const flowsOf = async ({ id }) => (await received()).filter(({ driverId }) => driverId === id);
const namesOf = async (driver) => (await flowsOf(driver)).map(({ name }) => name);

async function anotherServer(platform = afnorPlatform(options)) {
  const { databaseUrl, storageDir } = server;
  const other = await startDevServer({ databaseUrl, storageDir, ports: { platform } });
  onTestFinished(() => other.close());
  return remoteControl(other.url);
}

test('an invoice whose reply was lost is not posted again, even by another server', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel();
  behaviour.losesReplies = true;
  await server.runJobs();
  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'delayed' });

  await (await anotherServer()).runJobs();

  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'deposited' });
  expect(await namesOf(driver)).toEqual(['F-2027-0001.pdf']);
});

test('two servers that sweep at the same moment send each flow once', async () => {
  const driver = await aConnectedDriver(server);
  for (let count = 0; count < 4; count += 1)
    await succeed(driver.pay(await driver.invoiceHotel(), 55_00));
  const other = await anotherServer();

  await Promise.all([server.runJobs(), other.runJobs(), server.runJobs(), other.runJobs()]);

  expect((await namesOf(driver)).sort()).toEqual(
    [1, 2, 3, 4].flatMap((n) => [`F-2027-000${n}-encaissement-${n}.xml`, `F-2027-000${n}.pdf`]),
  );
});

test('a payment waits while the platform is still checking its invoice', async () => {
  const driver = await aConnectedDriver(server);
  await succeed(driver.pay(await driver.invoiceHotel(), 55_00));
  behaviour.checks = 'pending';
  await server.runJobs();
  await server.runJobs();
  expect(await namesOf(driver)).toEqual(['F-2027-0001.pdf']);

  behaviour.checks = 'done';
  await server.runJobs();

  expect(await namesOf(driver)).toEqual(['F-2027-0001.pdf', 'F-2027-0001-encaissement-1.xml']);
});

test('a buyer missing from the directory is looked up daily, then addressed as it says', async () => {
  const driver = await aConnectedDriver(server);
  await driver.must.saveLogo({ body: await aLogo().png().toBuffer() });
  const invoice = await driver.invoiceHotel();
  await succeed(driver.pay(invoice, 55_00));
  behaviour.directory = [];
  await server.runJobs();
  await server.setClock('2027-03-16T10:00:00Z');
  await server.runJobs();
  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'unlisted' });
  expect(await driver.pushes()).toMatchObject([{ title: 'Client absent de l’annuaire' }]);

  behaviour.directory = [directoryLine('111222337_11122233700011')];
  await server.setClock('2027-03-17T11:00:00Z');
  await server.runJobs();

  const [sent, paid] = (await flowsOf(driver)).map(({ base64 }) => Buffer.from(base64, 'base64'));
  const address = '<ram:URIID schemeID="0225">111222337_11122233700011</ram:URIID>';
  const attachments = await (await getDocument(new Uint8Array(sent)).promise).getAttachments();
  expect(String(Buffer.from(attachments['factur-x.xml'].content))).toContain(address);
  expect(sent.includes('/Subtype /Image'), 'the copy has the logo').toBe(true);
  expect(String(paid)).toContain(address);
});

test('a late payment that meets a report of unknown fate goes in a correction', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceRide();
  await succeed(driver.pay(invoice, 20_00));
  await server.setClock('2027-04-01T08:00:00Z');
  behaviour.losesReplies = true;
  await server.runJobs();
  behaviour.losesReplies = false;

  await succeed(driver.pay(invoice, 35_00, { paidOn: '2027-03-15' }));
  await server.runJobs();

  const reports = (await flowsOf(driver)).filter(({ name }) => name.startsWith('encaissements'));
  expect(
    reports.map(({ base64 }) =>
      atob(base64)
        .match(/<TypeCode>(\w+).*<Amount>([\d.]+)/)
        .slice(1),
    ),
  ).toEqual([
    ['IN', '20.00'],
    ['RE', '55.00'],
  ]);
});

test('a driver whom the platform has not enrolled is told so, and can try again', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel();
  behaviour.refusesWith = 403;
  await server.runJobs();
  expect((await driver.transmissionOf(invoice)).reason).toBe(
    'Votre entreprise n’est pas encore inscrite auprès de la plateforme',
  );

  behaviour.refusesWith = null;
  await driver.must.retryTransmission({ params: invoice });
  await server.runJobs();

  expect(await namesOf(driver)).toEqual(['F-2027-0001.pdf']);
});

test('where the operator has set up no platform, nobody can opt in', async () => {
  const driver = await (await anotherServer(null)).aDriver();

  const refusal = await refusalOf(driver.api.connectPlatform({ body: { vatReturns: 'monthly' } }));

  expect(refusal).toMatchObject({ code: 'platform_not_offered' });
  expect(await driver.must.getPlatformAccess()).toEqual({ platformName: null, connection: null });
});

test('an account is deleted only once all is sent, the reports of the open period included', async () => {
  const driver = await aConnectedDriver(server);
  await succeed(driver.pay(await driver.invoiceHotel(), 55_00));
  await succeed(driver.pay(await driver.invoiceRide(), 55_00));
  behaviour.refusesWith = 503;
  expect(await refusalOf(driver.api.deleteAccount())).toMatchObject({
    code: 'transmissions_under_way',
  });

  behaviour.refusesWith = null;
  await driver.must.deleteAccount();

  expect(await namesOf(driver)).toEqual([
    'F-2027-0001.pdf',
    'F-2027-0001-encaissement-1.xml',
    'ventes-2027-03-01.xml',
    'encaissements-2027-03-01.xml',
  ]);
});

test('a driver who opts out can leave during an outage, and is told what was not sent', async () => {
  const driver = await aConnectedDriver(server);
  await driver.invoiceHotel();
  await driver.invoiceRide();
  behaviour.refusesWith = 503;

  await driver.must.disconnectPlatform();
  await driver.must.deleteAccount();

  const [{ text }] = await server.mailTo(driver.email);
  expect(text.replaceAll('\u00a0', ' ')).toContain(
    '– Facture F-2027-0001 : 55,00 €\n– Ventes du 1er au 31 mars 2027 : 55,00 €',
  );
});
