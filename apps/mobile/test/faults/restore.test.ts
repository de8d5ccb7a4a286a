import { randomUUID } from 'node:crypto';
import { routes } from '@vtc/core/contract/routes';
import { audit } from '@vtc/server/src/features/audit/audit';
import { aQuoteFor } from '@vtc/server/test/support/quotes';
import { restorableServer } from '@vtc/server/test/support/restorable-server';
import { refusalOf, succeed } from '@vtc/server/test/support/test-driver';
import { keyBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { lastKnownNumber } from '../../src/features/recovery/last-known-number';
import { readNote } from '../../src/sync/notes';
import { LOST_RECORDS } from '../../src/sync/recover';
import { noNetwork, testPhone } from '../support/test-phone';

const server = await restorableServer();
afterAll(() => server.close());

const byId = (records) => keyBy(records, ({ id }) => id);

test('after a restore, a phone that is ahead gives back its work, and no number is used twice', async () => {
  const driver = await server.aDriver();
  const kept = await driver.addOrder({ inMinutes: 600 });
  const first = await driver.invoiceRide();
  const [phone, idlePhone] = [await testPhone(server, driver), await testPhone(server, driver)];
  await idlePhone.sync();
  await driver.must.changeOrder({ params: { id: kept.id }, body: { passengers: 3 } });
  await server.runJobs();
  await server.backUp();

  const client = await driver.addClient({ name: 'Client Récent' });
  const booked = await driver.addOrder({ clientId: client.id, inMinutes: 900 });
  const billed = await driver.addOrder();
  await succeed(driver.invoice([billed]));
  await driver.must.changeOrder({ params: { id: kept.id }, body: { fare: 80_00 } });
  await driver.must.changeProfile({ body: { minFare: 35_00 } });
  await phone.sync();
  await phone.save(routes.changeOrder, {
    params: { id: kept.id },
    body: { notes: 'Saisi pendant la panne' },
  });
  await server.restore();

  phone.fetch = (url, init) => (url.includes('/changes') ? noNetwork() : fetch(url, init));
  expect(await refusalOf(lastKnownNumber(phone))).toMatchObject({ code: 'unreachable' });
  phone.fetch = fetch;
  for (const each of [idlePhone, phone, idlePhone]) await succeed(each.sync());

  const orders = byId(await driver.records('order'));
  expect(orders[kept.id]).toMatchObject({
    passengers: 3,
    fare: 80_00,
    notes: 'Saisi pendant la panne',
  });
  expect(orders[booked.id]).toMatchObject({
    number: booked.number,
    bookedAt: booked.bookedAt,
    clientId: client.id,
  });
  expect(orders[billed.id]).toMatchObject({ number: billed.number, status: 'done' });
  expect(await driver.must.getProfile()).toMatchObject({ minFare: 35_00 });
  for (const each of [phone, idlePhone]) {
    expect(byId(await each.records('order'))).toEqual(orders);
    expect(await each.records('invoice')).toEqual([first]);
    expect(await each.outbox()).toEqual([]);
  }
  expect(await readNote(phone.device.db, LOST_RECORDS)).toMatchObject([
    { record: { number: 'F-2027-0002' } },
  ]);
  expect(await succeed(lastKnownNumber(phone))).toMatchObject({ lastSequence: 2 });

  const credit = { id: randomUUID(), invoiceId: first.id, gross: 1_00, reason: 'Geste' };
  const confirm = (lastSequence) => driver.api.confirmNumbering({ body: { lastSequence } });
  expect(await refusalOf(driver.invoice([billed]))).toMatchObject({
    code: 'numbering_unconfirmed',
  });
  expect(await refusalOf(driver.api.issueCreditNote({ body: credit }))).toMatchObject({
    code: 'numbering_unconfirmed',
  });
  expect(await refusalOf(confirm(0))).toMatchObject({ code: 'last_number_too_low' });
  await succeed(confirm(2));
  expect(await refusalOf(confirm(50))).toMatchObject({ code: 'numbering_already_confirmed' });
  expect(await driver.invoiceRide()).toMatchObject({ number: 'F-2027-0003' });

  await server.runJobs();
  expect(await audit(server.context(), { repair: false })).toMatchObject({
    documents: 2,
    faults: [],
  });
});

test('an account opened after the backup comes back from its phone', async () => {
  await server.backUp();
  const driver = await server.aDriver();
  const { receivedAt: _, ...order } = await driver.addOrder({ inMinutes: 600 });
  const profile = await driver.must.getProfile();
  const phone = await testPhone(server, driver);
  await phone.sync();
  await server.restore();

  await succeed(phone.sync());

  expect(await driver.must.getProfile()).toEqual(profile);
  expect(await driver.records('order')).toMatchObject([order]);
  expect(await driver.must.getNumbering()).toMatchObject({ isConfirmed: false });
});

test('a mere restart puts nobody’s numbering in doubt', async () => {
  const driver = await server.aDriver();

  await server.backUp();

  expect(await driver.invoiceRide()).toMatchObject({ number: 'F-2027-0001' });
});

test('a restore that nobody declared is proved by a phone that is ahead, for its own driver', async () => {
  const [driver, other] = [await server.aDriver(), await server.aDriver()];
  await server.backUp();
  await driver.invoiceRide();
  const phone = await testPhone(server, driver);
  await phone.sync();
  await server.restoreUnnoticed();

  expect(await succeed(lastKnownNumber(phone))).toMatchObject({ lastSequence: 1 });

  expect(await driver.records('order')).toMatchObject([{ status: 'done' }]);
  expect(await driver.must.getNumbering()).toMatchObject({ isConfirmed: false });
  expect(await other.must.getNumbering()).toMatchObject({ isConfirmed: true });
});

test('a lost quote’s number is not used again', async () => {
  const driver = await server.aDriver();
  const client = await driver.addClient();
  const quote = () => driver.api.issueQuote(aQuoteFor(client));
  await server.backUp();
  await succeed(quote());
  await succeed(quote());
  const phone = await testPhone(server, driver);
  await phone.sync();
  await server.restore();

  expect(await refusalOf(quote())).toMatchObject({ code: 'numbering_unconfirmed' });
  await driver.must.confirmNumbering({ body: await succeed(lastKnownNumber(phone)) });

  expect(await succeed(quote())).toMatchObject({ number: 'D-2027-0003' });
});

test.each([
  ['before', '2027-12-31T22:59:00.000Z'],
  ['after', '2027-12-31T23:01:00.000Z'],
])(
  'asked %s midnight on New Year’s Eve, the last number counts for its own year',
  async (_, askedAt) => {
    await server.setClock('2027-12-31T22:50:00.000Z');
    const driver = await server.aDriver();
    await server.backUp();
    await driver.invoiceRide();
    const phone = await testPhone(server, driver);
    await phone.sync();
    await server.restore();
    await server.setClock(askedAt);
    const body = await succeed(lastKnownNumber(phone));

    await server.setClock('2027-12-31T23:05:00.000Z');
    await driver.must.confirmNumbering({ body });

    expect(await driver.must.getNumbering()).toMatchObject({ year: 2028, lastSequence: 0 });
    // In Guadeloupe the old year has five hours to go.
    const address = {
      street: '1 rue Inventée',
      postcode: '97110',
      city: 'Pointe-à-Pitre',
      country: 'FR',
    };
    await driver.must.changeProfile({ body: { address } });
    expect(await driver.invoiceRide()).toMatchObject({ number: 'F-2027-0002' });
  },
);
