import { randomUUID } from 'node:crypto';
import { bookingProof } from '@vtc/core/orders/booking-proof';
import { describe, expect, test } from 'vitest';
import { A_HOTEL } from '../support/examples';
import { twoPartners } from '../support/partners';
import { errorCodes, refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function proofOf(driver, ride) {
  const order = await driver.must.getOrder(ride);
  const client = await driver.must.getClient({ params: { id: order.clientId } });
  const { items } = await succeed(
    bookingProof({ order, client, profile: await driver.must.getProfile() }),
  );
  return Object.fromEntries(items.map(({ key, value }) => [key, value]));
}

describe('a ride handed over with its client', () => {
  test('becomes the partner’s to drive and to bill, at the price that the client was given', async () => {
    const { sender, partner, offerRide } = await twoPartners(server);
    await sender.addOrder();
    const extras = [{ label: 'Siège enfant', quantity: 2, unitPrice: 5_00 }];
    const { order, ride, offer } = await offerRide({ extras, notes: 'Cliente bavarde' });

    expect(await sender.must.getOrder(ride)).toMatchObject({ status: 'handed_pending' });
    expect(await partner.pushes()).toEqual([
      {
        title: 'Course proposée',
        body: 'Exemple Transport vous propose une course le mar. 16 mars à 10:00.',
        opens: { kind: 'inbox' },
      },
    ]);
    expect(JSON.stringify(await partner.must.listChanges())).not.toMatch(/Anaïs|39980012|bavarde/);

    const copy = { params: { id: (await partner.must.acceptHandover(offer)).orderId } };

    expect(await sender.pushes()).toMatchObject([
      { title: 'Course acceptée', opens: { kind: 'order', id: order.id } },
    ]);
    expect(await sender.must.getOrder(ride)).toMatchObject({ status: 'handed_accepted' });
    expect(await partner.must.getOrder(copy)).toMatchObject({
      number: 'BC-2027-0001',
      status: 'confirmed',
      bookedAt: order.bookedAt,
      notes: null,
    });
    expect(await proofOf(partner, copy)).toMatchObject({
      vtcRegistration: 'EVTC075270002',
      client: 'Anaïs Exemple',
    });

    await server.setClock('2027-03-16T12:00:00Z');
    expect(await refusalOf(sender.invoice([order]))).toMatchObject({ status: 422 });
    expect(await succeed(partner.invoice([copy.params]))).toMatchObject({ vat: 0, gross: 66_00 });
  });

  test('adds the client to the partner’s list only the first time', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const hotel = { clientId: (await sender.addClient(A_HOTEL)).id };

    for (const fields of [{}, hotel, {}, hotel]) await acceptedRide(fields);

    expect(await partner.records('client')).toHaveLength(2);
  });
});

describe('a subcontracted ride', () => {
  const terms = { subcontractPrice: 70_00, message: 'Pancarte, s’il te plaît' };

  test('is billed by the partner to the sender, and by the sender to the client', async () => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { order, ride, copy } = await acceptedRide({ fare: 876_54, priceBasis: 'gross' }, terms);
    await sender.must.changeOrder({ ...ride, body: { fare: 987_65, notes: 'Vendue 987,65' } });

    expect(await partner.pushTitles()).toEqual(['Course proposée']);
    expect(JSON.stringify(await partner.must.listChanges())).not.toMatch(/:87654|:98765|Vendue/);
    expect(await partner.records('client')).toMatchObject([
      { type: 'company', name: 'Exemple Transport', siret: '12345678200010' },
    ]);
    expect(await partner.must.getOrder(copy)).toMatchObject({
      notes: terms.message,
      passengerPhone: '+33639980012',
    });
    expect(await proofOf(partner, copy)).toMatchObject({ client: 'Anaïs Exemple' });

    await server.setClock('2027-03-16T12:00:00Z');
    expect(await succeed(partner.invoice([copy.params]))).toMatchObject({ gross: 70_00 });
    expect(await succeed(sender.invoice([order]))).toMatchObject({ gross: 987_65 });
  });

  test('is the only way to hand over a ride with a live deposit', async () => {
    const { sender, handOver, offerRide } = await twoPartners(server);
    const takeDeposit = ({ id }) =>
      sender.api.issueDepositInvoice({ body: { id: randomUUID(), orderId: id, gross: 20_00 } });
    const order = await sender.addOrder({ inMinutes: 600 });
    await succeed(takeDeposit(order));

    expect(await refusalOf(handOver(order))).toMatchObject({ code: 'deposit_prevents_transfer' });
    expect(await succeed(handOver(order, terms))).toMatchObject({ status: 'pending' });
    expect(await refusalOf(takeDeposit((await offerRide()).order))).toMatchObject({ status: 422 });
  });
});

describe('an offer', () => {
  test('that is refused leaves the sender free to offer the ride again, and to withdraw', async () => {
    const { sender, partner, handOver, offerRide } = await twoPartners(server);
    const { order, ride, offer } = await offerRide();

    await partner.must.refuseHandover(offer);
    expect(await sender.pushTitles()).toEqual(['Course refusée']);
    expect(await sender.must.getOrder(ride)).toMatchObject({ status: 'handed_refused' });

    const { id } = await succeed(handOver(order));
    await sender.must.withdrawHandover({ params: { id } });
    expect(await partner.pushTitles()).toContain('Proposition retirée');
    expect(await sender.must.getOrder(ride)).toEqual(order);
    expect(await refusalOf(partner.api.acceptHandover({ params: { id } }))).toMatchObject({
      detail: 'Cette proposition a été retirée.',
    });
  });

  test('expires two hours before the ride, which goes back to its sender', async () => {
    const { sender, partner, offerRide } = await twoPartners(server);
    const { order, ride, offer } = await offerRide({ scheduledAt: '2027-03-15T15:00:00.000Z' });

    await server.setClock('2027-03-15T12:58:00Z');
    expect(await sender.pushTitles()).toEqual([]);

    await server.setClock('2027-03-15T13:00:00Z');
    expect(await refusalOf(partner.api.acceptHandover(offer))).toMatchObject({
      detail: 'Cette proposition a expiré.',
    });
    expect(await sender.pushTitles()).toEqual(['Course sans réponse']);
    expect(await sender.must.getOrder(ride)).toEqual(order);
  });

  test('has one winner when it is accepted, refused, withdrawn and due at the same moment', async () => {
    const { sender, partner, offerRide } = await twoPartners(server);
    const offers = await Promise.all(
      Array.from({ length: 6 }, () => offerRide({ scheduledAt: '2027-03-15T11:20:00.000Z' })),
    );
    const answers = [
      partner.api.acceptHandover,
      partner.api.refuseHandover,
      sender.api.withdrawHandover,
    ];

    const [, ...races] = await Promise.all([
      server.setClock('2027-03-15T09:19:59.900Z').then(server.runJobs).then(server.runJobs),
      ...offers.map(({ offer }) =>
        Promise.all([...answers, ...answers].map((answer) => answer(offer))),
      ),
    ]);

    const [sent, received] = [await sender.records('handover'), await partner.records('handover')];
    const orderStatuses = {
      accepted: 'handed_accepted',
      refused: 'handed_refused',
      withdrawn: 'confirmed',
      expired: 'confirmed',
    };
    for (const [index, { handover, ride }] of offers.entries()) {
      const { status } = sent.find(({ id }) => id === handover.id);
      expect(errorCodes(races[index])).toEqual(
        Array(status === 'expired' ? 6 : 5).fill('handover_closed'),
      );
      expect(received.find(({ id }) => id === handover.id).status).toBe(status);
      expect((await sender.must.getOrder(ride)).status).toBe(orderStatuses[status]);
    }
    expect(await partner.records('order')).toHaveLength(
      sent.filter(({ status }) => status === 'accepted').length,
    );
  });

  test('accepted again after a lost reply makes one copy', async () => {
    const { partner, offerRide } = await twoPartners(server);
    const { offer } = await offerRide();
    const accept = () => partner.must.acceptHandover(offer, { idempotencyKey: 'one tap' });

    expect(await accept()).toEqual(await accept());
    expect(await partner.records('order')).toHaveLength(1);
  });

  test('is accepted only by its partner, who needs a VTC number', async () => {
    const { sender, partner, offerRide } = await twoPartners(server, { vtcRegistration: null });
    const { offer } = await offerRide();
    const drivers = [sender, await server.aDriver(), partner];

    const answers = await Promise.all(drivers.map(({ api }) => api.acceptHandover(offer)));

    expect(errorCodes(answers)).toEqual([
      'handover_not_found',
      'handover_not_found',
      'vtc_registration_missing',
    ]);
  });

  test('needs Premium, an active partner, and a ride of one’s own that is still to come', async () => {
    const { sender, partner, handOver, acceptedRide } = await twoPartners(server);
    const { order: handed, copy } = await acceptedRide();
    const order = await sender.addOrder({ inMinutes: 600 });
    const invited = await server.aDriver();
    await sender.must.invitePartner({ body: { id: randomUUID(), email: invited.email } });
    const handBack = () =>
      partner.api.handOver({
        body: { id: randomUUID(), orderId: copy.params.id, partnerId: sender.id },
      });

    const refused = [
      await handOver(order, { partnerId: invited.id }),
      await handOver(order, { partnerId: sender.id }),
      await handOver(await sender.addOrder({ inMinutes: -5 })),
      await handOver(handed),
      await handOver(copy.params),
      await handBack(),
      await server.control('lifetime-premium', { driverId: partner.id }).then(handBack),
    ];

    expect(errorCodes(refused)).toEqual([
      'partnership_required',
      'partnership_required',
      'ride_already_started',
      'order_status_forbids',
      'order_not_found',
      'premium_required',
      'ride_already_handed',
    ]);
    expect(await sender.must.getOrder({ params: { id: order.id } })).toEqual(order);
  });
});
