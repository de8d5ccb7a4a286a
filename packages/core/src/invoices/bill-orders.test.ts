import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRides, aRide, aSeller } from '../../test/billing-examples';
import { billOrders } from './bill-orders';

const rides = (count, fare, priceBasis) => Array(count).fill(aRide({ fare, priceBasis }));

test.each([
  ['half a cent of VAT rounds up', rides(1, 42_65, 'net'), 42_65, 4_27],
  ['VAT is rounded once, not line by line', rides(3, 45_45, 'net'), 136_35, 13_64],
  ['a TTC price is the price paid', rides(1, 49_00, 'gross'), 44_55, 4_45],
  ['thirty TTC prices add up unchanged', rides(30, 60_00, 'gross'), 1_636_36, 163_64],
  [
    'HT and TTC prices are totalled apart',
    [...rides(1, 50_00, 'net'), ...rides(1, 60_00, 'gross')],
    104_55,
    10_45,
  ],
  ['no ride costs nothing', [], 0, 0],
])('%s', (_, orders, net, vat) => {
  expect(billOrders(orders, aSeller())).toMatchObject({ net, vat, gross: net + vat });
});

test('the last of eleven equal TTC rides takes the spare cent', () => {
  const bill = billOrders(rides(11, 65_00, 'gross'), aSeller());

  expect(bill).toMatchObject({ net: 650_00, vat: 65_00, gross: 715_00 });
  expect(bill.lines.map(({ net }) => net)).toEqual([...Array(10).fill(59_09), 59_10]);
});

const withExtras = aRide({
  stops: ['Bercy'],
  extras: [
    { label: 'Attente', quantity: 0.29, unitPrice: 50_00 },
    { label: 'Bouquet', quantity: 2, unitPrice: 15_00, vatRate: 20_00 },
  ],
});

test('an extra follows the ride’s rate unless it has its own', () => {
  expect(billOrders([withExtras], aSeller())).toMatchObject({
    lines: [
      {
        label: 'Transport de personnes du 15/03/2027\u00a0: Gare de Lyon – Bercy – Orly',
        net: 50_00,
      },
      { label: 'Attente', quantity: 0.29, net: 14_50, vatRate: 10_00 },
      { label: 'Bouquet', quantity: 2, net: 30_00, vatRate: 20_00 },
    ],
    vatBreakdown: [
      { vatRate: 10_00, net: 64_50, vat: 6_45, gross: 70_95 },
      { vatRate: 20_00, net: 30_00, vat: 6_00, gross: 36_00 },
    ],
  });
});

test('under the franchise not even an extra carries VAT', () => {
  expect(billOrders([withExtras], aSeller(0)).vatBreakdown).toEqual([
    { vatRate: 0, net: 94_50, vat: 0, gross: 94_50 },
  ]);
});

test('a cancelled ride is billed its fee alone', () => {
  const cancelled = { ...withExtras, priceBasis: 'gross', cancellationFee: 22_00 };

  expect(billOrders([cancelled], aSeller())).toMatchObject({
    lines: [{ kind: 'cancellationFee', net: 20_00, vatRate: 10_00 }],
    gross: 22_00,
  });
});

test('at each rate the lines add up to the net, and the VAT is within rounding of the rate', () => {
  fc.assert(
    fc.property(anyRides, (orders) => {
      const bill = billOrders(orders, aSeller());

      expect(sumBy(bill.lines, (line) => line.net) + bill.vat).toBe(bill.gross);
      for (const { vatRate, net, vat, gross } of bill.vatBreakdown) {
        expect(sumBy(bill.lines, (line) => (line.vatRate === vatRate ? line.net : 0))).toBe(net);
        expect(net + vat).toBe(gross);
        expect(Math.abs(vat - (net * vatRate) / 100_00)).toBeLessThanOrEqual(1.1);
      }
    }),
  );
});

test.each(['net', 'gross'])('prices agreed as %s add up to exactly that total', (priceBasis) => {
  const priceOf = ({ fare, extras }) =>
    fare + sumBy(extras, (extra) => extra.quantity * extra.unitPrice);
  fc.assert(
    fc.property(anyRides, (orders) => {
      const bill = billOrders(
        orders.map((order) => ({ ...order, priceBasis })),
        aSeller(),
      );
      expect(bill[priceBasis]).toBe(sumBy(orders, priceOf));
    }),
  );
});

test('hourly hire says how long it lasted, since time is what is sold', () => {
  const { lines } = billOrders([aRide({ kind: 'hourlyHire', durationMinutes: 150 })], aSeller());

  expect(lines[0].label).toMatch(/^Mise à disposition \(2\sh\s30\) du 15\/03\/2027/);
});
