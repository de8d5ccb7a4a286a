import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { twoPartners } from '../support/partners';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

const NOON = '2027-03-16T11:00:00.000Z';
const take = (driver, ride, type) => driver.api.advanceOrder({ ...ride, body: { type } });
const statusOf = async (driver, ride) => (await driver.must.getOrder(ride)).status;

describe('a sender who moves a ride', () => {
  test('moves the offer, its price and its deadline', async () => {
    const { sender, partner, offerRide } = await twoPartners(server);
    const { ride } = await offerRide();

    await sender.must.changeOrder({ ...ride, body: { scheduledAt: NOON, fare: 60_00 } });
    await server.runJobs();

    expect(await partner.records('handover')).toMatchObject([
      { ride: { scheduledAt: NOON }, price: 66_00, expiresAt: '2027-03-16T09:00:00.000Z' },
    ]);
  });

  test('moves the partner’s copy, whose own edits survive, and the partner is told', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { order, ride, copy } = await acceptedRide();
    await partner.must.changeOrder({ ...copy, body: { travelNumber: 'AF 123' } });
    await partner.pushes();

    const moved = { scheduledAt: NOON, pickup: 'Gare du Nord, Paris' };
    await sender.must.changeOrder({ ...ride, body: moved });

    expect(await partner.pushes()).toMatchObject([
      { title: 'Course modifiée', opens: copy.params },
    ]);
    expect(await partner.must.getOrder(copy)).toMatchObject({
      ...moved,
      previousTimes: [order.scheduledAt],
      travelNumber: 'AF 123',
    });
    expect(await partner.records('handover')).toMatchObject([{ needsAttention: true }]);
  });
});

test('a sender cannot restore a ride whose cancellation fee the partner bills', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();

  await partner.must.advanceOrder({ ...copy, body: { type: 'cancel', fee: 20_00 } });
  await server.runJobs();

  expect(await refusalOf(take(sender, ride, 'restore'))).toMatchObject({ status: 422 });
});

test('a sender who changes the fare keeps the toll that the partner added', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();
  const toll = { id: randomUUID(), label: 'Péage', quantity: 1, unitPrice: 4_20 };
  await partner.must.addOrderExtra({ ...copy, body: toll });

  await sender.must.changeOrder({ ...ride, body: { fare: 60_00 } });
  await server.runJobs();

  expect(await partner.must.getOrder(copy)).toMatchObject({ fare: 66_00, extras: [toll] });
});

test('a sender who adds an extra keeps the fare that the partner set', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();
  await partner.must.changeOrder({ ...copy, body: { fare: 90_00 } });
  const childSeat = { id: randomUUID(), label: 'Siège bébé', quantity: 1, unitPrice: 10_00 };

  await sender.must.addOrderExtra({ ...ride, body: childSeat });
  await server.runJobs();

  expect(await partner.must.getOrder(copy)).toMatchObject({
    fare: 90_00,
    extras: [{ unitPrice: 11_00 }],
  });
});

test('a partner who has already invoiced is shown the sender’s new price', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();
  await partner.must.advanceOrder({ ...copy, body: { type: 'complete' } });
  (await partner.invoice([copy.params]))._unsafeUnwrap();

  await sender.must.changeOrder({ ...ride, body: { fare: 70_00 } });
  await server.runJobs();

  const [{ changeSummary }] = await partner.records('handover');
  expect(changeSummary.replaceAll('\u00a0', ' ')).toBe('Prix TTC : 77,00 € (avant : 55,00 €)');
});

test('a time that the partner moved stays on both handover records after the sender’s next edit', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride, copy } = await acceptedRide();
  await partner.must.changeOrder({ ...copy, body: { scheduledAt: NOON } });
  await server.runJobs();

  await sender.must.changeOrder({ ...ride, body: { dropoff: 'Versailles' } });
  await server.runJobs();

  expect(await partner.records('handover')).toMatchObject([{ ride: { scheduledAt: NOON } }]);
  expect(await sender.records('handover')).toMatchObject([
    { changeSummary: expect.stringMatching(/^Horaire.*12:00.*$/) },
  ]);
});

test('a sender who gets a ride back is shown the time that the partner had moved', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { copy } = await acceptedRide();
  await partner.must.changeOrder({ ...copy, body: { scheduledAt: NOON } });
  await server.runJobs();

  await partner.must.advanceOrder({ ...copy, body: { type: 'cancel' } });
  await server.runJobs();

  expect(await sender.records('handover')).toMatchObject([
    { status: 'returned', changeSummary: expect.stringMatching(/^Horaire.*12:00/) },
  ]);
});

test('a sender is told which extra their subcontractor added', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { copy } = await acceptedRide({}, { subcontractPrice: 40_00 });
  const waiting = { id: randomUUID(), label: 'Attente', quantity: 1, unitPrice: 15_00 };

  await partner.must.addOrderExtra({ ...copy, body: waiting });
  await server.runJobs();

  const [{ changeSummary }] = await sender.records('handover');
  expect(changeSummary).toMatch(/Prix TTC.+55,00.+40,00.+\nSupplément ajouté.+Attente$/);
});

test('a sender who gets a ride back is shown a price that an extra has changed', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { copy } = await acceptedRide();
  const extras = [{ label: 'Parking', quantity: 1, unitPrice: 12_00 }];
  for (const body of [{ pickup: 'Gare du Nord' }, { extras }]) {
    await partner.must.changeOrder({ ...copy, body });
    await server.runJobs();
  }

  await partner.must.advanceOrder({ ...copy, body: { type: 'cancel' } });
  await server.runJobs();

  const [{ changeSummary }] = await sender.records('handover');
  expect(changeSummary).toMatch(/Prix TTC.+67,00.+55,00/);
});

test('a sender who gets a ride back is shown a fare that their order does not take', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { copy } = await acceptedRide();
  await partner.must.changeOrder({ ...copy, body: { fare: 45_00 } });

  await partner.must.advanceOrder({ ...copy, body: { type: 'cancel' } });
  await server.runJobs();

  const [{ changeSummary }] = await sender.records('handover');
  expect(changeSummary).toMatch(/Prix TTC.+45,00.+55,00/);
});

test('the partner’s notice lists every change that they have not acknowledged', async () => {
  const { sender, partner, acceptedRide } = await twoPartners(server);
  const { ride } = await acceptedRide();

  for (const body of [{ fare: 30_00 }, { pickup: 'Gare du Nord' }]) {
    await sender.must.changeOrder({ ...ride, body });
    await server.runJobs();
  }

  const [{ changeSummary }] = await partner.records('handover');
  expect(changeSummary.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Prix TTC : 33,00 € (avant : 55,00 €)',
    'Prise en charge : Gare du Nord (avant : Gare de Lyon, Paris)',
  ]);
});

describe('a partner who edits an accepted ride', () => {
  test('shows the sender the old and the new value', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { copy } = await acceptedRide();

    await partner.must.changeOrder({ ...copy, body: { fare: 90_00 } });
    await server.runJobs();

    const [{ changeSummary }] = await sender.records('handover');
    expect(changeSummary.replaceAll('\u00a0', ' ')).toBe(
      'Prix TTC : 90,00 € (votre proposition : 55,00 €)',
    );
  });

  test('notifies the sender of the new time and price', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { copy } = await acceptedRide();
    await sender.pushes();

    await partner.must.changeOrder({ ...copy, body: { scheduledAt: NOON, fare: 90_00 } });

    expect(await sender.pushes()).toMatchObject([
      { title: 'Course modifiée', body: expect.stringMatching(/12:00, 90,00\s€ TTC/) },
    ]);
    expect(await sender.records('handover')).toMatchObject([{ needsAttention: true }]);
  });

  test('does not notify the sender of a private note', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { copy } = await acceptedRide();
    await sender.pushes();

    await partner.must.changeOrder({ ...copy, body: { notes: 'Siège enfant' } });

    expect(await sender.pushes()).toEqual([]);
  });
});

describe('a sender who cancels a ride', () => {
  test('closes the offer at once', async () => {
    const { sender, partner, offerRide } = await twoPartners(server);
    const { ride, offer } = await offerRide();

    await succeed(take(sender, ride, 'cancel'));

    expect(await refusalOf(partner.api.acceptHandover(offer))).toMatchObject({
      detail: 'Cette course a été annulée.',
    });
    expect(await partner.pushTitles()).toContain('Course annulée');
  });

  test('cancels the partner’s copy, and may then restore the ride as their own', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { order, ride, copy } = await acceptedRide();

    await succeed(take(sender, ride, 'cancel'));

    expect(await partner.pushTitles()).toContain('Course annulée');
    expect(await statusOf(partner, copy)).toBe('cancelled');
    expect(await succeed(take(sender, ride, 'restore'))).toEqual(order);
  });

  test('does not take back a ride that the partner has driven', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { ride, copy } = await acceptedRide();
    await succeed(take(partner, copy, 'complete'));

    await succeed(take(sender, ride, 'cancel'));
    await server.runJobs();

    expect(await statusOf(partner, copy)).toBe('done');
    expect(await refusalOf(take(sender, ride, 'restore'))).toMatchObject({ status: 422 });
  });

  test('does not take back a past ride that the partner has not yet completed', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { ride, copy } = await acceptedRide({ inMinutes: 30 });
    await server.setClock('2027-03-15T12:00:00Z');

    await succeed(take(sender, ride, 'cancel'));
    await server.runJobs();

    expect(await succeed(partner.invoice([copy.params]))).toMatchObject({ gross: 55_00 });
  });
});

describe('a partner’s cancellation also cancels the sender’s order', () => {
  test('when it carries a fee', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { ride, copy } = await acceptedRide();

    await partner.must.advanceOrder({ ...copy, body: { type: 'cancel', fee: 20_00 } });

    expect(await sender.pushTitles()).toContain('Course annulée');
    expect(await statusOf(sender, ride)).toBe('cancelled');
  });

  test('when the ride’s time has passed', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { ride, copy } = await acceptedRide({ inMinutes: 30 });
    await server.setClock('2027-03-15T12:00:00Z');

    await succeed(take(partner, copy, 'cancel'));

    expect(await sender.pushTitles()).toContain('Course annulée');
    expect(await statusOf(sender, ride)).toBe('cancelled');
  });
});

test('a partner who cancels gives the ride back, and the sender is warned until they acknowledge', async () => {
  const { sender, partner, handOver, acceptedRide } = await twoPartners(server);
  const { order, ride, offer, copy } = await acceptedRide();

  await succeed(take(partner, copy, 'cancel'));

  expect(await sender.pushTitles()).toContain('Course rendue');
  expect(await statusOf(sender, ride)).toBe('handed_refused');
  expect(await sender.records('handover')).toMatchObject([{ needsAttention: true }]);
  expect(await sender.must.acknowledgeHandover(offer)).toMatchObject({ needsAttention: false });
  expect(await succeed(handOver(order))).toMatchObject({ status: 'pending' });
});

test('ending a partnership closes its offers, and accepted rides stay linked', async () => {
  const { sender, partner, partnership, offerRide, acceptedRide } = await twoPartners(server);
  const [offered, accepted] = [await offerRide(), await acceptedRide()];
  await sender.pushes();

  await partner.must.removePartnership(partnership);

  expect((await sender.pushTitles()).sort()).toEqual(['Course refusée', 'Fin d’un partenariat']);
  expect(await statusOf(sender, offered.ride)).toBe('handed_refused');
  expect(await statusOf(partner, accepted.copy)).toBe('confirmed');
  await succeed(take(sender, accepted.ride, 'cancel'));
  expect(await partner.pushTitles()).toContain('Course annulée');
});

describe('a deleted account', () => {
  async function tablesNaming({ id }) {
    const { rows } = await server.context.pool.query(
      `select tablename from pg_tables where schemaname = 'public'
       and table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text like $1`,
      [`%${id}%`],
    );
    return rows;
  }

  test('of a partner gives the sender back the rides to come, and leaves no trace', async () => {
    const { sender, partner, offerRide, acceptedRide } = await twoPartners(server);
    const rides = [await offerRide(), await acceptedRide(), await acceptedRide({ inMinutes: 30 })];
    await server.setClock('2027-03-15T12:00:00Z');
    await sender.pushes();

    await partner.must.deleteAccount();

    expect((await sender.pushTitles()).sort()).toEqual(['Course refusée', 'Course rendue']);
    expect(await Promise.all(rides.map(({ ride }) => statusOf(sender, ride)))).toEqual([
      'handed_refused',
      'handed_refused',
      'handed_accepted',
    ]);
    expect(await tablesNaming(partner)).toEqual([]);
  });

  test('of a partner returns a ride that they had postponed past its offered time', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { ride, copy } = await acceptedRide({ inMinutes: 30 });
    await partner.must.changeOrder({ ...copy, body: { scheduledAt: NOON } });
    await server.setClock('2027-03-15T12:00:00Z');

    await partner.must.deleteAccount();

    expect(await sender.must.getOrder(ride)).toMatchObject({
      status: 'handed_refused',
      scheduledAt: NOON,
    });
  });

  test('of a sender leaves the partner their rides, with a warning', async () => {
    const { sender, partner, offerRide, acceptedRide } = await twoPartners(server);
    await offerRide();
    const { copy } = await acceptedRide();
    await partner.pushes();

    await sender.must.deleteAccount();

    expect((await partner.pushTitles()).sort()).toEqual([
      'Course à confirmer',
      'Proposition retirée',
    ]);
    expect(await tablesNaming(sender)).toEqual([]);
    await succeed(take(partner, copy, 'complete'));
    expect(await succeed(partner.invoice([copy.params]))).toMatchObject({ gross: 55_00 });
  });

  test('of a sender who has only just cancelled or moved a ride still reaches the partner', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const [cancelled, moved] = [await acceptedRide(), await acceptedRide()];
    await succeed(take(sender, cancelled.ride, 'cancel'));
    await sender.must.changeOrder({ ...moved.ride, body: { scheduledAt: NOON } });

    await sender.must.deleteAccount();

    expect(await statusOf(partner, cancelled.copy)).toBe('cancelled');
    expect(await partner.must.getOrder(moved.copy)).toMatchObject({ scheduledAt: NOON });
  });
});
