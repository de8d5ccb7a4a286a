import { A_HOTEL } from '@vtc/server/test/support/examples';
import { EXTENDED, expect, test } from './support/fixtures';

test('a driver opts in, sees why an invoice was refused, sends a rejected report again, and opts out', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);
  async function catchUp(health = 'up') {
    await server.control('platform/health', { health });
    await server.runJobs();
    await phone.goOnline();
  }

  await phone.tap('Plus');
  await phone.tap(/Facturation électronique/);
  await phone.sees('À partir du 1er septembre 2027');
  await phone.tap('Chaque mois');
  await phone.sees('déclarées tous les dix jours');
  await phone.review('platform-opt-in');
  await phone.tap('Activer la transmission');
  await phone.sees('Transmission activée');

  const { number } = await driver.invoiceRide({ clientId: (await driver.addClient(A_HOTEL)).id });
  await driver.invoice([await driver.addOrder()], { paidWith: 'card' });
  await catchUp();
  await expect(phone.control(/Facture F-2027-0001/)).toContainText('Déposée');

  await server.control('platform/statuses', {
    driverId: driver.id,
    number,
    status: 'refused',
    reasonCode: 'CMD_ERR',
  });
  // The server also sweeps every minute, so the platform's mode is set before the report is due.
  await catchUp('rejecting');
  await server.setClock('2027-03-21T08:00:00Z');
  await catchUp('rejecting');
  await phone.tap('À vérifier (2)');
  await expect(phone.control(/Encaissements du/)).toBeHidden();
  await phone.review('platform-to-check');

  await phone.tap(/Facture F-2027-0001/);
  await phone.text(/Motif\s: Numéro de commande incorrect ou manquant/).scrollIntoViewIfNeeded();
  await phone.sees('Annulez la facture par un avoir total');
  await expect(phone.control('Corriger la facture')).toBeVisible();
  await phone.review('platform-refused-invoice');
  await phone.tap('Retour');

  await catchUp();
  await phone.tap(/Ventes du 11 au 20 mars 2027/);
  await phone.review('platform-rejected-report');
  await phone.tap('Relancer l’envoi');
  await expect(phone.control('Relancer l’envoi')).toBeHidden();
  await catchUp();
  await phone.sees('Déposée');
  await phone.tap('Fermer');

  await phone.tap('Modifier ou arrêter');
  await phone.review('platform-settings');
  await phone.tap('Arrêter la transmission');
  await phone.tap('Voir mes envois précédents');
  await expect(phone.control(/Encaissements du 1er au 31 mars 2027/)).toContainText(
    'À transmettre',
  );
  await phone.review('platform-past');
});

test(
  'where no platform is offered, the driver is told what to do instead',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const phone = await phoneOf(await server.aDriver());
    // The dev server always has a platform.
    await phone.page.route('**/v1/platform', async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { platformName: null, connection: null },
      }),
    );

    await phone.tap('Plus');
    await phone.tap(/Facturation électronique/);

    await phone.sees('Choisissez une plateforme');
    await expect(phone.control('Activer la transmission')).toBeHidden();
    await phone.review('platform-none');
  },
);
