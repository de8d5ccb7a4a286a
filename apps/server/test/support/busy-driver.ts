import { randomUUID } from 'node:crypto';
import { saveTakings } from './declarations';
import { aLogo } from './documents';
import { A_HOTEL } from './examples';
import { aFlatFare } from './flat-fares';
import { twoPartners } from './partners';
import { aQuoteFor } from './quotes';
import { subscribe } from './subscribers';
import { succeed } from './test-driver';

/** A driver who has used every feature that keeps something, and their partner. */
export async function aBusyDriver(server) {
  const { sender: driver, partner, offerRide, acceptedRide } = await twoPartners(server);
  const { must } = driver;

  await must.saveLogo({ body: await aLogo().png().toBuffer() });
  await must.connectPlatform({ body: { vatReturns: 'quarterly' } });
  await must.changeTaxSettings({ params: { id: driver.id }, body: { declaresBy: 'quarter' } });
  await saveTakings(driver);
  const subscription = await subscribe(server, driver);
  await partner.must.enterReferralCode({ body: await must.getReferralCode() });

  const hotel = await driver.addClient(A_HOTEL);
  const order = await driver.addOrder({ clientId: hotel.id, notes: 'Code du portail 1234' });
  await must.issueDepositInvoice({ body: { id: randomUUID(), orderId: order.id, gross: 11_00 } });
  const invoice = await succeed(driver.invoice([order], { paidWith: 'card' }));
  await must.issueCreditNote({
    body: { id: randomUUID(), invoiceId: invoice.id, gross: 5_50, reason: 'Retard' },
  });

  await must.createMailing({ body: { id: randomUUID(), documentId: invoice.id } });
  await must.createClientLink({ params: { id: invoice.id } });
  await must.createFlatFare(aFlatFare({ clientId: hotel.id }));
  await must.issueQuote(aQuoteFor(hotel));
  await must.openCalendarFeed();

  const handedOver = await acceptedRide();
  await offerRide();
  await server.runJobs();
  return { driver, partner, invoice, handedOver, subscription };
}
