import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { formatNumericDay } from '../calendar/format-dates';
import { creditable, creditableByRate } from '../credit-notes/split-credit';
import type { Id } from '../identifiers/id';
import { sumCents } from '../money/cents';
import { spread } from '../money/spread';
import type { TotalsAtRate } from '../money/totals';
import { priceTotals } from '../vat/price-totals';
import type { VatProfile } from '../vat/ride-vat-rate';
import { negated, sumByRate } from '../vat/vat-breakdown';
import { billOf, lumpSumBill } from './bill';
import type { Bill, Invoice, InvoiceLine } from './invoice';
import { type BillableOrder, type Charge, orderCharges } from './order-charges';

/** What a final invoice needs to know of a deposit invoice. */
export type Deposit = Pick<
  Invoice,
  'number' | 'issuedOn' | 'orderIds' | 'gross' | 'credited' | 'vatBreakdown'
>;

/** What the deposit invoices of `orderId` still carry at `vatRate`. Undefined if nothing. */
function sumDeposits(
  deposits: readonly Deposit[],
  { orderId, vatRate }: Pick<InvoiceLine, 'orderId' | 'vatRate'>,
): TotalsAtRate | undefined {
  const orderDeposits = deposits.filter(({ orderIds }) => orderIds[0] === orderId);
  return sumByRate(orderDeposits.flatMap(creditableByRate)).find((sum) => sum.vatRate === vatRate);
}

/**
 * VAT is computed once per rate and basis, on the sum, whose net is then shared among the lines.
 * An order with a live deposit is rounded separately, as it was when its deposit was invoiced.
 */
function billCharges(charges: readonly Charge[], deposits: readonly Deposit[]): Bill {
  const liveDeposits = deposits.filter((deposit) => creditable(deposit) > 0);
  const depositOrderIds = new Set<Id | null>(liveDeposits.flatMap(({ orderIds }) => orderIds));
  const priced = charges.map(({ price, priceBasis, ...line }) => ({
    price,
    priceBasis,
    line: { ...line, net: price },
  }));
  const groups = groupBy(priced, ({ line: { vatRate, orderId }, priceBasis }) =>
    [vatRate, priceBasis, depositOrderIds.has(orderId) ? orderId : 'shared'].join(),
  );
  const parts = Object.values(groups).flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const price = sumCents(group, (each) => each.price);
    const ownTotals = priceTotals(price, first.priceBasis, first.line.vatRate);
    // A price equal to its deposits takes their rounding, so no cent of net or VAT is left over.
    const depositTotals = sumDeposits(deposits, first.line);
    const isCovered =
      depositTotals?.[first.priceBasis] === price || depositTotals?.gross === ownTotals.gross;
    const totals = depositTotals && isCovered ? depositTotals : ownTotals;
    for (const [{ line }, net] of spread(totals.net, group, (each) => each.price)) line.net = net;
    return totals;
  });
  return billOf(
    priced.map(({ line }) => line),
    parts,
  );
}

/** The full price of one order, rounded as on its invoice. `deposits` are not deducted. */
export function priceOrder(
  order: BillableOrder,
  profile: VatProfile,
  deposits: readonly Deposit[],
): Bill {
  return billCharges(orderCharges(order, profile), deposits);
}

function deduction(deposit: Deposit): Bill {
  return lumpSumBill(creditableByRate(deposit).map(negated), {
    kind: 'depositDeducted',
    orderId: deposit.orderIds[0] ?? null,
    servedOn: deposit.issuedOn,
    label: `Acompte déduit\u00a0: facture ${deposit.number} du ${formatNumericDay(deposit.issuedOn)}`,
    quantity: -1,
  });
}

/**
 * The price of orders, wherever it is shown or invoiced: earliest ride first, less what their
 * deposit invoices still carry.
 */
export function billOrders(
  orders: readonly BillableOrder[],
  profile: VatProfile,
  deposits: readonly Deposit[] = [],
): Bill {
  const charges = sortBy(orders, ['scheduledAt', 'bookedAt', 'id']).flatMap((order) =>
    orderCharges(order, profile),
  );
  const bills = [billCharges(charges, deposits), ...deposits.map(deduction)];
  return billOf(
    bills.flatMap((bill) => bill.lines),
    bills.flatMap((bill) => bill.vatBreakdown),
  );
}
