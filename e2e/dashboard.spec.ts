import { aBillingDriver } from '@vtc/server/test/support/billing';
import { EXTENDED, expect, test } from './support/fixtures';

test(
  'after the daily job, an unpaid invoice is overdue on the dashboard for what is left',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await aBillingDriver(server);
    const invoice = await driver.invoiceRide({ fare: 220_00 });
    await driver.credit(invoice, 22_00);
    await driver.pay(invoice, 90_00);
    await server.setClock('2027-04-14T09:00:00.000Z');
    await server.runJobs();
    const phone = await phoneOf(driver);
    await phone.sees('Aucun retard de paiement');

    await server.setClock('2027-04-15T09:00:00.000Z');
    await server.runJobs();
    await phone.restart();

    await expect(phone.control(/1\sfacture en retard/)).toContainText('130,00 €');
    await expect(phone.control(/F-2027-0001\sÉchéance/)).toContainText('130,00 €');
    await phone.tap(/1\sfacture en retard/);
    await expect(phone.control('En retard')).toBeChecked();
    await phone.tap(/F-2027-0001\sÉchéance/);
    await phone.sees(/^130,00/);
    await phone.sees('Reste dû sur');
    await phone.review('invoice-overdue');
  },
);

test('offline, the dashboard charts six months and ranks five clients net of credits', async ({
  server,
  phoneOf,
}) => {
  await server.setClock('2026-09-01T09:00:00.000Z');
  const driver = await aBillingDriver(server);
  const takings = [
    ['Alice', '2026-09-30', 900_00],
    ['Bruno', '2026-10-01', 2_400_00],
    ['Chloé', '2026-11-30', 3_100_00],
    ['David', '2027-01-01', 4_250_00],
    ['Émile', '2027-02-28', 3_600_00],
    ['Fanny', '2027-03-01', 1_850_00],
  ];
  const invoices = {};
  for (const [name, paidOn, fare] of takings) {
    const { id: clientId } = await driver.addClient({ name: `${name} Exemple` });
    invoices[name] = {
      paidOn,
      ...(await driver.invoiceRide({ clientId, fare, priceBasis: 'gross' })),
    };
  }
  await server.setClock('2027-03-15T09:00:00.000Z');
  for (const { paidOn, ...invoice } of Object.values(invoices))
    await driver.pay(invoice, invoice.gross, { paidOn });
  await driver.credit(invoices.David, 4_000_00);
  const phone = await phoneOf(driver);
  await phone.sees('Meilleurs clients');

  await phone.goOffline();

  await expect(phone.control(/Encaissé ce mois-ci/)).toContainText('1 850,00 €');
  await expect(phone.page.getByRole('group', { name: /six derniers mois/ })).toMatchAriaSnapshot(`
    - 'button "octobre 2026 : 2 400,00 €"'
    - 'button "novembre 2026 : 3 100,00 €"'
    - 'button "décembre 2026 : 0,00 €"'
    - 'button "janvier 2027 : 4 250,00 €"'
    - 'button "février 2027 : 3 600,00 €"'
    - 'button "mars 2027 : 1 850,00 €"'
  `);
  await expect(phone.control(/^\d \S+ Exemple/)).toHaveText([
    /Émile/,
    /Chloé/,
    /Bruno/,
    /Fanny/,
    /Alice/,
  ]);
  await phone.control(/^1 Émile/).scrollIntoViewIfNeeded();
  await phone.review('dashboard');
  await phone.tap(/^janvier 2027/);
  await expect(phone.control(/David Exemple/)).toContainText('4 250,00 €');
});
