import { aBillingDriver } from '@vtc/server/test/support/billing';
import { A_HOTEL } from '@vtc/server/test/support/examples';
import { EXTENDED, expect, test } from './support/fixtures';
import { holdRequest, loseNextReply, openInvoice } from './support/money';

test('just after midnight in Paris, a payment keeps the day that was picked, and can be undone', async ({
  server,
  phoneOf,
}) => {
  await server.setClock('2027-07-14T22:30:00.000Z');
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide({ fare: 70_00 });
  const phone = await phoneOf(driver);
  await openInvoice(phone, 'F-2027-0001');

  await phone.tap('Marquer payée');
  await expect(phone.field('Date du paiement')).toHaveValue('2027-07-15');
  await phone.fill({ 'Date du paiement': '2027-07-16' });
  await phone.tap('Enregistrer le paiement');
  await phone.sees('ne peut pas dépasser aujourd’hui, le 15 juillet 2027');
  await phone.fill({ 'Date du paiement': '2027-07-15' });
  await phone.tap('Espèces');
  await phone.review('payment-editor');
  await phone.tap('Enregistrer le paiement');

  await phone.tap(/Espèces Le 15 juillet 2027/);
  expect(await driver.records('payment')).toMatchObject([{ paidOn: '2027-07-15', amount: 77_00 }]);
  await phone.review('payment');
  await phone.tap('Annuler ce paiement');
  await phone.review('payment-reversal');
  await phone.tap('Confirmer l’annulation');
  await expect(phone.control('Marquer payée')).toBeVisible();
  expect(await driver.reread(invoice)).toMatchObject({ balance: 77_00 });
});

test('one transfer is spread over the ticked invoices, once even if its reply is lost', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server);
  const clientId = (await driver.addClient(A_HOTEL)).id;
  const invoices = [];
  for (const fare of [50_00, 60_00, 80_00])
    invoices.push(await driver.invoiceRide({ clientId, fare }));
  const phone = await phoneOf(driver);

  await phone.tap(/Encaissé ce mois-ci/);
  await phone.tap('Saisir un paiement');
  await phone.sees('3 factures à encaisser');
  await phone.review('debtors');
  await phone.tap(/Hôtel de l’Étoile/);
  await phone.tap(/F-2027-0002/);
  await expect(phone.field('Montant reçu')).toHaveValue('143,00');
  await phone.tap(/F-2027-0002/);
  // From here the amount is the driver's, and no longer follows the ticks.
  await phone.fill({ 'Montant reçu': '85' });
  await phone.tap(/F-2027-0002/);
  await phone.review('grouped-payment');
  await loseNextReply(phone, '/v1/payments');
  await phone.tap('Enregistrer le paiement');
  await phone.sees('Connexion impossible, réessayez');
  await phone.tap('Enregistrer le paiement');

  await expect(phone.control(/2\sfactures/)).toContainText('85,00 €');
  const balances = (await Promise.all(invoices.map(driver.reread))).map(({ balance }) => balance);
  expect(balances).toEqual([0, 66_00, 58_00]);
  await phone.review('payments');
  await phone.tap('Vérifier l’intégrité');
  await phone.sees('Votre registre est intact : 4 écritures vérifiées');
  await phone.review('ledger-check');
});

test('a credit on a paid invoice is refunded, and comes off the money collected', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide();
  await driver.pay(invoice, 55_00);
  await driver.credit(invoice, 22_00);
  const phone = await phoneOf(driver);
  await openInvoice(phone, 'F-2027-0001');

  await phone.sees('22,00 € à rembourser');
  await phone.tap('Rembourser');
  await phone.sees('Montant remboursé');
  await phone.review('refund');
  await phone.tap('Enregistrer le remboursement');

  await expect(phone.control(/Remboursé/)).toContainText('-22,00 €');
  await phone.tap('Retour');
  await phone.tap('Accueil');
  await expect(phone.control(/Encaissé ce mois-ci/)).toContainText('33,00 €');
});

test(
  'an invoice paid after it was issued can be shared as a paid copy',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.pay(await driver.invoiceRide(), 55_00);
    const phone = await phoneOf(driver);
    await openInvoice(phone, 'F-2027-0001');

    const copy = await phone.sharedFile(() => phone.tap('Facture acquittée'));

    expect(copy.name).toBe('F-2027-0001-acquittee.pdf');
    await phone.review('invoice-paid-later');
  },
);

test(
  'the draft of a payment is not resumed once that payment is recorded',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const invoice = await driver.invoiceRide();
    const phone = await phoneOf(driver);
    await openInvoice(phone, 'F-2027-0001');
    await phone.tap('Marquer payée');
    await phone.fill({ 'Montant reçu': '20' });
    await phone.tap('Retour');

    await driver.pay(invoice, 20_00);
    await phone.goOnline();
    await phone.sees('Reste dû sur');
    await phone.tap('Marquer payée');

    await expect(phone.field('Montant reçu')).toHaveValue('35,00');
  },
);

test(
  'a slow reply does not close the screen that the driver has opened since',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.invoiceRide();
    const phone = await phoneOf(driver);
    await openInvoice(phone, 'F-2027-0001');
    await phone.tap('Marquer payée');
    const request = await holdRequest(phone, '/v1/payments', 'Enregistrer le paiement');
    await phone.tap('Retour');
    await phone.tap(/^Envoyer au client/);

    await request.continue();

    await phone.sees('Paiement enregistré');
    await expect(phone.control('Envoyer l’e-mail')).toBeVisible();
  },
);
