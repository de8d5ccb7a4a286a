import { randomUUID } from 'node:crypto';

/** A sole trader under the VAT franchise. */
export const A_PARTNER_PROFILE = {
  legalName: 'Karim Exemple',
  legalForm: 'ME',
  siret: '98765432400019',
  phone: '06 39 98 00 02',
  vtcRegistration: 'EVTC075270002',
  vatRate: 0,
};

/** Gives a driver a phone. `pushes` runs the jobs, and returns what it has received since last asked. */
export async function withPhone(server, driver) {
  await driver.must.registerDeviceToken({ body: { platform: 'ios', token: driver.id } });
  async function pushes() {
    await server.runJobs();
    return server.control('push/collect', { token: driver.id });
  }
  return { ...driver, pushes, pushTitles: async () => (await pushes()).map(({ title }) => title) };
}

/** A Premium sender who charges 10 %, and their partner, who has no Premium. */
export async function twoPartners(server, partnerProfile = {}) {
  const [sender, partner] = await Promise.all([
    server.aDriver(),
    server.aDriver({ premium: false, profile: { ...A_PARTNER_PROFILE, ...partnerProfile } }),
  ]);
  const { id } = await sender.must.invitePartner({
    body: { id: randomUUID(), email: partner.email },
  });
  const partnership = { params: { id } };
  await partner.must.acceptPartnership(partnership);

  const handOver = (order, terms = {}) =>
    sender.api.handOver({
      body: { id: randomUUID(), orderId: order.id, partnerId: partner.id, ...terms },
    });

  /** Books a ride, by default for this time tomorrow, and offers it. */
  async function offerRide(fields = {}, terms = {}) {
    const order = await sender.addOrder({ inMinutes: 24 * 60, ...fields });
    const handover = (await handOver(order, terms))._unsafeUnwrap();
    return {
      order,
      handover,
      ride: { params: { id: order.id } },
      offer: { params: { id: handover.id } },
    };
  }

  async function acceptedRide(fields = {}, terms = {}) {
    const offered = await offerRide(fields, terms);
    const { orderId } = await partner.must.acceptHandover(offered.offer);
    return { ...offered, copy: { params: { id: orderId } } };
  }

  return {
    sender: await withPhone(server, sender),
    partner: await withPhone(server, partner),
    partnership,
    handOver,
    offerRide,
    acceptedRide,
  };
}
