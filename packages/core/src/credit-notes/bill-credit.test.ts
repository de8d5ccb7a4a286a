import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyCut, anyInvoice, aRide, aSeller, invoiceOf } from '../../test/billing-examples';
import { billOrders } from '../invoices/bill-orders';
import { standingAfterCredit } from '../invoices/standing';
import { sumByRate } from '../vat/vat-breakdown';
import { billCredit } from './bill-credit';

test('credits that add up to an invoice give back exactly its net and VAT, never a negative cent', () => {
  fc.assert(
    fc.property(anyInvoice, anyCut, (issued, cut) => {
      const invoice = { ...issued };
      const parts = cut(invoice.gross).flatMap((gross) => {
        const credit = billCredit(invoice, gross)._unsafeUnwrap();
        Object.assign(invoice, standingAfterCredit(invoice, gross));
        expect(credit.gross).toBe(gross);
        return credit.vatBreakdown;
      });

      expect(parts.filter(({ net, vat }) => net < 0 || vat < 0)).toEqual([]);
      expect(sumByRate(parts)).toEqual(invoice.vatBreakdown);
      expect(billCredit(invoice, 1).error).toEqual({ code: 'credit_exceeds_invoice', limit: 0 });
    }),
  );
});

test('a part credit carries the order references by which the client knows the invoice', () => {
  const ride = aRide({ number: 'BC-2027-0007', clientReference: 'CH-412' });

  const credit = billCredit(invoiceOf(billOrders([ride], aSeller())), 22_00)._unsafeUnwrap();

  expect(credit.lines).toMatchObject([{ orderNumber: 'BC-2027-0007', clientReference: 'CH-412' }]);
});
