import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyCut, anyInvoice, aRide, aSeller, invoiceOf } from '../../test/billing-examples';
import { splitCredit } from '../credit-notes/split-credit';
import { billOrders } from '../invoices/bill-orders';
import { sumTotals } from '../money/totals';
import { sumByRate } from '../vat/vat-breakdown';
import { splitPayment } from './split-payment';

test('a part payment is shared among the rates in proportion', () => {
  const rides = [aRide({ fare: 100_00 }), aRide({ fare: 50_00, vatRate: 20_00 })];

  expect(splitPayment(invoiceOf(billOrders(rides, aSeller())), 85_00)).toEqual([
    { vatRate: 10_00, net: 50_00, vat: 5_00, gross: 55_00 },
    { vatRate: 20_00, net: 25_00, vat: 5_00, gross: 30_00 },
  ]);
});

test('once an invoice is settled, what is collected and what is credited equal it at each rate', () => {
  fc.assert(
    fc.property(anyInvoice, anyCut, fc.nat(), fc.nat(), (issued, cut, creditSeed, refundSeed) => {
      const invoice = { ...issued };
      const credit = creditSeed % invoice.gross;
      const refund = refundSeed % (credit + 1);

      const collected = [...cut(invoice.gross - credit + refund), 0 - refund].flatMap((amount) => {
        const parts = splitPayment(invoice, amount);
        invoice.paid += amount;
        expect(sumTotals(parts).gross).toBe(amount);
        expect(parts.filter(({ net, vat }) => net * amount < 0 || vat * amount < 0)).toEqual([]);
        return parts;
      });

      expect(sumByRate([...collected, ...splitCredit(invoice, credit)])).toEqual(
        invoice.vatBreakdown,
      );
    }),
  );
});
