import { aBillingDriver } from '@vtc/server/test/support/billing';
import { expect, test } from './support/fixtures';
import { openInvoice, seesTitle, seesTotals } from './support/money';

test('on a 60.00 invoice a credit of 70 is refused, and a credit of 60 cancels it', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server, { profile: { vatRate: 20_00 } });
  const invoice = await driver.invoiceRide({ fare: 50_00 });
  const phone = await phoneOf(driver);
  await openInvoice(phone, 'F-2027-0001');

  await phone.tap(/^Émettre un avoir/);
  await phone.fill({ 'Montant TTC': '70', Motif: 'Course contestée' });
  await phone.tap('Émettre l’avoir');
  await phone.sees('L’avoir ne peut pas dépasser 60,00 €');
  await phone.fill({ 'Montant TTC': '60' });
  await phone.review('credit-note-editor');
  await phone.tap('Émettre l’avoir');

  await seesTitle(phone, 'A-2027-0002');
  await seesTotals(phone, { 'Total HT': '50,00 €', 'TVA 20 %': '10,00 €' });
  await phone.sees('Annulée par avoir');
  expect(await driver.reread(invoice)).toMatchObject({ status: 'credited_full' });
  await phone.review('credit-note');
});

test('correcting a paid invoice reopens its ride, and the payment follows to the new invoice', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server);
  await driver.pay(await driver.invoiceRide(), 55_00, { method: 'cheque' });
  const phone = await phoneOf(driver);
  await openInvoice(phone, 'F-2027-0001');

  await phone.tap(/^Corriger/);
  await phone.sees('Les 55,00 € reçus sont conservés');
  await phone.tap('Erreur d’adresse');
  await phone.review('correction');
  await phone.tap('Annuler par un avoir');
  await phone.tap('Facturer');

  await seesTitle(phone, 'F-2027-0003');
  await expect(phone.control(/Chèque/)).toContainText('55,00 €');
  await expect(phone.control('Marquer payée')).toHaveCount(0);
  expect(await driver.collected()).toBe(55_00);
});
