import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { downloadFiles } from '../support/documents';
import { aQuoteFor } from '../support/quotes';
import { readPdf } from '../support/read-documents';
import { readSample } from '../support/read-sample';
import { SAMPLES } from '../support/sample-documents';
import { testServer } from '../support/test-server';

const server = await testServer();

const AIRPORT_RIDE = {
  pickup: '8 avenue Fictive, Paris',
  dropoff: 'Aéroport Charles-de-Gaulle, terminal 2E',
  passengerName: 'Camille Exemple',
  clientReference: 'CH-412',
};

const buildStops = (stopCount: number) => range(stopCount).map((index) => `Étape ${index}`);

const buildExtras = (extraCount: number) =>
  range(extraCount).map(() => ({ label: 'Bagage', quantity: 1, unitPrice: 5_00 }));

async function readQuote({ profile = {}, ride = {} } = {}) {
  const driver = await server.aDriver({ profile });
  const quote = await driver.must.issueQuote(aQuoteFor(await driver.addClient(), ride));
  return readPdf((await downloadFiles(driver, quote)).pdf);
}

test('a bilingual invoice of three rides has its payment panel on page 1', async () => {
  const rides = [AIRPORT_RIDE, AIRPORT_RIDE, AIRPORT_RIDE];

  const { pdf } = await readSample(server, { ...SAMPLES.bilingual, rides });

  expect(pdf.pages[0].text).toContain('IBAN');
  expect(pdf.pages).toHaveLength(2);
});

test('the description column takes the width that the amounts do not use', async () => {
  const { pdf } = await readSample(server, { rides: [AIRPORT_RIDE] });

  expect(pdf.pages[0].pieces.map(({ str }) => str)).toContain(
    '8 avenue Fictive, Paris – Aéroport Charles-de-Gaulle, terminal 2E',
  );
});

test('the footer identity takes the width that the page label does not use', async () => {
  const legalName = 'Exemple Transport et Grande Remise';

  const { pdf } = await readSample(server, { profile: { legalName } });

  expect(pdf.pages[0].pieces.map(({ str }) => str)).toContainEqual(
    expect.stringMatching(/^Exemple Transport.*RCS Paris$/),
  );
});

test('the footer does not wrap inside the SIRET', async () => {
  const legalName = 'Mohammed-Alexandre Ben Abdelkader de La Fontaine-Exemple';

  const { pdf } = await readSample(server, {
    profile: { ...SAMPLES.franchise.profile, legalName },
  });

  expect(pdf.pages[0].pieces.map(({ str }) => str)).toContainEqual(
    expect.stringMatching(/^SIRET\s123\s456\s782\s00010$/),
  );
});

test('the payment panel states the balance due', async () => {
  const { pdf } = await readSample(server, SAMPLES['part-paid']);

  expect(pdf.text).toContain('Montant : 100,00 € IBAN');
});

test('a bilingual invoice names the buyer’s country in both languages', async () => {
  const { pdf } = await readSample(server, SAMPLES.bilingual);

  expect(pdf.text).toContain('Grèce / Greece');
});

test('a quote’s signature panel states the price', async () => {
  const { text } = await readQuote();

  expect(text).toContain('Bon pour accord : 55,00 € TTC');
});

test('a quote’s legal notes overflow to page 2 with the signature panel', async () => {
  const longText = 'Assurances Exemple '.repeat(10).trim();
  const insurance = {
    insurer: longText,
    contact: longText,
    coverage: longText,
    policyNumber: 'RC-0001',
  };

  const { pages } = await readQuote({ profile: { insurance }, ride: { extras: buildExtras(10) } });

  expect(pages[1].text).toMatch(/^Bon pour accord.*Assurance RC professionnelle/);
});

test('a booking proof’s legal notes overflow to page 2 with the last entry', async () => {
  const driver = await server.aDriver();
  const client = await driver.addClient({ language: 'en' });
  const order = await driver.addOrder({ clientId: client.id, stops: buildStops(15) });

  const { pages } = await readPdf((await downloadFiles(driver, order)).pdf);

  expect(pages[1].text).toMatch(/^Prix convenu.*Assurance RC professionnelle/);
});
