import { randomUUID } from 'node:crypto';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { A_HOTEL } from '@vtc/server/test/support/examples';
import { EXTENDED, expect, test } from './support/fixtures';
import { loseNextReply, openInvoice, openRide, seesTitle, seesTotals } from './support/money';

const YESTERDAY = { inMinutes: -24 * 60 };

test('two taps turn a 50.00 ride at 20 % into the year’s first invoice, which cannot be edited', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false, profile: { vatRate: 20_00 } });
  await driver.addOrder({ ...YESTERDAY, fare: 50_00 });
  const phone = await phoneOf(driver);

  await openRide(phone);
  await phone.sees('60,00 € TTC · Anaïs Exemple');
  await phone.sees('Il vous reste 3 factures gratuites sur 3');
  await phone.review('invoice-action');
  await phone.tap('Facturer');

  await seesTitle(phone, 'F-2027-0001');
  expect(phone.taps).toBe(2);
  await seesTotals(phone, { 'Total HT': '50,00 €', 'TVA 20 %': '10,00 €', 'Total TTC': '60,00 €' });
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  await expect(phone.control(/Modifier|Supprimer/)).toHaveCount(0);
  await phone.review('invoice');

  await phone.tap('Aperçu du PDF');
  const source = await phone.page.getByTitle('Aperçu de F-2027-0001').getAttribute('src');
  expect((await fetch(source)).headers.get('content-type')).toBe('application/pdf');
  await phone.review('invoice-preview');
});

test('four taps give an invoice paid by card to the share sheet, with no VAT under the franchise', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  await driver.addOrder({ ...YESTERDAY, fare: 58_00 });
  const phone = await phoneOf(driver);

  await openRide(phone);
  await phone.tap('Payée par carte');
  await phone.sees('Payée le dim. 14 mars 2027');
  await phone.review('invoice-paid-on-ride-day');
  await phone.tap('Facturer');
  await seesTitle(phone, 'F-2027-0001');
  const { name, bytes } = await phone.sharedFile(() => phone.tap('Partager'));

  expect(phone.taps).toBe(4);
  expect([name, bytes.toString('latin1', 0, 5)]).toEqual(['F-2027-0001.pdf', '%PDF-']);
  expect(await driver.records('payment')).toMatchObject([
    { method: 'card', amount: 58_00, paidOn: '2027-03-14' },
  ]);
  await seesTotals(phone, { Total: '58,00 €' });
  await expect(phone.text(/TVA|TTC/)).toHaveCount(0);
  await phone.review('invoice-paid');
});

test(
  'two phones that invoice at the same moment get consecutive numbers',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.addOrder({ ...YESTERDAY, pickup: 'Gare du Nord' });
    await driver.addOrder({ ...YESTERDAY, pickup: 'Gare Montparnasse' });
    const phones = [await phoneOf(driver), await phoneOf(driver)];
    await openRide(phones[0], /Gare du Nord/);
    await openRide(phones[1], /Gare Montparnasse/);

    await Promise.all(phones.map((phone) => phone.tap('Facturer')));

    const shown = await Promise.all(
      phones.map(({ page }) => page.getByRole('heading', { name: /^F-/ }).textContent()),
    );
    expect(shown.sort()).toEqual(['F-2027-0001', 'F-2027-0002']);
    expect(await driver.issuedNumbers()).toEqual(shown);
  },
);

test(
  'offline, invoicing asks for a connection while a new client is kept and synced later',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.addOrder(YESTERDAY);
    const phone = await phoneOf(driver);
    await openRide(phone);

    await phone.goOffline();
    await phone.sees('Connexion requise pour numéroter la facture');
    await phone.tap('Facturer');
    await phone.sees('Connexion impossible, réessayez');
    await phone.review('invoice-offline');
    await phone.tap('Retour');
    await phone.tap('Clients');
    await phone.tap('Nouveau client');
    await phone.fill({ Nom: 'Bruno Exemple' });
    await phone.tap(/^Enregistrer/);
    await phone.sees('Bruno Exemple');
    await phone.goOnline();

    await expect
      .poll(() => driver.records('client'))
      .toContainEqual(expect.objectContaining({ name: 'Bruno Exemple' }));
    expect(await driver.issuedNumbers()).toEqual([]);
  },
);

test('a lost reply, then a double tap, issue one invoice', async ({ server, phoneOf }) => {
  const driver = await aBillingDriver(server);
  await driver.addOrder(YESTERDAY);
  const phone = await phoneOf(driver);
  await openRide(phone);

  await loseNextReply(phone, '/v1/invoices');
  await phone.tap('Facturer');
  await phone.sees('Connexion impossible, réessayez');
  await phone.control('Facturer').dblclick();

  await seesTitle(phone, 'F-2027-0001');
  expect(await driver.issuedNumbers()).toEqual(['F-2027-0001']);
});

test('the insurer is asked for before the first invoice', EXTENDED, async ({ server, phoneOf }) => {
  const driver = await aBillingDriver(server, { profile: { insurance: null } });
  await driver.addOrder(YESTERDAY);
  const phone = await phoneOf(driver);
  await openRide(phone);

  await phone.tap('Facturer');
  await phone.fill({
    Assureur: 'Assurances Exemple',
    'Adresse de l’assureur': '2 rue Fictive, 79000 Niort',
    'Numéro du contrat': 'RC-0001',
  });
  expect(await driver.issuedNumbers()).toEqual([]);
  await phone.tap('Enregistrer');
  await phone.tap('Facturer');

  await seesTitle(phone, 'F-2027-0001');
});

test('five taps put a hotel’s 30 rides on one invoice, without the one unticked', async ({
  server,
  phoneOf,
}) => {
  await server.setClock('2027-03-02T09:00:00.000Z');
  const driver = await aBillingDriver(server);
  const ride = { clientId: (await driver.addClient(A_HOTEL)).id, fare: 60_00, priceBasis: 'gross' };
  await driver.addOrders(30, { ...ride, scheduledAt: '2027-02-28T22:30:00.000Z' });
  await driver.addOrder({
    ...ride,
    scheduledAt: '2027-01-31T23:30:00.000Z',
    passengerName: 'M. Litige',
  });
  await driver.addOrder({ ...ride, scheduledAt: '2027-01-31T22:30:00.000Z' });
  await driver.addOrder({ scheduledAt: '2027-02-10T09:00:00.000Z' });
  await driver.addOrder({ ...ride, scheduledAt: '2027-03-01T09:00:00.000Z' });
  const phone = await phoneOf(driver);

  await phone.tap('Factures');
  await phone.sees('Aucune facture');
  await phone.tap('Facture mensuelle');
  await phone.sees('31 courses');
  await phone.sees('Il reste aussi des courses à facturer pour janvier 2027');
  await phone.review('monthly-clients');
  await phone.tap(/Hôtel de l’Étoile/);
  await phone.sees('à émettre au plus tard le 28 février 2027');
  await phone.tap(/M. Litige/);
  await phone.sees('30 courses sur 31');
  await phone.review('monthly-rides');
  await phone.tap('Facturer');

  await seesTotals(phone, {
    'Total HT': '1 636,36 €',
    'TVA 10 %': '163,64 €',
    'Total TTC': '1 800,00 €',
  });
  expect(phone.taps).toBe(5);
});

test('a deposit cannot exceed the price, and the final invoice deducts it', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  await driver.addOrder({ inMinutes: 90, fare: 220_00, priceBasis: 'gross' });
  const phone = await phoneOf(driver);
  await openRide(phone);

  await phone.tap('Demander un acompte');
  await phone.fill({ 'Acompte TTC': '220,01' });
  await phone.tap('Facturer l’acompte');
  await phone.sees('ne peut pas dépasser ce qui reste à facturer, soit 220,00 €');
  await phone.tap('30 %');
  await phone.review('deposit');
  await phone.tap('Facturer l’acompte');
  await seesTitle(phone, 'F-2027-0001');
  await seesTotals(phone, { 'Total TTC': '66,00 €' });

  await phone.tap('Retour');
  await phone.tap('Terminer la course');
  await phone.sees('154,00 € TTC (acompte déduit)');
  await phone.sees('66,00 € d’acompte restent à encaisser.');
  await phone.review('ride-with-unpaid-deposit');
  await phone.tap('Facturer');
  await phone.sees('Acompte déduit : facture F-2027-0001');
  await seesTotals(phone, {
    'Total HT': '140,00 €',
    'TVA 10 %': '14,00 €',
    'Total TTC': '154,00 €',
  });
});

test('the list keeps invoices and credit notes in number order, with filters and a search', async ({
  server,
  phoneOf,
}) => {
  const driver = await aBillingDriver(server, { profile: { nextInvoiceNumber: 9999 } });
  const credited = await driver.invoiceRide();
  await driver.credit(credited, 55_00);
  await driver.pay(await driver.invoiceRide(), 55_00);
  await driver.invoiceRide({ clientId: (await driver.addClient(A_HOTEL)).id });
  const phone = await phoneOf(driver);
  // The list recycles its rows, so only their place on screen gives their order.
  const listed = () =>
    phone
      .control(/-2027-/)
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent.match(/[AF]-2027-\d+/)[0]),
      );
  const lists = (...numbers) => expect.poll(listed).toEqual(numbers);

  await phone.tap('Factures');
  await lists('F-2027-10002', 'F-2027-10001', 'A-2027-10000', 'F-2027-9999');
  await phone.review('invoices');
  await phone.tap('À encaisser');
  await lists('F-2027-10002');
  await phone.tap('Payées');
  await lists('F-2027-10001');
  await phone.tap('Avoirs');
  await lists('A-2027-10000', 'F-2027-9999');
  await phone.tap('Toutes');
  await phone.fill({ 'Rechercher une facture': "l'ETOILE" });
  await lists('F-2027-10002');
});

test(
  'a ride cancelled without a fee points to the credit note for its deposit',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.deposit(await driver.addOrder({ inMinutes: 90 }), 22_00);
    const phone = await phoneOf(driver);
    await openRide(phone);

    await phone.tap('Annuler la course');
    await phone.tap('Confirmer l’annulation');

    await phone.sees('La facture d’acompte F-2027-0001 reste valable.');
    await phone.review('cancelled-with-deposit');
    await phone.tap('Émettre un avoir');
    await phone.sees('Nouvel avoir');
  },
);

test(
  'an invoice issued just before the connection drops is shown as issued',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    await driver.addOrder();
    const phone = await phoneOf(driver);
    await openRide(phone);
    await phone.page.route('**/v1/changes*', (route) => route.abort());

    await phone.tap('Facturer');

    await phone.sees('Facture émise');
    await phone.review('invoice-unsynced');
  },
);

test(
  '11 rides at 65.00 TTC show ten lines of 59.09 and one of 59.10',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const { id: clientId } = await driver.addClient();
    await driver.invoice(
      await driver.addOrders(11, { clientId, fare: 65_00, priceBasis: 'gross' }),
    );
    const phone = await phoneOf(driver);

    await phone.tap('Factures');
    await phone.tap(/F-2027-0001/);
    await phone.tap(/Détail des 11/);

    await expect(phone.text(/^59,09/)).toHaveCount(10);
    await expect(phone.text(/^59,10/)).toHaveCount(1);
    await seesTotals(phone, { 'Total HT': '650,00 €', 'Total TTC': '715,00 €' });
  },
);

test('a deposit is issued as paid on the selected date', EXTENDED, async ({ server, phoneOf }) => {
  const driver = await server.aDriver();
  await driver.addOrder({ inMinutes: 600 });
  const phone = await phoneOf(driver);
  await openRide(phone);
  await phone.tap('Demander un acompte');
  await phone.tap('30 %');

  await phone.tap('Payée autrement');
  await phone.tap('Virement');
  await phone.fill({ 'Date du paiement': '2027-02-27' });
  await phone.review('deposit-paid');
  await phone.tap('Facturer l’acompte');

  await seesTitle(phone, 'F-2027-0001');
  expect(await driver.records('payment')).toMatchObject([{ paidOn: '2027-02-27' }]);
});

test(
  'a deposit kept as the cancellation fee gives an invoice of zero',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    await driver.deposit(await driver.addOrder({ inMinutes: 90, fare: 200_00 }), 60_00);
    const phone = await phoneOf(driver);
    await openRide(phone);

    await phone.tap('Annuler la course');
    await phone.tap('Garder l’acompte');
    await phone.review('cancel-keeping-deposit');
    await phone.tap('Confirmer l’annulation');
    await expect(phone.field('Total TTC')).toContainText('60,00');
    await phone.tap('Facturer');

    await seesTitle(phone, 'F-2027-0002');
    expect(await driver.records('invoice')).toContainEqual(
      expect.objectContaining({ kind: 'invoice', net: 0, vat: 0 }),
    );
  },
);

test(
  'a corrected ride shows the amount already received and the refund due',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const order = await driver.addOrder();
    await driver.correct((await driver.invoice([order], { paidWith: 'card' })).value);
    await driver.must.changeOrder({ params: { id: order.id }, body: { fare: 40_00 } });
    const phone = await phoneOf(driver);

    await openRide(phone);

    await phone.sees('55,00 € déjà reçus : il restera 11,00 € à rembourser.');
    await expect(phone.control('Payée par carte')).toBeHidden();
    await phone.review('invoice-carried-amount');
  },
);

test(
  'a corrected monthly invoice ticks only its own rides',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const { id: clientId } = await driver.addClient(A_HOTEL);
    const orders = await driver.addOrders(3, { ...YESTERDAY, clientId });
    await driver.invoice(orders.slice(1));
    const phone = await phoneOf(driver);
    await openInvoice(phone, 'F-2027-0001');

    await phone.tap(/^Corriger/);
    await phone.tap('Erreur d’adresse');
    await phone.tap('Annuler par un avoir');

    await phone.sees(/2\scourses sur 3/);
  },
);

test(
  'a SIRET that the register rejects is shown above « Facturer »',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const client = { ...A_HOTEL, id: randomUUID(), siret: '98765432400019' };
    await driver.must.addClientBatch({ body: { clients: [client] } });
    await server.runJobs();
    await driver.addOrder({ ...YESTERDAY, clientId: client.id });
    const phone = await phoneOf(driver);

    await phone.tap('Courses');
    await phone.tap(/Hôtel de l’Étoile/);

    await phone.sees('Corrigez-le avant de facturer.');
    await phone.review('invoice-unknown-siret');
  },
);

test(
  'a fee below the deposit opens a credit note for the excess',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const order = await driver.addOrder({ fare: 300_00, priceBasis: 'gross' });
    await driver.deposit(order, 90_00);
    await driver.must.advanceOrder({
      params: { id: order.id },
      body: { type: 'cancel', fee: 50_00 },
    });
    const phone = await phoneOf(driver);
    await openRide(phone);

    await phone.tap('Émettre un avoir');

    await expect(phone.field('Montant TTC')).toHaveValue('40,00');
  },
);
