import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/security/rate-limits';
import { aBillingDriver } from '../support/billing';
import { anAddress, mail, runJobsWithRelayDown } from '../support/sending';
import { errorCodes, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const rateLimits = mapValues(RATE_LIMITS, (limit, name) => ({
  ...limit,
  most: name === 'mailingsPerDriver' ? 6 : 1e9,
}));
const server = await testServer({ settings: { rateLimits, log: pino({ level: 'silent' }) } });

async function anInvoice(clientFields = {}) {
  const driver = await aBillingDriver(server, { premium: false });
  await driver.must.registerDeviceToken({ body: { platform: 'ios', token: driver.id } });
  const client = await driver.addClient({ email: anAddress(), ...clientFields });
  const invoice = await driver.invoiceRide({ clientId: client.id });
  const pushes = () => server.control('push/collect', { token: driver.id });
  return { driver, client, invoice, pushes };
}

test('an invoice goes once to the billing e-mail, with its PDF, and replies go to the driver', async () => {
  const { driver, client, invoice } = await anInvoice({ billingEmail: anAddress() });
  const body = { id: randomUUID(), documentId: invoice.id };

  await driver.must.createMailing({ body }, { idempotencyKey: body.id });
  await driver.must.createMailing({ body }, { idempotencyKey: body.id });
  await server.runJobs();

  const { pdf } = await driver.must.getDocumentLinks({ params: { id: invoice.id } });
  const received = server.context.mailer.received(client.billingEmail);
  expect(received).toMatchObject([
    {
      subject: 'Votre facture F-2027-0001',
      onBehalfOf: { name: 'Exemple Transport', address: driver.email },
      attachments: [{ filename: 'F-2027-0001.pdf' }],
    },
  ]);
  const archived = Buffer.from(await (await fetch(pdf)).arrayBuffer());
  expect(archived.equals(received[0].attachments[0].content)).toBe(true);
  expect(await server.mailTo(client.email)).toEqual([]);
  expect(await driver.records('mailing')).toMatchObject([{ ...body, status: 'sent' }]);
});

test('the e-mail of a corrected invoice names the one that it replaces', async () => {
  const { driver, client, invoice } = await anInvoice();
  await succeed(driver.correct(invoice));
  const replacement = await succeed(driver.invoice(invoice.orderIds.map((id) => ({ id }))));

  await driver.must.createMailing({ body: { id: randomUUID(), documentId: replacement.id } });
  await server.runJobs();

  const [{ text }] = await server.mailTo(client.email);
  expect(text).toMatch(/facture F-2027-0003 .+ Elle remplace F-2027-0001 /);
});

test('a typed address is the client’s from then on only if the driver asks', async () => {
  const { driver, client, invoice } = await anInvoice();
  const [passing, kept] = [anAddress(), anAddress()];
  const recipientOf = async (fields?) => (await succeed(mail(driver, invoice, fields))).recipient;

  expect(await recipientOf({ recipient: passing })).toBe(passing);
  expect(await recipientOf()).toBe(client.email);
  expect(await recipientOf({ recipient: kept, keepsRecipient: true })).toBe(kept);
  expect(await recipientOf()).toBe(kept);
});

test('a refused address is recorded and notified once, without naming the client', async () => {
  const { driver, invoice, pushes } = await anInvoice({ email: anAddress('client.invalid') });
  const creditNote = await succeed(driver.credit(invoice, 11_00));

  await succeed(mail(driver, creditNote));
  await server.runJobs();
  await server.runJobs();

  expect(await driver.records('mailing')).toMatchObject([{ status: 'refused' }]);
  expect(await pushes()).toMatchObject([
    {
      title: 'E-mail non envoyé\u00a0: A-2027-0002',
      body: 'L’adresse du client a été refusée. Corrigez-la, puis renvoyez l’e-mail.',
      opens: { kind: 'creditNote', id: creditNote.id },
    },
  ]);
});

test('a mail waits out an outage', async () => {
  const { driver, client, invoice } = await anInvoice();
  await succeed(mail(driver, invoice));

  await runJobsWithRelayDown(server);
  expect(await driver.records('mailing')).toMatchObject([{ status: 'queued' }]);

  await server.runJobs();
  expect(await server.mailTo(client.email)).toHaveLength(1);
});

test('after a day of outage the mail is given up, and the driver is told', async () => {
  const { driver, client, invoice, pushes } = await anInvoice();
  await succeed(mail(driver, invoice));

  await server.setClock('2027-03-16T10:00:00Z');
  await runJobsWithRelayDown(server);
  await server.runJobs();

  expect(await driver.records('mailing')).toMatchObject([{ status: 'failed' }]);
  expect(await pushes()).toMatchObject([{ opens: { kind: 'invoice', id: invoice.id } }]);
  expect(await server.mailTo(client.email)).toEqual([]);
});

test('a reminder that is still waiting when the payment comes never leaves', async () => {
  const { driver, client, invoice } = await anInvoice();
  await succeed(mail(driver, invoice, { purpose: 'reminder' }));

  await succeed(driver.pay(invoice, 55_00));
  await server.runJobs();

  expect(await driver.records('mailing')).toMatchObject([{ status: 'dropped' }]);
  expect(await server.mailTo(client.email)).toEqual([]);
});

test('nothing leaves for an account that has been deleted', async () => {
  const { driver, client, invoice } = await anInvoice();
  await succeed(mail(driver, invoice));

  await driver.must.deleteAccount();
  await server.runJobs();

  expect(await server.mailTo(client.email)).toEqual([]);
});

test('a mail needs one valid address, a document of the driver’s own and, to remind, a balance', async () => {
  const { driver, invoice } = await anInvoice({ email: null });
  const creditNote = await succeed(driver.credit(invoice, 55_00));
  const recipient = anAddress();

  const results = [
    await mail(driver, invoice),
    await mail(driver, invoice, { recipient: `${recipient}, ${anAddress()}` }),
    await mail(driver, invoice, { recipient, purpose: 'reminder' }),
    await mail(driver, creditNote, { recipient, purpose: 'reminder' }),
    await mail(await server.aDriver(), invoice, { recipient }),
  ];

  expect(errorCodes(results)).toEqual([
    'recipient_required',
    'invalid_input',
    'nothing_to_remind',
    'nothing_to_remind',
    'document_not_found',
  ]);
  expect(await driver.records('mailing')).toEqual([]);
});

test('a driver’s mails are limited for the day', async () => {
  const { driver, invoice } = await anInvoice();
  const results = await Promise.all(Array.from({ length: 7 }, () => mail(driver, invoice)));
  expect(errorCodes(results)).toEqual(['too_many_requests']);
});
