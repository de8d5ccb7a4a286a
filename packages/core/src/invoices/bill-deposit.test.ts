import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyCut, anyRide, aSeller, invoiceOf } from '../../test/billing-examples';
import { splitCredit } from '../credit-notes/split-credit';
import { negated, sumByRate } from '../vat/vat-breakdown';
import { billDeposit, leftToBill, takesDeposit } from './bill-deposit';
import { billOrders } from './bill-orders';

test('deposits, less their credits, and the final invoice equal the ride at each rate', () => {
  fc.assert(
    fc.property(anyRide, anyCut, fc.nat(), (ride, cut, creditSeed) => {
      const whole = billOrders([ride], aSeller());
      const deposits = [];
      const billed = [];
      const left = () => leftToBill([ride], aSeller(), deposits)._unsafeUnwrap();

      for (const gross of cut(whole.gross)) {
        const deposit = invoiceOf(
          billDeposit(ride, aSeller(), { gross, left: left() })._unsafeUnwrap(),
        );
        const credited = creditSeed % gross;
        expect(deposit.gross).toBe(gross);
        billed.push(...deposit.vatBreakdown, ...splitCredit(deposit, credited).map(negated));
        deposits.push({ ...deposit, credited });
      }

      const final = left();
      expect(sumByRate([...billed, ...final.vatBreakdown])).toEqual(whole.vatBreakdown);
      expect(sumBy(final.lines, (line) => line.net)).toBe(final.net);
    }),
  );
});

test.each([
  ['confirmed', false, true],
  ['handed_refused', false, true],
  ['handed_accepted', true, true],
  ['handed_accepted', false, false],
  ['handed_pending', false, false],
  ['draft', false, false],
  ['cancelled', false, false],
  ['invoiced', true, false],
])(
  'an order that is %s (subcontracted: %s) takes a deposit: %s',
  (status, subcontracted, takes) => {
    expect(takesDeposit({ status, handover: { side: 'sender', subcontracted } })).toBe(takes);
  },
);
