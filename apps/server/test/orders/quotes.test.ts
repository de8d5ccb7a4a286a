import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { downloadFiles } from '../support/documents';
import { A_HOTEL } from '../support/examples';
import { aQuoteFor } from '../support/quotes';
import { readPdf } from '../support/read-documents';
import { errorCodes, refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function aQuotingDriver() {
  const driver = await server.aDriver({ premium: false });
  const client = await driver.addClient(A_HOTEL);
  return {
    driver,
    client,
    quote: (fields = {}) => driver.must.issueQuote(aQuoteFor(client, fields)),
    accept: ({ id }) => driver.api.acceptQuote({ params: { id }, body: { orderId: randomUUID() } }),
    decline: ({ id }) => driver.api.declineQuote({ params: { id } }),
  };
}

test('quotes are free, and numbered apart from orders and invoices', async () => {
  const { driver, client, quote } = await aQuotingDriver();
  const past = await driver.api.issueQuote(
    aQuoteFor(client, { scheduledAt: '2027-03-15T08:00:00Z' }),
  );
  const quotes = await Promise.all([quote(), quote(), quote(), quote()]);

  expect(errorCodes([past])).toEqual(['quoted_ride_is_past']);
  expect(quotes.map(({ number }) => number).sort()).toEqual([
    'D-2027-0001',
    'D-2027-0002',
    'D-2027-0003',
    'D-2027-0004',
  ]);
  expect(await driver.invoiceRide()).toMatchObject({ number: 'F-2027-0001' });
  expect(await driver.records('order')).toMatchObject([{ number: 'BC-2027-0001' }]);
});

test('an accepted quote is booked at that moment, and invoiced at the quoted price', async () => {
  const { driver, quote, accept } = await aQuotingDriver();
  const extras = [{ label: 'Champagne', quantity: 1, unitPrice: 45_00, vatRate: 20_00 }];
  const offer = await quote({ fare: 60_00, priceBasis: 'gross', extras });

  await server.setClock('2027-03-20T12:00:00Z');
  const order = await succeed(accept(offer));
  await server.setClock('2027-05-10T12:00:00Z');
  const invoice = await succeed(driver.invoice([order]));

  const totals = { net: 92_05, vat: 12_95, gross: 105_00 };
  expect(order).toMatchObject({ ...offer.ride, status: 'confirmed' });
  expect(order.bookedAt).toMatch(/^2027-03-20T12:0/);
  expect([offer.bill, invoice]).toMatchObject([totals, totals]);
});

test('a quote accepted from several phones at once makes one order', async () => {
  const { driver, quote, accept } = await aQuotingDriver();
  const offer = await quote();

  const answers = await Promise.all(Array.from({ length: 6 }, () => succeed(accept(offer))));

  const [order, ...others] = await driver.records('order');
  expect(others).toEqual([]);
  expect(answers).toEqual(Array(6).fill(order));
  expect(await driver.records('quote')).toEqual([
    { ...offer, status: 'accepted', orderId: order.id },
  ]);
});

test('a quote holds until midnight on its last day, and never past the day of its ride', async () => {
  const { quote, accept } = await aQuotingDriver();
  const [early, late] = [await quote(), await quote()];
  expect(early.validUntil).toBe('2027-03-30');
  expect(await quote({ scheduledAt: '2027-03-17T23:30:00Z' })).toMatchObject({
    validUntil: '2027-03-18',
  });

  await server.setClock('2027-03-30T21:55:00Z');
  expect(await refusalOf(accept(early))).toBeUndefined();
  await server.setClock('2027-03-30T22:00:00Z');
  expect(await refusalOf(accept(late))).toMatchObject({ code: 'quote_expired' });
});

test('a client who declined can still accept, but not decline once the ride is booked', async () => {
  const { quote, accept, decline } = await aQuotingDriver();
  const offer = await quote();

  expect(await succeed(decline(offer))).toEqual({ ...offer, status: 'declined' });
  expect(await succeed(accept(offer))).toMatchObject({ status: 'confirmed' });
  expect(await refusalOf(decline(offer))).toMatchObject({ code: 'quote_already_accepted' });
});

test('the PDF says what was offered, even after the client’s record has changed', async () => {
  const { driver, client, quote } = await aQuotingDriver();
  const offer = await quote({
    kind: 'hourlyHire',
    durationMinutes: 180,
    passengers: 2,
    fare: 240_00,
    notes: 'Marchande',
  });
  await driver.must.changeClient({ params: { id: client.id }, body: { name: 'Palace Exemple' } });

  const { text } = await readPdf((await downloadFiles(driver, offer)).pdf);

  const printed = text.replace(/\s+/g, ' ');
  for (const words of [
    'D-2027-0001',
    A_HOTEL.name,
    '30/03/2027',
    '10:00',
    'durée 3 h',
    '2 passagers',
    '288,00',
    'Bon pour accord',
  ])
    expect(printed).toContain(words);
  expect(printed).not.toContain('Marchande');
});

test('another driver can neither read, answer nor address a quote', async () => {
  const [owner, other] = await Promise.all([aQuotingDriver(), aQuotingDriver()]);
  const offer = await owner.quote();

  const attempts = await Promise.all([
    other.accept(offer),
    other.decline(offer),
    other.driver.api.getDocumentLinks({ params: { id: offer.id } }),
    other.driver.api.issueQuote(aQuoteFor(owner.client)),
  ]);

  expect(errorCodes(attempts)).toEqual([
    'quote_not_found',
    'quote_not_found',
    'document_not_found',
    'client_not_found',
  ]);
});
