import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { A_COMPANY_PROFILE } from '../support/examples';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const AFTER_THE_DUE_DATE = '2027-04-20T09:00:00Z';

async function runJobsAt(moment: string) {
  await server.setClock(moment);
  await server.runJobs();
}

test.each([
  ['Paris', '75001', '2027-03-02T22:55:00Z', '2027-03-02T23:05:00Z'],
  ['Réunion', '97400', '2027-03-02T19:55:00Z', '2027-03-02T20:05:00Z'],
  ['Martinique', '97200', '2027-03-03T03:55:00Z', '2027-03-03T04:05:00Z'],
])(
  'in %s an invoice is overdue only once its due day has ended',
  async (_, postcode, before, after) => {
    await server.setClock('2027-01-31T12:00:00Z');
    const address = { ...A_COMPANY_PROFILE.address, postcode };
    const driver = await aBillingDriver(server, { profile: { address, vatRate: 0 } });
    const invoice = await driver.invoiceRide();

    await runJobsAt(before);
    expect(await driver.reread(invoice)).toMatchObject({ dueOn: '2027-03-02', status: 'issued' });

    await runJobsAt(after);
    expect(await driver.reread(invoice)).toMatchObject({ status: 'overdue', overdue: true });
  },
);

test('a part-credited, part-paid invoice is chased for what is left, until that is paid', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide({ fare: 220_00 });
  await succeed(driver.credit(invoice, 22_00));
  await succeed(driver.pay(invoice, 90_00));

  await runJobsAt(AFTER_THE_DUE_DATE);
  expect(await driver.reread(invoice)).toMatchObject({
    status: 'credited_partial',
    overdue: true,
    balance: 130_00,
  });

  await succeed(driver.pay(invoice, 130_00));
  expect(await driver.reread(invoice)).toMatchObject({ overdue: false });
});

test('a late invoice whose payment is undone is overdue again', async () => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide({ fare: 70_00 });
  await runJobsAt(AFTER_THE_DUE_DATE);

  await succeed(driver.reverse(await succeed(driver.pay(invoice, 77_00))));
  await server.runJobs();

  expect(await driver.reread(invoice)).toMatchObject({ status: 'overdue', balance: 77_00 });
  expect(await driver.collected()).toBe(0);
});

test('the driver hears of each newly overdue invoice once', async () => {
  const driver = await aBillingDriver(server);
  await driver.must.registerDeviceToken({ body: { platform: 'ios', token: driver.id } });
  const { id: clientId } = await driver.addClient({ paymentTermsDays: 0 });
  const { id } = await driver.invoiceRide({ clientId });
  await driver.invoiceRide();
  await driver.invoiceRide();
  async function notificationsAt(moment: string) {
    await runJobsAt(moment);
    return server.control('push/collect', { token: driver.id });
  }

  expect(await notificationsAt('2027-03-16T09:00:00Z')).toMatchObject([
    { title: 'Facture F-2027-0001 en retard', opens: { kind: 'invoice', id } },
  ]);
  expect(await notificationsAt(AFTER_THE_DUE_DATE)).toMatchObject([
    { title: '2 factures en retard', body: 'Il reste 110,00\u00a0€ à encaisser.' },
  ]);
  expect(await notificationsAt('2027-04-21T09:00:00Z')).toEqual([]);
});

test.each([
  ['Paris', '75001', '+01:00'],
  ['Réunion', '97400', '+04:00'],
])(
  'in %s the news waits for the morning, and leaves out what was paid since',
  async (_, postcode, offset) => {
    const address = { ...A_COMPANY_PROFILE.address, postcode };
    const driver = await aBillingDriver(server, { profile: { address, vatRate: 0 } });
    await driver.must.registerDeviceToken({ body: { platform: 'ios', token: driver.id } });
    const { id: clientId } = await driver.addClient({ paymentTermsDays: 0 });
    const paidAtDawn = await driver.invoiceRide({ clientId });
    await driver.invoiceRide({ clientId });
    async function notificationsAt(time: string) {
      await runJobsAt(new Date(`2027-03-16T${time}${offset}`).toISOString());
      return server.control('push/collect', { token: driver.id });
    }

    expect(await notificationsAt('00:01')).toEqual([]);
    expect(await driver.reread(paidAtDawn)).toMatchObject({ overdue: true });
    expect(await notificationsAt('07:01')).toEqual([]);
    await succeed(driver.pay(paidAtDawn, 50_00));

    expect(await notificationsAt('08:01')).toMatchObject([
      { title: 'Facture F-2027-0002 en retard', body: 'Il reste 50,00\u00a0€ à encaisser.' },
    ]);
  },
);
