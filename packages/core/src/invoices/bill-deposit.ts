import { err, ok, type Result } from 'neverthrow';
import { dayAt } from '../calendar/time-zone';
import type { Refusal } from '../contract/problems';
import { creditableByRate } from '../credit-notes/split-credit';
import { type Cents, cents } from '../money/cents';
import type { BookingOrder } from '../orders/order';
import { allows } from '../orders/order-life';
import { rideVatRate, type VatProfile } from '../vat/ride-vat-rate';
import { sliceOf, sumByRate } from '../vat/vat-breakdown';
import { lumpSumBill } from './bill';
import { billOrders, type Deposit } from './bill-orders';
import type { Bill } from './invoice';
import { rideWording } from './order-charges';

/** A ride that its driver can close is booked, not yet invoiced, and theirs to bill. */
export const takesDeposit = (order: BookingOrder): boolean => allows(order, 'complete');

/**
 * The cancellation fee, on the order's price basis, that equals its `deposits`. Undefined if there
 * are none, or if part of them is at another VAT rate, since a fee has only the ride's rate.
 */
export function getFeeKeepingDeposits(
  order: BookingOrder,
  profile: VatProfile,
  deposits: readonly Deposit[],
): Cents | undefined {
  const [totals, ...otherRates] = sumByRate(deposits.flatMap(creditableByRate));
  const isAtRideRate = otherRates.length === 0 && totals?.vatRate === rideVatRate(order, profile);
  return isAtRideRate ? totals[order.priceBasis] : undefined;
}

/** Refused once an order's price or rate has changed so that its deposits no longer fit in it. */
export function leftToBill(
  orders: readonly BookingOrder[],
  profile: VatProfile,
  deposits: readonly Deposit[],
): Result<Bill, Refusal<'deposits_above_price' | 'deposit_at_other_rate'>> {
  const bill = billOrders(orders, profile, deposits);
  if (bill.gross < 0) return err({ code: 'deposits_above_price', excess: cents(-bill.gross) });
  const fits = bill.vatBreakdown.every(({ gross }) => gross >= 0);
  return fits ? ok(bill) : err({ code: 'deposit_at_other_rate' });
}

/** A deposit of `gross`, split among the order's rates like what is `left` to bill on it. */
export function billDeposit(
  order: BookingOrder,
  profile: VatProfile,
  { gross, left }: { gross: Cents; left: Bill },
): Result<Bill, Refusal<'deposit_exceeds_price'>> {
  if (gross > left.gross) return err({ code: 'deposit_exceeds_price', limit: left.gross });
  const servedOn = dayAt(order.scheduledAt, profile.timeZone);
  return ok(
    lumpSumBill(sliceOf(left.vatBreakdown, { from: 0, to: gross }), {
      kind: 'depositBilled',
      orderId: order.id,
      servedOn,
      label: `Acompte sur la course ${rideWording(order, servedOn)}`,
      passengerName: order.passengerName,
      clientReference: order.clientReference,
      orderNumber: order.number,
    }),
  );
}
