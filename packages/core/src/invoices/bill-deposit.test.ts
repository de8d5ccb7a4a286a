import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyCut, anyRide, anyRides, aRide, aSeller, invoiceOf } from '../../test/billing-examples';
import { splitCredit } from '../credit-notes/split-credit';
import { negated, sumByRate } from '../vat/vat-breakdown';
import { billDeposit, getFeeKeepingDeposits, leftToBill, takesDeposit } from './bill-deposit';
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

/** The grouped invoice of `rides`, each of which has a deposit invoice for its full price. */
function billPrepaidRides(rides) {
  const orders = rides.map((ride, index) => ({ ...ride, id: `ride-${index}` }));
  const deposits = orders.map((order) => {
    const left = billOrders([order], aSeller());
    const bill = billDeposit(order, aSeller(), { gross: left.gross, left })._unsafeUnwrap();
    return { ...invoiceOf(bill), orderIds: [order.id] };
  });
  return leftToBill(orders, aSeller(), deposits)._unsafeUnwrap();
}

test.each([
  [60_00, 'gross'],
  [45_45, 'net'],
  [42_64, 'net'],
])('three prepaid rides of %i cents %s leave nothing to bill', (fare, priceBasis) => {
  const rides = Array(3).fill(aRide({ fare, priceBasis }));

  expect(billPrepaidRides(rides)).toMatchObject({ net: 0, vat: 0, gross: 0 });
});

test('any set of prepaid rides leaves nothing to bill', () => {
  fc.assert(
    fc.property(anyRides, (rides) => {
      expect(billPrepaidRides(rides)).toMatchObject({ net: 0, vat: 0, gross: 0 });
    }),
  );
});

/** The invoice of `ride` once it is cancelled with its deposit of `gross` as the fee. */
function billKeptDeposit(ride, gross) {
  const order = { ...ride, id: 'ride', extras: [] };
  const left = billOrders([order], aSeller());
  const deposit = billDeposit(order, aSeller(), { gross, left })._unsafeUnwrap();
  const deposits = [{ ...invoiceOf(deposit), orderIds: [order.id] }];
  const cancellationFee = getFeeKeepingDeposits(order, aSeller(), deposits);
  return leftToBill([{ ...order, cancellationFee }], aSeller(), deposits)._unsafeUnwrap();
}

test.each([
  [120_00, 'gross'],
  [200_00, 'net'],
])('a 60.00 deposit kept on a ride of %i cents %s leaves nothing to bill', (fare, priceBasis) => {
  const bill = billKeptDeposit(aRide({ fare, priceBasis }), 60_00);

  expect(bill).toMatchObject({ net: 0, vat: 0, gross: 0 });
});

test('any deposit kept as the cancellation fee leaves nothing to bill', () => {
  fc.assert(
    fc.property(anyRide, fc.nat(), (ride, depositSeed) => {
      const bill = billKeptDeposit(ride, 1 + (depositSeed % ride.fare));

      expect(bill).toMatchObject({ net: 0, vat: 0, gross: 0 });
    }),
  );
});

test('a deposit credited down to the cancellation fee leaves nothing to bill', () => {
  const order = { ...aRide({ fare: 123_45, priceBasis: 'net' }), id: 'ride' };
  const left = billOrders([order], aSeller());
  const bill = billDeposit(order, aSeller(), { gross: 70_00, left })._unsafeUnwrap();
  const deposit = { ...invoiceOf(bill), orderIds: [order.id], credited: 9_50 };

  const finalBill = billOrders([{ ...order, cancellationFee: 55_00 }], aSeller(), [deposit]);

  expect(finalBill).toMatchObject({ net: 0, vat: 0, gross: 0 });
});

test('a fully credited deposit does not change a bill', () => {
  const orders = ['first', 'second'].map((id) => ({
    ...aRide({ fare: 45_55, priceBasis: 'net' }),
    id,
  }));
  const bill = billOrders([orders[0]], aSeller());
  const deposit = { ...invoiceOf(bill), orderIds: ['first'], credited: bill.gross };

  expect(billOrders(orders, aSeller(), [deposit])).toEqual(billOrders(orders, aSeller()));
});

test('no single fee equals a deposit that has two VAT rates', () => {
  const ride = aRide({
    extras: [{ label: 'Accueil', quantity: 1, unitPrice: 30_00, vatRate: 20_00 }],
  });
  const deposit = invoiceOf(billOrders([ride], aSeller()));

  expect(getFeeKeepingDeposits(ride, aSeller(), [deposit])).toBeUndefined();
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
