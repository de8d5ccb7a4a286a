import { A_PARTNER_PROFILE, twoPartners } from '@vtc/server/test/support/partners';
import { EXTENDED, expect, test } from './support/fixtures';
import { holdRequest, openInvoice } from './support/money';
import type { Phone } from './support/phone';

async function tapThrough(phone: Phone, ...controls: (string | RegExp)[]) {
  for (const control of controls) await phone.tap(control);
}

const openHandover = (phone: Phone) =>
  tapThrough(phone, 'Courses', /Anaïs Exemple/, /^Confier à un partenaire/);

test('a driver invites a partner and hands over a ride, then is notified that it is accepted', async ({
  server,
  phoneOf,
}) => {
  const sender = await server.aDriver();
  const partner = await server.aDriver({
    email: 'karim@driver.example',
    premium: false,
    profile: A_PARTNER_PROFILE,
  });
  const { id } = await sender.addOrder({ inMinutes: 24 * 60, distanceMeters: 18_000 });
  const [senderPhone, partnerPhone] = await Promise.all([phoneOf(sender), phoneOf(partner)]);
  await partnerPhone.tap('Plus');

  await tapThrough(senderPhone, 'Plus', /^Partenaires/, 'Inviter un confrère');
  await senderPhone.fill({ 'Son adresse e-mail': 'karim@nowhere.example' });
  await senderPhone.tap('Envoyer l’invitation');
  await senderPhone.sees('Aucun chauffeur n’est inscrit avec cette adresse');
  await senderPhone.review('partner-invitation');
  await senderPhone.fill({ 'Son adresse e-mail': 'Karim@driver.example ' });
  await senderPhone.tap('Envoyer l’invitation');

  await partnerPhone.tap(/^Notification.*Invitation d’un confrère/);
  await partnerPhone.sees('EVTC075270001');
  await partnerPhone.review('partners');
  await partnerPhone.tap('Accepter l’invitation');
  await senderPhone.tap(/^Karim Exemple/);
  await senderPhone.sees('EVTC075270002');
  await senderPhone.review('partner');

  await senderPhone.restart();
  await openHandover(senderPhone);
  await senderPhone.sees(/facturera 55,00.€ TTC au client/);
  await senderPhone.review('handover');
  await senderPhone.tap('Proposer la course');
  await senderPhone.sees('Proposée à Karim Exemple');

  await partnerPhone.tap(/^Notification.*Course proposée/);
  await partnerPhone.sees('Proposée par Exemple Transport');
  await expect(partnerPhone.text('Anaïs')).toHaveCount(0);
  await partnerPhone.review('inbox');
  await partnerPhone.tap('Accepter');

  await senderPhone.tap(/^Notification.*Course acceptée/);
  await senderPhone.sees('Karim Exemple a accepté cette course et la facturera');
  await senderPhone.review('handover-accepted');
  expect(await sender.must.getOrder({ params: { id } })).toMatchObject({
    status: 'handed_accepted',
  });
  await partnerPhone.sees('Course confiée par Exemple Transport');
  await partnerPhone.sees('Anaïs Exemple');
});

test(
  'with notifications denied, the inbox fills on refresh and Settings offers them',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const { sender, partner, offerRide } = await twoPartners(server);
    const [senderPhone, partnerPhone] = await Promise.all([phoneOf(sender), phoneOf(partner)]);
    await partnerPhone.tap('Plus');
    await partnerPhone.page.evaluate(() => localStorage.setItem('pushDenied', '1'));
    await partnerPhone.restart();
    await tapThrough(partnerPhone, 'Plus', /^Courses reçues/);
    await partnerPhone.sees('Aucune course reçue');

    await offerRide();
    await tapThrough(partnerPhone, 'Actualiser', 'Refuser', 'Refuser la course');
    await partnerPhone.sees('Refusée');
    await partnerPhone.review('inbox-answered');

    await senderPhone.tap('Voir la course');
    await expect(senderPhone.control(/^Confier à un partenaire/)).toBeVisible();
    await senderPhone.review('handover-refused');
    await senderPhone.tap('C’est noté');
    await expect(senderPhone.control('C’est noté')).toHaveCount(0);

    await tapThrough(partnerPhone, 'Retour', /^Réglages/, /^Activer les notifications/);
    await partnerPhone.sees(/^Activées$/);

    const tokenRemoval = partnerPhone.page.waitForResponse('**/v1/device-tokens/remove');
    await tapThrough(partnerPhone, 'Se déconnecter', 'Me déconnecter');
    expect((await tokenRemoval).status()).toBe(200);
  },
);

test('a driver keeps the client, and the partner sees only the price set for them', async ({
  server,
  phoneOf,
}) => {
  const { sender, partner } = await twoPartners(server);
  await sender.addOrder({ inMinutes: 24 * 60, fare: 120_00, priceBasis: 'gross' });
  const senderPhone = await phoneOf(sender);

  await openHandover(senderPhone);
  await senderPhone.tap(/^Je garde le client/);
  await senderPhone.fill({
    'Prix du partenaire (TTC)': '85,5',
    'Message (facultatif)': 'Accueil avec pancarte',
  });
  await senderPhone.review('subcontract');
  await senderPhone.tap('Proposer la course');
  await senderPhone.sees('Proposée à Karim Exemple');

  const partnerPhone = await phoneOf(partner);
  await partnerPhone.tap('Plus');
  await expect(partnerPhone.control(/^Courses reçues/)).toContainText('1 en attente');
  await tapThrough(partnerPhone, 'Accueil', 'Répondre');
  await partnerPhone.sees('Sous-traitance pour Exemple Transport');
  await partnerPhone.tap('Accepter');
  await partnerPhone.sees('vous facturez Exemple Transport');
  await partnerPhone.sees(/85,50.€/);
  await expect(partnerPhone.text('120,00')).toHaveCount(0);
  await partnerPhone.review('subcontracted-ride');
  await partnerPhone.tap('Justificatif');
  await partnerPhone.sees('EVTC075270002');
  await partnerPhone.sees('Anaïs Exemple');
  await senderPhone.sees(/cette course pour 85,50.€ TTC/);
});

test(
  'the time that a partner moved stays on the sender’s ride once acknowledged',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const { sender, partner, acceptedRide } = await twoPartners(server);
    const { copy } = await acceptedRide();
    await partner.must.changeOrder({ ...copy, body: { scheduledAt: '2027-03-16T11:00:00Z' } });
    await server.runJobs();
    const phone = await phoneOf(sender);
    await phone.tap('Courses');
    await phone.tap(/Gare de Lyon/);

    await phone.tap('C’est noté');

    await phone.sees(/Sur le bon de .+\sHoraire.+12:00/);
    await phone.review('handover-copy-differences');
  },
);

test(
  'a partner who returns a ride offline is warned until the sender has it back',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const { partner, acceptedRide } = await twoPartners(server);
    await acceptedRide({}, { subcontractPrice: 40_00 });
    const phone = await phoneOf(partner);
    await phone.tap(/Gare de Lyon/);
    await phone.goOffline();

    await tapThrough(phone, 'Annuler la course', 'Confirmer l’annulation');

    await phone.sees('Exemple Transport ne l’a pas reçu');
    await phone.review('handover-unsent-change');
    await phone.tap('Appeler Exemple Transport');
    expect(await phone.handedOut()).toEqual(['tel:+33639980001']);
    await phone.goOnline();
    await phone.sees('Course rendue à Exemple Transport.');
    await expect(phone.text('ne l’a pas reçu')).toBeHidden();
  },
);

test(
  'a form that is saved while a notification covers it closes on the way back',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const { partner, offerRide } = await twoPartners(server);
    await partner.invoiceRide();
    const phone = await phoneOf(partner);
    await openInvoice(phone, 'F-2027-0001');
    await phone.tap('Marquer payée');
    const request = await holdRequest(phone, '/v1/payments', 'Enregistrer le paiement');
    await offerRide();
    await phone.tap(/^Notification.*Course proposée/);
    await request.continue();
    await phone.sees('Paiement enregistré');

    await phone.tap('Retour');

    await expect(phone.control('Facture acquittée')).toBeVisible();
  },
);

test('a partnership ends only after a confirmation', EXTENDED, async ({ server, phoneOf }) => {
  const { sender } = await twoPartners(server);
  const countPartnerships = async () => (await sender.must.listPartnerships()).partnerships.length;
  const phone = await phoneOf(sender);

  await tapThrough(phone, /^Plus/, /^Partenaires/, /^Karim Exemple/, 'Mettre fin au partenariat');
  await phone.review('partnership-end');
  expect(await countPartnerships()).toBe(1);

  await phone.tap('Confirmer la fin du partenariat');
  await expect.poll(countPartnerships).toBe(0);
});
