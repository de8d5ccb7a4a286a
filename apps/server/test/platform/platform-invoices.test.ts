import { expect, onTestFinished, test } from 'vitest';
import { aConnectedDriver, collectedIn, statusIn } from '../support/platform';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const namesOf = (flows) => flows.map(({ name }) => name);

async function setHealth(health) {
  await server.control('platform/health', { health });
  onTestFinished(() => server.control('platform/health', { health: 'up' }));
}

test('an invoice and its credit note to a French business are sent once, as archived', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel();
  const creditNote = await succeed(driver.credit(invoice, 11_00));

  await server.runJobs();
  await server.runJobs();

  const flows = await driver.flows();
  expect(flows).toMatchObject([
    { flowSyntax: 'Factur-X', name: 'F-2027-0001.pdf' },
    { flowSyntax: 'Factur-X', name: 'A-2027-0002.pdf' },
  ]);
  const archived = await fetch((await driver.must.getDocumentLinks({ params: invoice })).pdf);
  expect(Buffer.from(await archived.arrayBuffer()).toString('base64')).toBe(flows[0].base64);
  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'deposited', gross: 55_00 });
  expect(await driver.transmissionOf(creditNote)).toMatchObject({
    status: 'deposited',
    gross: -11_00,
  });
});

test('each payment and refund goes as a status 212, split by rate', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel({
    extras: [{ label: 'Attente', quantity: 1, unitPrice: 10_00, vatRate: 20_00 }],
  });
  await succeed(driver.reverse(await succeed(driver.pay(invoice, 67_00))));

  await server.runJobs();

  const [, paid, undone] = await driver.flows();
  expect(statusIn(paid)).toMatchObject({
    IssuerAssignedID: 'F-2027-0001',
    ProcessConditionCode: '212',
  });
  expect(collectedIn(paid)).toEqual([
    ['10.00', '55.00'],
    ['20.00', '12.00'],
  ]);
  expect(collectedIn(undone)).toEqual([
    ['10.00', '-55.00'],
    ['20.00', '-12.00'],
  ]);
  expect((await driver.transmissions()).map(({ status }) => status)).toEqual(
    Array(3).fill('deposited'),
  );
});

test('a refusal shows with its reason and notifies the driver once; a full credit closes it', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel();
  await server.runJobs();
  await driver.answer(invoice, { status: 'received' });
  await server.runJobs();
  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'received' });

  await driver.answer(invoice, {
    status: 'refused',
    reasonCode: 'TX_TVA_ERR',
    comment: 'Voir Anaïs',
  });
  await server.runJobs();
  await server.runJobs();

  expect(await driver.transmissionOf(invoice)).toMatchObject({
    status: 'refused',
    reason: 'Taux de TVA erroné – Voir Anaïs',
  });
  expect(await driver.pushes()).toMatchObject([
    { title: 'Refus du client', opens: { kind: 'invoice', id: invoice.id } },
  ]);
  expect(await driver.reread(invoice)).toEqual(invoice);
  expect(await refusalOf(driver.api.retryTransmission({ params: invoice }))).toMatchObject({
    code: 'transmission_not_retryable',
  });

  await succeed(driver.correct(invoice));
  await server.runJobs();

  expect(await driver.transmissions()).toMatchObject([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ]);
  expect(await driver.flows()).toHaveLength(1);
});

test('an outage delays an invoice and its payment, which then leave by themselves, in order', async () => {
  const driver = await aConnectedDriver(server);
  await setHealth('down');
  const invoice = await driver.invoiceHotel();
  await succeed(driver.pay(invoice, 55_00));
  await server.runJobs();
  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'delayed' });

  await setHealth('up');
  await server.runJobs();

  expect(namesOf(await driver.flows())).toEqual([
    'F-2027-0001.pdf',
    'F-2027-0001-encaissement-1.xml',
  ]);
  expect(await driver.pushes()).toEqual([]);
});

test('a rejected flow waits for its driver, and no other, to send it again', async () => {
  const [driver, stranger] = await Promise.all([aConnectedDriver(server), server.aDriver()]);
  await setHealth('rejecting');
  const invoice = await driver.invoiceHotel();
  await server.runJobs();
  await setHealth('up');
  await server.runJobs();
  expect(await driver.transmissionOf(invoice)).toMatchObject({
    status: 'rejected',
    reason: 'Le format du fichier n’est pas accepté',
  });
  expect(await refusalOf(stranger.api.retryTransmission({ params: invoice }))).toMatchObject({
    code: 'transmission_not_found',
  });

  await driver.must.retryTransmission({ params: invoice });
  await server.runJobs();

  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'deposited', reason: null });
  expect((await driver.flows()).map((flow) => flow.acknowledgement.status)).toEqual([
    'Error',
    'Ok',
  ]);
});

test('an invoice that the buyer’s platform rejected can be sent again', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceHotel();
  await server.runJobs();
  await driver.answer(invoice, { status: 'rejected', reasonCode: 'ADR_ERR' });
  await server.runJobs();

  await driver.must.retryTransmission({ params: invoice });
  await server.runJobs();

  expect(await driver.transmissionOf(invoice)).toMatchObject({ status: 'deposited' });
  expect(await driver.flows()).toHaveLength(2);
});

test('only what is issued while the driver is opted in is sent', async () => {
  const driver = await aConnectedDriver(server);
  await driver.must.disconnectPlatform();
  const before = await driver.invoiceHotel();
  await server.control('platform/connections', { driverId: driver.id });
  await succeed(driver.pay(before, 55_00));
  await driver.invoiceHotel();
  expect(await driver.must.disconnectPlatform()).toEqual({
    platformName: 'Plateforme Exemple',
    connection: null,
  });
  await driver.invoiceHotel();

  await server.runJobs();

  expect(namesOf(await driver.flows())).toEqual(['F-2027-0002.pdf']);
});
