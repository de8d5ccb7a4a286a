import { aBillingDriver } from '@vtc/server/test/support/billing';
import { A_HOTEL } from '@vtc/server/test/support/examples';
import { EXTENDED, expect, test } from './support/fixtures';
import { openInvoice } from './support/money';

test('an overdue invoice is chased for its balance in three taps', async ({ server, phoneOf }) => {
  const driver = await aBillingDriver(server);
  const billingEmail = 'compta@hotel.example';
  const hotel = await driver.addClient({ ...A_HOTEL, billingEmail, remindsAutomatically: true });
  const invoice = await driver.invoiceRide({ clientId: hotel.id, fare: 220_00 });
  await driver.credit(invoice, 22_00);
  await driver.pay(invoice, 90_00);
  await server.setClock('2027-04-15T09:00:00.000Z');
  await server.runJobs();
  const phone = await phoneOf(driver);

  await phone.tap(/F-2027-0001/);
  await phone.sees('Relance automatique le lun. 19 avr.');
  await phone.tap(/^Relancer/);
  await phone.sees('solde de 130,00 €');
  await phone.review('reminder');
  await phone.tap('Envoyer l’e-mail');
  expect(phone.taps).toBe(3);

  await phone.sees('Relance envoyée le jeu. 15 avr. à 11:0');
  await phone.sees('Relance automatique le jeu. 22 avr.');
  await phone.review('invoice-reminded');
  expect((await server.mailTo(billingEmail))[0].text).toContain('130,00\u00a0€');
});

test(
  'a refused address is shown, and the corrected one is kept',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.invoiceRide();
    const phone = await phoneOf(driver);
    async function sendTo(address: string) {
      await phone.fill({ 'E-mail du client': address });
      await expect(phone.control(/Retenir cette adresse/)).toBeChecked();
      await phone.tap('Envoyer l’e-mail');
    }
    await openInvoice(phone, 'F-2027-0001');
    await phone.tap(/^Envoyer au client/);
    await phone.tap('Envoyer l’e-mail');
    await phone.sees('Indiquez une adresse e-mail.');

    await sendTo('anais@client.invalid');
    await phone.sees('l’adresse anais@client.invalid a été refusée');
    await phone.review('invoice-refused');
    await phone.tap('Corriger l’adresse');
    await sendTo(' Anais@Client.example ');

    await phone.sees('Envoyé le lun. 15 mars');
    await expect(phone.control('Corriger l’adresse')).toBeHidden();
    expect(await driver.records('client')).toMatchObject([
      { billingEmail: 'anais@client.example' },
    ]);
    await phone.tap(/^Envoyer au client/);
    await phone.text(/^Non distribué$/).scrollIntoViewIfNeeded();
    await phone.review('sending-history');
  },
);

test('a credit note goes by WhatsApp or SMS in the client’s language, with a link that can be revoked', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server);
  const { id: clientId } = await driver.addClient({ language: 'en' });
  await driver.credit(await driver.invoiceRide({ clientId }), 11_00);
  const phone = await phoneOf(driver);
  await openInvoice(phone, 'A-2027-0002');
  await phone.tap(/^Envoyer au client/);

  await phone.tap('WhatsApp');
  await expect.poll(phone.handedOut).toHaveLength(1);
  await phone.tap('SMS');
  await expect.poll(phone.handedOut).toHaveLength(2);

  const [whatsApp, sms] = await phone.handedOut();
  const [chat, text] = whatsApp.split('?text=');
  expect([chat, sms]).toEqual(['https://wa.me/33639980012', `sms:+33639980012?body=${text}`]);
  expect(decodeURIComponent(text)).toContain('your credit note A-2027-0002 for €11.00');
  const [link] = decodeURIComponent(text).match(/http\S+/);
  expect((await fetch(link)).headers.get('content-type')).toBe('application/pdf');
  await expect(phone.control('Désactiver le lien')).toBeVisible();
  await phone.review('sending-link');

  await phone.tap('Désactiver le lien');
  await phone.review('sending-revocation');
  await phone.tap('Désactiver');
  await phone.sees('Lien désactivé');
  await phone.page.goto(link);
  await phone.sees('Ce lien n’est plus valable');
  await phone.review('dead-link');
});
