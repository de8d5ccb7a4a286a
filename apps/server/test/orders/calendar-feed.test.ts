import { expect, test } from 'vitest';
import { twoPartners } from '../support/partners';
import { readCalendar } from '../support/read-calendar';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function aSubscriber() {
  const driver = await server.aDriver({ premium: false });
  return { driver, ...(await driver.must.openCalendarFeed()) };
}

test('a calendar reads a ride as it was typed, without its price, phone number or notes', async () => {
  const { driver, url } = await aSubscriber();
  const pickup = `Hôtel « Étoile »; bât. A\\B, END:VEVENT ${'é🚘'.repeat(40)}`;
  const order = await driver.addOrder({
    scheduledAt: '2027-03-29T04:30:00Z',
    pickup,
    distanceMeters: 18_000,
    passengerName: 'Basile Exemple',
    passengerPhone: '06 39 98 00 34',
    travelNumber: 'AF 1234',
    notes: 'Code 4321',
  });

  expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await readCalendar(url)).toEqual([
    {
      uid: order.id,
      sequence: expect.any(Number),
      start: '2027-03-29T04:30:00Z',
      end: '2027-03-29T05:08:00Z',
      summary: 'Basile Exemple – Aéroport d’Orly',
      location: pickup,
      description: [
        'Bon de commande BC-2027-0001',
        'Client\u00a0: Anaïs Exemple',
        'Destination\u00a0: Aéroport d’Orly',
        'Vol ou train\u00a0: AF 1234',
        '1\u00a0passager',
      ].join('\n'),
    },
  ]);
});

test('a ride that is moved stays one event, in a later version', async () => {
  const { driver, url } = await aSubscriber();
  const { id } = await driver.addOrder({ inMinutes: 120 });
  const [before] = await readCalendar(url);

  await driver.must.changeOrder({ params: { id }, body: { scheduledAt: '2027-03-16T07:00:00Z' } });

  const events = await readCalendar(url);
  expect(events).toMatchObject([{ uid: id, start: '2027-03-16T07:00:00Z' }]);
  expect(events[0].sequence).toBeGreaterThan(before.sequence);
});

test('drafts, cancelled rides, old rides and other drivers’ rides are left out', async () => {
  const { driver, url } = await aSubscriber();
  const cancel = async (fee) =>
    driver.must.advanceOrder({
      params: { id: (await driver.addOrder()).id },
      body: { type: 'cancel', fee },
    });
  const driven = await driver.invoiceRide();
  await cancel(null);
  await succeed(driver.invoice([await cancel(20_00)]));
  await driver.addOrder({ inMinutes: 60, draft: true });
  await driver.addOrder({ scheduledAt: '2027-02-01T09:00:00Z' });
  await (await server.aDriver()).addOrder();

  expect((await readCalendar(url)).map(({ uid }) => uid)).toEqual(driven.orderIds);
});

test('a revoked address stays closed when the feed is opened again', async () => {
  const { driver, url } = await aSubscriber();
  expect(await driver.must.openCalendarFeed()).toEqual({ url });

  await driver.must.revokeCalendarFeed();
  expect(await driver.must.getCalendarFeed()).toEqual({ url: null });
  const reopened = await driver.must.openCalendarFeed();

  expect((await fetch(url)).status).toBe(404);
  expect(await readCalendar(reopened.url)).toEqual([]);
});

test('a ride that a partner takes moves to the partner’s calendar', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const calendarOf = async ({ must }) => readCalendar((await must.openCalendarFeed()).url);

  const { copy } = await acceptedRide();

  expect(await calendarOf(sender)).toEqual([]);
  expect(await calendarOf(partner)).toMatchObject([{ uid: copy.params.id }]);
});

test('the address dies with the account', async () => {
  const { driver, url } = await aSubscriber();
  await driver.must.deleteAccount();
  expect((await fetch(url)).status).toBe(404);
});
