import { expect, test } from 'vitest';
import { A_BELGIAN_AGENCY, A_SWISS_AGENCY, aConnectedDriver, reportIn } from '../support/platform';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function reportsAt(moment, driver) {
  await server.setClock(moment);
  await server.runJobs();
  const flows = await driver.flows();
  for (const flow of flows) expect(flow.acknowledgement).toEqual({ status: 'Ok' });
  return flows.map(reportIn);
}

const periodsOf = (reports) =>
  reports.map((report) =>
    Object.values((report.TransactionsReport ?? report.PaymentsReport).ReportPeriod).join('-'),
  );

test('sales to consumers and their payments are totalled by day and rate when the month ends in Paris', async () => {
  const driver = await aConnectedDriver(server);
  const ride = await driver.invoiceRide();
  await driver.invoiceRide({ fare: 100_00, vatRate: 20_00 });
  await succeed(driver.credit(ride, 11_00));
  await succeed(driver.pay(ride, 44_00));

  expect(await reportsAt('2027-03-31T21:50:00Z', driver)).toEqual([]);
  const [sales, payments] = await reportsAt('2027-03-31T22:00:00Z', driver);

  expect(sales.ReportDocument).toMatchObject({
    TypeCode: 'IN',
    Issuer: { Id: { text: '123456782' } },
  });
  expect(sales.TransactionsReport).toEqual({
    ReportPeriod: { StartDate: '20270301', EndDate: '20270331' },
    Transactions: [
      {
        Date: '20270315',
        TransactionsCurrency: 'EUR',
        CategoryCode: 'TPS1',
        TaxExclusiveAmount: '140.00',
        TaxTotal: '24.00',
        TransactionsCount: '3',
        TaxSubtotal: [
          { TaxPercent: '10.00', TaxableAmount: '40.00', TaxTotal: '4.00' },
          { TaxPercent: '20.00', TaxableAmount: '100.00', TaxTotal: '20.00' },
        ],
      },
    ],
  });
  expect(payments.PaymentsReport.Transactions).toEqual([
    {
      Payment: {
        Date: '20270315',
        SubTotals: [{ TaxPercent: '10.00', CurrencyCode: 'EUR', Amount: '44.00' }],
      },
    },
  ]);
});

test('foreign businesses are reported invoice by invoice', async () => {
  const driver = await aConnectedDriver(server);
  const [belgian, swiss] = await Promise.all(
    [A_BELGIAN_AGENCY, A_SWISS_AGENCY].map(driver.addClient),
  );
  const invoice = await driver.invoiceRide({ clientId: belgian.id });
  await driver.invoiceRide({ clientId: swiss.id });
  await succeed(driver.credit(invoice, 11_00));
  await succeed(driver.pay(invoice, 44_00));

  const [sales, payments] = await reportsAt('2027-04-01T08:00:00Z', driver);

  expect(sales.TransactionsReport.Invoice).toMatchObject([
    {
      ID: 'F-2027-0001',
      TypeCode: '380',
      Buyer: { CompanyId: { schemeId: '0223', text: 'BE0999999922' } },
    },
    { ID: 'F-2027-0002', Buyer: { CompanyId: { schemeId: '0227', text: 'CHExemple & <Fils>' } } },
    {
      ID: 'A-2027-0003',
      TypeCode: '381',
      ReferencedDocument: { ID: 'F-2027-0001' },
      MonetaryTotal: { TaxExclusiveAmount: '10.00' },
    },
  ]);
  expect(payments.PaymentsReport.Invoice).toMatchObject([
    { InvoiceID: 'F-2027-0001', Payment: { SubTotals: [{ Amount: '44.00' }] } },
  ]);
});

test.each([
  ['under the franchise', { profile: { vatRate: 0 } }, ['20270301-20270430', '20270301-20270430']],
  ['who files VAT monthly', { vatReturns: 'monthly' }, ['20270311-20270320', '20270301-20270331']],
])('a driver %s reports at that regime’s frequency', async (_, regime, periods) => {
  const driver = await aConnectedDriver(server, regime);
  const invoice = await driver.invoiceRide({
    clientId: (await driver.addClient(A_BELGIAN_AGENCY)).id,
  });
  await succeed(driver.pay(invoice, invoice.gross));

  expect(periodsOf(await reportsAt('2027-05-01T08:00:00Z', driver))).toEqual(periods);
});

test('a payment entered after its month was reported corrects that report, and no other', async () => {
  const driver = await aConnectedDriver(server);
  const invoice = await driver.invoiceRide();
  await succeed(driver.pay(invoice, 20_00));
  await reportsAt('2027-04-02T08:00:00Z', driver);

  await succeed(driver.pay(invoice, 35_00, { paidOn: '2027-03-30' }));
  const [, , correction, ...others] = await reportsAt('2027-04-02T09:00:00Z', driver);

  expect(others).toEqual([]);
  expect(correction.ReportDocument.TypeCode).toBe('RE');
  expect(correction.PaymentsReport.Transactions).toMatchObject([
    { Payment: { Date: '20270315', SubTotals: [{ Amount: '20.00' }] } },
    { Payment: { Date: '20270330', SubTotals: [{ Amount: '35.00' }] } },
  ]);
  expect(await driver.transmissions()).toContainEqual(
    expect.objectContaining({
      kind: 'paymentsReport',
      gross: 55_00,
      isCorrection: true,
      status: 'deposited',
    }),
  );
});

test('rides in Guyane, where there is no VAT, are neither e-invoiced nor reported', async () => {
  const address = { street: '1 rue Exemple', postcode: '97300', city: 'Cayenne', country: 'FR' };
  const driver = await aConnectedDriver(server, { profile: { address, vatRate: 0 } });
  for (const { id } of [
    driver.hotel,
    await driver.addClient(A_BELGIAN_AGENCY),
    await driver.addClient(),
  ])
    await succeed(driver.pay(await driver.invoiceRide({ clientId: id }), 50_00));

  expect(await reportsAt('2027-05-01T08:00:00Z', driver)).toEqual([]);
  expect(await driver.transmissions()).toEqual([]);
});

test('sales are reported under the VAT option that they were issued with', async () => {
  const driver = await aConnectedDriver(server);
  await driver.invoiceRide();
  await driver.must.changeProfile({ body: { vatOnDebits: true } });
  await driver.invoiceRide({ fare: 80_00 });

  const [sales] = await reportsAt('2027-04-01T08:00:00Z', driver);

  expect(
    sales.TransactionsReport.Transactions.map((day) => [
      day.TaxExclusiveAmount,
      day.TaxDueDateTypeCode,
    ]),
  ).toEqual([
    ['50.00', undefined],
    ['80.00', '5'],
  ]);
});

test('a payment dated in a period before the opt-in opens no report', async () => {
  const driver = await aConnectedDriver(server);
  await succeed(driver.pay(await driver.invoiceRide(), 55_00, { paidOn: '2027-02-28' }));

  const reports = await reportsAt('2027-04-01T08:00:00Z', driver);

  expect(periodsOf(reports)).toEqual(['20270301-20270331']);
});

test('the first report includes the sales of its period made before the opt-in, once', async () => {
  const driver = await aConnectedDriver(server);
  const connect = () => server.control('platform/connections', { driverId: driver.id });
  await driver.must.disconnectPlatform();
  await driver.invoiceRide();
  await connect();
  await driver.must.disconnectPlatform();
  await connect();

  const [sales] = await reportsAt('2027-04-01T08:00:00Z', driver);

  expect(sales.TransactionsReport.Transactions).toMatchObject([{ TaxExclusiveAmount: '50.00' }]);
});

test('a driver who opts out before the first sweep reports none of their earlier sales', async () => {
  const driver = await aConnectedDriver(server);
  await driver.must.disconnectPlatform();
  await driver.invoiceRide();
  await server.control('platform/connections', { driverId: driver.id });

  await driver.must.disconnectPlatform();

  expect(await reportsAt('2027-04-01T08:00:00Z', driver)).toEqual([]);
});
