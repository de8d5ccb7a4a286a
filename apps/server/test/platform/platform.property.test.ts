import { addMinutes } from '@vtc/core/calendar/instant';
import { groupBy, mapValues, pickBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendDue } from '../../src/features/platform/send-due';
import { readXml } from '../stand-ins/platform/flow-rules';
import { A_MONDAY_MORNING } from '../support/examples';
import {
  A_BELGIAN_AGENCY,
  aConnectedDriver,
  collectedIn,
  reportIn,
  statusIn,
} from '../support/platform';
import { quickRenderer } from '../support/quick-renderer';
import { aHistory, liveThrough } from '../support/random-history';
import { testServer } from '../support/test-server';

const HISTORIES = Number(process.env.HISTORIES ?? 4);

const server = await testServer({ ports: { renderer: quickRenderer } });

const toCents = (text) => Math.round(Number(text) * 100);
const signOf = (typeCode) => (['381', '503'].includes(typeCode) ? -1 : 1);

async function sweep(health) {
  await server.control('platform/health', { health });
  await sendDue.run(server.context);
}

const wait = async (days) => server.setClock(addMinutes(await server.now(), days * 24 * 60));
const fileVat = (vatReturns) => (driver) => driver.must.connectPlatform({ body: { vatReturns } });

/** What may come between two steps of a driver's billing. */
const INTERLUDES = {
  nothing: () => {},
  sweep: () => sweep('up'),
  sweepInOutage: () => sweep('down'),
  sweepWeeksLater: () => wait(25).then(() => sweep('up')),
  fileMonthly: fileVat('monthly'),
  fileQuarterly: fileVat('quarterly'),
};
const someInterludes = fc.infiniteStream(fc.constantFrom(...Object.keys(INTERLUDES)));

/** Each amount as `[channel, document or day, rate, cents]`, by the driver's own books. */
async function amountsInBooks(driver, channelsOf) {
  const [invoices, creditNotes, payments] = await Promise.all(
    ['invoice', 'creditNote', 'payment'].map(driver.records),
  );
  const amounts = (channel, number, day, breakdown, sign = 1) =>
    breakdown.map(({ vatRate, gross }) => [
      channel,
      ['10.3', '10.4'].includes(channel) ? day.replaceAll('-', '') : number,
      vatRate,
      sign * gross,
    ]);
  return [
    ...[...invoices, ...creditNotes].flatMap((sale) =>
      amounts(
        channelsOf[sale.clientId][0],
        sale.number,
        sale.issuedOn,
        sale.vatBreakdown,
        sale.invoiceId ? -1 : 1,
      ),
    ),
    ...payments.flatMap(({ paidOn, allocations }) =>
      allocations.flatMap((part) =>
        amounts(channelsOf[part.clientId][1], part.invoiceNumber, paidOn, part.vatBreakdown),
      ),
    ),
  ];
}

function amountsInDocument({ base64 }) {
  const {
    ExchangedDocument: { ID, TypeCode },
    SupplyChainTradeTransaction: trade,
  } = readXml(base64).CrossIndustryInvoice;
  return trade.ApplicableHeaderTradeSettlement.ApplicableTradeTax.map((tax) => [
    'Factur-X',
    ID,
    toCents(tax.RateApplicablePercent),
    signOf(TypeCode) * (toCents(tax.BasisAmount) + toCents(tax.CalculatedAmount)),
  ]);
}

function amountsInReport({ TransactionsReport: sales = {}, PaymentsReport: payments = {} }) {
  const paid = (channel, subject, { SubTotals }) =>
    SubTotals.map((part) => [channel, subject, toCents(part.TaxPercent), toCents(part.Amount)]);
  return [
    sales.Invoice?.map(({ ID, TypeCode, TaxSubTotal }) =>
      TaxSubTotal.map((part) => [
        '10.1',
        ID,
        toCents(part.TaxCategory.Percent),
        signOf(TypeCode) * (toCents(part.TaxableAmount) + toCents(part.TaxAmount)),
      ]),
    ),
    sales.Transactions?.map((day) =>
      day.TaxSubtotal.map((part) => [
        '10.3',
        day.Date,
        toCents(part.TaxPercent),
        toCents(part.TaxableAmount) + toCents(part.TaxTotal),
      ]),
    ),
    payments.Invoice?.map(({ InvoiceID, Payment }) => paid('10.2', InvoiceID, Payment)),
    payments.Transactions?.map(({ Payment }) => paid('10.4', Payment.Date, Payment)),
  ].flatMap((amounts = []) => amounts.flat());
}

/** The same by what the platform holds, where only a correction replaces an earlier report. */
function amountsAtPlatform(flows) {
  const {
    'Factur-X': documents = [],
    CDAR: statuses = [],
    FRR: reports = [],
  } = groupBy(flows, (flow) => flow.flowSyntax);
  function isReplaced(report, index) {
    const next = reports.slice(index + 1).find(({ name }) => name === report.name);
    return next && reportIn(next).ReportDocument.TypeCode === 'RE';
  }
  return [
    ...documents.flatMap(amountsInDocument),
    ...statuses.flatMap((flow) =>
      collectedIn(flow).map((part) => [
        '212',
        statusIn(flow).IssuerAssignedID,
        ...part.map(toCents),
      ]),
    ),
    ...reports
      .filter((report, index) => !isReplaced(report, index))
      .map(reportIn)
      .flatMap(amountsInReport),
  ];
}

const totalled = (amounts) =>
  pickBy(
    mapValues(
      groupBy(amounts, (amount) => amount.slice(0, 3).join(' ')),
      (same) => sumBy(same, (amount) => amount[3]),
    ),
    Boolean,
  );

test('each euro invoiced or collected is reported exactly once, by exactly one channel', {
  timeout: HISTORIES * 40_000,
}, async () => {
  const channelsMet = new Set();
  await fc.assert(
    fc.asyncProperty(aHistory, someInterludes, async (history, interludes) => {
      await server.setClock(A_MONDAY_MORNING);
      const driver = await aConnectedDriver(server);
      const channelsOf = {
        [driver.hotel.id]: ['Factur-X', '212'],
        [(await driver.addClient(A_BELGIAN_AGENCY)).id]: ['10.1', '10.2'],
        [(await driver.addClient()).id]: ['10.3', '10.4'],
      };
      const clients = Object.keys(channelsOf).map((id) => ({ id }));
      for (const { id } of clients) await driver.invoiceRide({ clientId: id });
      for (const step of history) {
        await liveThrough([step], { server, driver, clients });
        await INTERLUDES[interludes.next().value](driver);
      }
      await wait(32);
      await sweep('up');

      const [books, flows] = [await amountsInBooks(driver, channelsOf), await driver.flows()];
      expect(flows.filter((flow) => flow.acknowledgement.status !== 'Ok')).toEqual([]);
      expect(totalled(amountsAtPlatform(flows))).toEqual(totalled(books));
      for (const [channel] of books) channelsMet.add(channel);
    }),
    { numRuns: HISTORIES, endOnFailure: true },
  );
  expect(channelsMet.size).toBe(6);
});
