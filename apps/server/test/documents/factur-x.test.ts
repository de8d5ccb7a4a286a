import { formatMoney } from '@vtc/core/money/format-money';
import { sum, zip } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readXml } from '../support/read-documents';
import { readSample } from '../support/read-sample';
import { SAMPLES } from '../support/sample-documents';
import { testServer } from '../support/test-server';

const server = await testServer();

const printed = (amount) => formatMoney(amount).replace(/\s/g, ' ');

test.each(Object.keys(SAMPLES))(
  'the record, the XML and the page agree to the cent: %s',
  async (name) => {
    const { document, files, pdf, xml } = await readSample(server, SAMPLES[name]);
    const centsAt = (path) => xml(path).map((amount) => Math.round(amount * 100));
    const lineTotals = centsAt('SpecifiedTradeSettlementLineMonetarySummation/LineTotalAmount');

    expect(lineTotals).toEqual(document.lines.map(({ net }) => net));
    expect(
      zip(xml('ChargeAmount'), xml('BilledQuantity')).map(([price, quantity]) =>
        Math.round(price * quantity * 100),
      ),
    ).toEqual(lineTotals);
    expect(centsAt('BasisAmount')).toEqual(document.vatBreakdown.map(({ net }) => net));
    expect(centsAt('CalculatedAmount')).toEqual(document.vatBreakdown.map(({ vat }) => vat));
    expect(centsAt('TaxBasisTotalAmount')).toEqual([sum(lineTotals)]);
    expect(centsAt('TaxTotalAmount')).toEqual([document.vat]);
    expect(centsAt('GrandTotalAmount')).toEqual([sum(lineTotals) + document.vat]);
    expect(centsAt('DuePayableAmount')).toEqual([document.balance ?? document.gross]);
    expect(xml('DueDateDateTime')).toHaveLength(1);

    expect(pdf.text).toMatch(new RegExp(`Total HT (/ Net total )?${printed(document.net)}`));
    expect(pdf.text).toMatch(new RegExp(`Total (TTC )?(/ Total )?${printed(document.gross)}`));
    for (const { vatRate, vat } of document.vatBreakdown.filter(({ vatRate }) => vatRate > 0)) {
      expect(pdf.text).toMatch(
        new RegExp(`TVA (/ VAT )?${vatRate / 100} % (\\(.*?\\) )?${printed(vat)}`),
      );
    }
    const attachments = await pdf.document.getAttachments();
    expect(files.xml.equals(attachments['factur-x.xml'].content)).toBe(true);
  },
);

test.each([
  [
    'a French business is named by its identifiers',
    'business',
    {
      'ExchangedDocument/TypeCode': ['380'],
      BusinessProcessSpecifiedDocumentContextParameter: ['S1'],
      SubjectCode: ['PMD', 'PMT', 'AAB', 'BAR', 'REG'],
      GlobalID: ['12345678200010', '11122233700011'],
      URIID: ['123456782', '111222337'],
      'SellerTradeParty/SpecifiedTaxRegistration': ['FR11123456782'],
      IBANID: ['FR7699999000011234567890152'],
      BuyerOrderReferencedDocument: ['CH-412'],
      DueDateDateTime: ['20270414'],
      CalculatedAmount: ['14.00'],
    },
  ],
  [
    'a consumer who paid 60.00 TTC by card owes nothing',
    'paid',
    {
      BusinessProcessSpecifiedDocumentContextParameter: ['S2'],
      SpecifiedTradeSettlementPaymentMeans: ['48'],
      CalculatedAmount: ['5.45'],
      TotalPrepaidAmount: ['60.00'],
      DuePayableAmount: ['0.00'],
    },
  ],
  [
    'the franchise has its category, its reason and a tax registration',
    'franchise',
    {
      CategoryCode: ['E', 'E'],
      RateApplicablePercent: ['0.00', '0.00'],
      ExemptionReason: ['TVA non applicable, article 293 B du CGI (article L. 233-3 du CIBS)'],
      ExemptionReasonCode: ['VATEX-FR-FRANCHISE'],
      'SpecifiedTaxRegistration/ID/@schemeID': ['FC'],
      GrandTotalAmount: ['58.00'],
    },
  ],
  [
    'Guyane is exempt on its own ground',
    'guyane',
    {
      ExemptionReason: ['TVA non applicable en Guyane et à Mayotte (article 294 du CGI)'],
      ExemptionReasonCode: [],
    },
  ],
  [
    'a Greek buyer has the country GR and the VAT prefix EL',
    'foreign-buyer',
    {
      CountryID: ['FR', 'GR'],
      'BuyerTradeParty/SpecifiedTaxRegistration': ['EL998877666'],
      URIID: ['123456782', 'accounts@agency.example'],
    },
  ],
  [
    'each rate has its own VAT, due on invoicing by option',
    'two-rates',
    {
      CalculatedAmount: ['10.05', '249.00'],
      DueDateTypeCode: ['5', '5'],
    },
  ],
  [
    'a credit note is positive and names its invoice',
    'credit-note',
    {
      'ExchangedDocument/TypeCode': ['381'],
      TaxBasisTotalAmount: ['20.00'],
      TaxTotalAmount: ['2.00'],
      'InvoiceReferencedDocument/IssuerAssignedID': ['F-2027-0001'],
      FormattedIssueDateTime: ['20270315'],
    },
  ],
  ['a deposit invoice has its own type', 'deposit', { 'ExchangedDocument/TypeCode': ['386'] }],
  [
    'so has the credit note of a deposit',
    'deposit-credit-note',
    { 'ExchangedDocument/TypeCode': ['503'] },
  ],
  [
    'a final invoice names and deducts its deposit invoice',
    'final',
    {
      BusinessProcessSpecifiedDocumentContextParameter: ['S4'],
      'InvoiceReferencedDocument/IssuerAssignedID': ['F-2027-0001'],
      BilledQuantity: ['1', '0.5', '-1'],
      TotalPrepaidAmount: [],
      DuePayableAmount: ['121.00'],
    },
  ],
])('%s', async (_, name, expected) => {
  const { xml } = await readSample(server, SAMPLES[name]);

  expect(Object.fromEntries(Object.keys(expected).map((path) => [path, xml(path)]))).toEqual(
    expected,
  );
});

test.each(['Exemple & Fils <Navettes>', 'Cœur d’Île Chauffeurs', 'R&D; &nbsp; ]]> (a\\b)'])(
  'the seller « %s » reads the same in the XML, the metadata and the page',
  async (legalName) => {
    const { files, pdf, xml } = await readSample(server, { profile: { legalName } });
    const end = '</x:xmpmeta>';
    const xmp = readXml(
      files.pdf.subarray(files.pdf.indexOf('<x:xmpmeta'), files.pdf.indexOf(end) + end.length),
    );

    expect(xml('SellerTradeParty/Name')).toEqual([legalName]);
    expect(xmp('creator/Seq/li')).toEqual([legalName]);
    expect(pdf.text).toContain(legalName);
  },
);

test('invisible characters pasted into a name reach neither file', async () => {
  const { pdf, xml } = await readSample(server, {
    client: { name: 'Agence\u0000 Ex\u0002emple\uffff' },
  });

  expect(xml('BuyerTradeParty/Name')).toEqual(['Agence Exemple']);
  expect(pdf.text).toContain('Agence Exemple');
});
