import { sellerOf } from '@vtc/core/documents/parties';
import { quoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { range } from 'es-toolkit';
import decodeQrCode from 'jsqr';
import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { downloadFiles } from '../support/documents';
import { readPdf } from '../support/read-documents';
import { readSample } from '../support/read-sample';
import { issueSample, SAMPLES } from '../support/sample-documents';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const { renderer } = server.context;

const missingFrom = (text: string, phrases: string[]) =>
  phrases.filter((phrase) => !text.includes(phrase));
const countOf = (phrase: string, text: string) => text.split(phrase).length - 1;

/** The texts that leave the printable area or touch another. */
function misplacedOn({ pieces }) {
  const touch = (a, b) =>
    a !== b && a.left < b.right - 1 && b.left < a.right - 1 && a.bottom < b.top && b.bottom < a.top;
  return pieces
    .filter(
      (piece) =>
        piece.left < 49 ||
        piece.right > 547 ||
        piece.bottom < 25 ||
        piece.top > 800 ||
        pieces.some((other) => touch(piece, other)),
    )
    .map(({ str }) => str);
}

test.each([
  [
    'a company’s invoice to a business has every legal mention',
    'business',
    [
      'Exemple Transport, SASU au capital de 1 000 €, 123 456 782 RCS Paris',
      'SIRET : 123 456 782 00010',
      'N° de TVA : FR11123456782',
      'SIRET : 111 222 337 00011',
      'Date d’émission : 15/03/2027',
      'Date d’échéance : 14/04/2027',
      'Votre référence : CH-412',
      'Transport de personnes du 15/03/2027 : 8 avenue Fictive, Paris – Aéroport',
      'IBAN : FR76 9999 9000 0112 3456 7890 152',
      'Catégorie de l’opération : prestations de services',
      'Escompte pour paiement anticipé : néant',
      'taux de refinancement de la BCE majoré de 10 points',
      'frais de recouvrement en cas de retard de paiement : 40 €',
      'Assurance RC professionnelle : Assurances Exemple',
      'Facture F-2027-0001 – page 1/2 Conditions générales de transport',
      'Facture F-2027-0001 – page 2/2',
    ],
    ['Invoice'],
  ],
  [
    'a sole trader under the franchise says « EI » and shows no rate',
    'franchise',
    ['Alex Exemple EI', 'TVA non applicable, article 293 B du CGI', 'Total 58,00 €'],
    ['%', 'capital', 'TTC'],
  ],
  [
    'a consumer’s paid invoice says so, and claims no recovery fee',
    'paid',
    [
      'Payée le 15/03/2027 par carte bancaire',
      'Reste à payer 0,00 €',
      'Médiateur de la consommation : Médiation Exemple',
    ],
    ['40 €', 'Date d’échéance'],
  ],
  [
    'a monthly invoice gives each ride’s passenger and references',
    'monthly',
    [
      'Facture récapitulative – mars 2027',
      'Passager : Camille Exemple · BC-2027-0022 · Réf. : CH-421',
    ],
    [],
  ],
  [
    'a credit note names its invoice and its reason',
    'credit-note',
    [
      'Avoir A-2027-0002 sur la facture F-2027-0001 du 15/03/2027',
      'Motif : Retard à la prise en charge',
    ],
    ['À régler'],
  ],
  [
    'English stands beside the French, and the terms stay on page 2',
    'bilingual',
    [
      'Date d’échéance / Due date : 14/04/2027',
      'Passenger transport',
      'néant / No discount for early payment',
      'page 2/2',
    ],
    [],
  ],
  [
    'amounts above a thousand keep their space',
    'two-rates',
    [
      'TVA 20 % (base 1 245,00 €) 249,00 €',
      'Total TTC 1 604,50 €',
      'Option pour le paiement de la taxe d’après les débits',
    ],
    ['\ufffd'],
  ],
])('%s', async (_, name, present, absent) => {
  const { pdf } = await readSample(server, SAMPLES[name]);

  expect(missingFrom(pdf.text, [...present, ...absent])).toEqual(absent);
  expect(pdf.pages.flatMap(misplacedOn)).toEqual([]);
});

test('eleven rides at 65 € TTC have lines that add up, alike on the page and in the XML', async () => {
  const rides = range(11).map(() => ({ fare: 65_00, priceBasis: 'gross', extras: [] }));

  const { pdf, xml } = await readSample(server, { rides });

  expect(xml('SpecifiedTradeSettlementLineMonetarySummation/LineTotalAmount')).toEqual([
    ...Array(10).fill('59.09'),
    '59.10',
  ]);
  expect(['10 % 59,09 €', '10 % 59,10 €'].map((line) => countOf(line, pdf.text))).toEqual([10, 1]);
  expect(missingFrom(pdf.text, ['Total HT 650,00 €', 'Total TTC 715,00 €'])).toEqual([]);
});

test('an ordinary invoice weighs at most 40 KB', async () => {
  expect((await readSample(server)).files.pdf.length).toBeLessThanOrEqual(40_000);
});

test.each(['Łucja Şahin', 'Ольга Примерова', '王示例', 'Paris → Orly'])(
  'the name « %s » is printed as it is written',
  async (name) => {
    const { pdf, xml } = await readSample(server, { client: { name } });

    expect(xml('BuyerTradeParty/Name')).toEqual([name]);
    expect(pdf.text).toContain(name);
  },
);

test('the words of a right-to-left name run from the right', async () => {
  const words = ['שלום', 'עולם'];
  const { pdf } = await readSample(server, { client: { name: words.join(' ') } });

  const [first, second] = words.map((word) => pdf.pages[0].pieces.find(({ str }) => str === word));
  expect(first.left).toBeGreaterThan(second.right);
});

test('a character that no font has is replaced on the page and kept in the XML', async () => {
  const { pdf, xml } = await readSample(server, { client: { name: 'Agence 𓀀' } });

  expect(pdf.text).toContain('Agence \ufffd');
  expect(xml('BuyerTradeParty/Name')).toEqual(['Agence 𓀀']);
});

test('long texts flow over pages with nothing cut or overlapping', async () => {
  const address = (index: number) =>
    `Départ${index}. ${'Très longue avenue '.repeat(8)}`.slice(0, 140);
  const { pdf } = await readSample(server, {
    profile: { carriageTerms: 'Clause de transport. '.repeat(430) },
    client: { name: 'W'.repeat(120) },
    rides: range(60).map((index) => ({ pickup: address(index), dropoff: address(index + 60) })),
  });
  const termsPage = pdf.pages.findIndex(({ text }) => text.startsWith('Conditions générales'));

  expect(pdf.pages.flatMap(misplacedOn)).toEqual([]);
  expect(
    missingFrom(
      pdf.text,
      range(120).map((index) => `Départ${index}.`),
    ),
  ).toEqual([]);
  expect(['W', 'Total TTC', 'Clause'].map((phrase) => countOf(phrase, pdf.text))).toEqual([
    120, 1, 430,
  ]);
  expect(countOf('Désignation', pdf.text)).toBe(termsPage);
});

test('terms written as a long list of short clauses fill their pages', async () => {
  const carriageTerms = range(1, 46)
    .map((number) => `${number}. Bagages compris`)
    .join('\n\n');

  const { pdf } = await readSample(server, { profile: { carriageTerms } });

  expect(pdf.pages).toHaveLength(3);
});

test('a line taller than a page goes on to the next', async () => {
  const stops = range(20).map(() => 'Étape '.repeat(50).trim());
  const { pdf } = await readSample(server, { rides: [{ stops }] });

  expect(pdf.pages.flatMap(misplacedOn)).toEqual([]);
  expect(countOf('Étape', pdf.text)).toBe(1_000);
});

test.each([
  [
    'business',
    'BCD\n002\n1\nSCT\n\nExemple Transport\nFR7699999000011234567890152\nEUR154.00\n\n\nF-2027-0001',
  ],
  ['part-paid', expect.stringContaining('EUR100.00\n\n\nF-2027-0003')],
  ['paid', undefined],
  ['credit-note', undefined],
])(
  'a QR code on the page orders a transfer of what is due, if anything: %s',
  async (name, transfer) => {
    const { pdf } = await readSample(server, SAMPLES[name]);
    const { data, width, height } = await pdf.pages[0].pixels();

    expect(decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' })?.data).toEqual(
      transfer,
    );
  },
);

test('the booking proof has the seven legal items, the fare, the terms and the mediator', async () => {
  const { driver, orders } = await issueSample(server, {
    profile: SAMPLES.paid.profile,
    rides: [{ bookedAt: '2027-03-12T17:05:00Z', scheduledAt: '2027-03-15T06:30:00Z' }],
  });
  const files = await downloadFiles(driver, orders[0]);

  expect(files.xml).toBeUndefined();
  expect(
    missingFrom((await readPdf(files.pdf)).text, [
      'Justificatif de réservation préalable',
      'BC-2027-0001',
      'Exemple Transport 1 rue Exemple, 75001 Paris 06 39 98 00 01',
      'EVTC075270001',
      'SIREN 123 456 782',
      'Hôtel de l’Étoile Exemple 01 99 00 12 34',
      '12 mars 2027 à 18:05',
      '15 mars 2027 à 07:30',
      'Gare de Lyon, Paris',
      '55,00 € TTC',
      'arrêté du 6 août 2025',
      'Médiation Exemple',
      'Conditions générales de transport',
    ]),
  ).toEqual([]);
});

test('a quote gives its validity and its price, and leaves room to agree', async () => {
  const driver = await server.aDriver();
  const profile = await driver.must.getProfile();
  const offer = {
    ...billOrders([await driver.addOrder()], profile),
    number: 'D-2027-0001',
    issuedOn: '2027-03-15',
    validUntil: '2027-03-30',
  };

  const { text } = await readPdf(
    await renderer.quote(quoteSnapshot(profile, await driver.addClient(), offer), null),
  );

  expect(
    missingFrom(text, [
      'Devis D-2027-0001',
      'Valable jusqu’au : 30/03/2027',
      'Devis gratuit',
      'Total TTC 55,00 €',
      'Bon pour accord',
    ]),
  ).toEqual([]);
});

test('a report repeats its header on every page', async () => {
  const driver = await server.aDriver();
  const report = await renderer.report({
    seller: sellerOf(await driver.must.getProfile()),
    title: 'Livre des recettes',
    subtitle: '2027',
    createdAt: await server.now(),
    columns: [{ title: 'Origine' }, { title: 'Montant', width: 70, align: 'right' }],
    rows: range(100).map((index) => ({ cells: [`Course ${index}`, '1,00 €'] })),
    notes: ['Montants encaissés.'],
  });

  const { pages, text } = await readPdf(report);
  expect([countOf('Origine', text), countOf('Course', text)]).toEqual([pages.length, 100]);
});

test('the invoice that follows a correction names the invoice that it replaces', async () => {
  const driver = await aBillingDriver(server);
  const order = await driver.addOrder();
  await succeed(driver.correct(await succeed(driver.invoice([order]))));

  const replacement = await succeed(driver.invoice([order]));

  const { pages } = await readPdf((await downloadFiles(driver, replacement)).pdf);
  expect(pages[0].text).toContain('Remplace F-2027-0001 (annulation par avoir)');
});
