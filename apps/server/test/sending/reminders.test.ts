import { pino } from 'pino';
import { expect, test } from 'vitest';
import { remindClients } from '../../src/features/sending/remind-clients';
import { aBillingDriver } from '../support/billing';
import { anAddress, mail, runJobsWithRelayDown } from '../support/sending';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer({ settings: { log: pino({ level: 'silent' }) } });

const setDay = (day: string, time = '09:00') => server.setClock(`2027-${day}T${time}:00Z`);

/** Their invoice of 242 € is due on Wednesday 14 April. */
async function aLateClient(fields = {}) {
  const driver = await aBillingDriver(server);
  const { id, email } = await driver.addClient({
    email: anAddress(),
    remindsAutomatically: true,
    ...fields,
  });
  const addInvoice = () => driver.invoiceRide({ clientId: id, fare: 220_00 });
  return {
    driver,
    addInvoice,
    invoice: await addInvoice(),
    change: (body) => driver.must.changeClient({ params: { id }, body }),
    async mailsBy(day: string, time?: string) {
      await setDay(day, time);
      await server.runJobs();
      return server.mailTo(email);
    },
    async isWatched() {
      const sql = 'select from reminder_checks where client_id = $1';
      return (await server.context.pool.query(sql, [id])).rowCount > 0;
    },
  };
}

test('a client is reminded three times, a week apart, and then no longer looked at', async () => {
  const { mailsBy, isWatched } = await aLateClient();
  const counts = { '04-16': 0, '04-19': 1, '04-23': 1, '04-26': 2, '05-03': 3, '05-10': 3 };

  for (const [day, count] of Object.entries(counts))
    expect(await mailsBy(day), day).toHaveLength(count);
  expect(await isWatched()).toBe(false);
});

test('a reminder asks for the balance, and none follows its payment unless that is undone', async () => {
  const { driver, invoice, mailsBy } = await aLateClient();
  await succeed(driver.credit(invoice, 22_00));
  await succeed(driver.pay(invoice, 90_00));

  const [{ text, attachments }] = await mailsBy('04-19');
  expect(text.match(/[\d,]+\s€/g)).toEqual(['130,00\u00a0€']);
  expect(attachments).toEqual(['F-2027-0001.pdf']);

  const payment = await succeed(driver.pay(invoice, 130_00));
  expect(await mailsBy('04-26')).toHaveLength(1);
  await succeed(driver.reverse(payment));
  expect(await mailsBy('04-27')).toHaveLength(2);
});

test('nothing goes until the driver asks, and then one e-mail covers every late invoice', async () => {
  const { addInvoice, change, mailsBy, isWatched } = await aLateClient({
    remindsAutomatically: false,
  });
  await addInvoice();
  expect(await mailsBy('05-18')).toEqual([]);
  expect(await isWatched()).toBe(false);

  await change({ remindsAutomatically: true });
  await mailsBy('05-19');

  expect(await mailsBy('05-20')).toMatchObject([
    {
      subject: 'Rappel\u00a0: 2 factures à régler',
      text: expect.stringContaining('Total\u00a0: 484,00\u00a0€'),
      attachments: ['F-2027-0001.pdf', 'F-2027-0002.pdf'],
    },
  ]);
});

test('after weeks of downtime, sweeps that run at once send one reminder', async () => {
  const { mailsBy } = await aLateClient();
  await mailsBy('04-15');

  await setDay('05-18');
  await Promise.all(Array.from({ length: 4 }, () => remindClients.run(server.context)));

  expect(await mailsBy('05-18', '10:00')).toHaveLength(1);
  expect(await mailsBy('05-19')).toHaveLength(1);
});

test('a reminder sent by hand puts the automatic one off by a week', async () => {
  const { driver, invoice, mailsBy } = await aLateClient();
  await setDay('04-16');
  await succeed(mail(driver, invoice, { purpose: 'reminder' }));
  await server.runJobs();

  expect(await mailsBy('04-22')).toHaveLength(1);
  expect(await mailsBy('04-23')).toHaveLength(2);
});

test('a reminder that an outage holds until night leaves the next morning', async () => {
  const { mailsBy } = await aLateClient();
  await setDay('04-19');
  await runJobsWithRelayDown(server);

  expect(await mailsBy('04-19', '21:00')).toEqual([]);
  expect(await mailsBy('04-20')).toHaveLength(1);
});

test('turning the switch off stops a reminder that is already queued', async () => {
  const { driver, change, mailsBy } = await aLateClient();
  await setDay('04-19');
  await runJobsWithRelayDown(server);

  await change({ remindsAutomatically: false });

  expect(await mailsBy('04-19', '10:00')).toEqual([]);
  expect(await driver.records('mailing')).toMatchObject([{ status: 'dropped' }]);
});

test('a refused address is not tried again, and reminders resume once it is corrected', async () => {
  const { driver, change, mailsBy } = await aLateClient({ email: anAddress('client.invalid') });
  await mailsBy('04-19');
  await mailsBy('04-26');
  expect(await driver.records('mailing')).toMatchObject([{ status: 'refused' }]);

  const { email } = await change({ email: anAddress() });
  await server.runJobs();

  expect(await server.mailTo(email)).toHaveLength(1);
});
