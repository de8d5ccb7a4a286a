import { billOrders } from '../invoices/bill-orders';
import { type BillableOrder, priceExtra } from '../invoices/order-charges';
import { cents, sumCents } from '../money/cents';
import type { PriceBasis } from '../money/price';
import { priceTotals } from '../vat/price-totals';
import type { VatProfile } from '../vat/ride-vat-rate';
import type { Extra, OrderFields } from './order';

type Ride = Pick<OrderFields, 'kind' | 'scheduledAt' | 'vatRate' | 'priceBasis'>;

/** Converts the line's total to `targetBasis`, as one unit: no unit price fits every quantity. */
export function convertExtra(
  extra: Extra,
  targetBasis: PriceBasis,
  ride: Ride,
  profile: VatProfile,
): Extra {
  if (targetBasis === ride.priceBasis) return extra;
  const { price, vatRate } = priceExtra(extra, ride, profile);
  return {
    ...extra,
    quantity: 1,
    unitPrice: priceTotals(price, ride.priceBasis, vatRate)[targetBasis],
  };
}

/** The prices of `order` as gross amounts with the same total. The fare takes the rounding. */
export function convertToGross(
  order: BillableOrder,
  profile: VatProfile,
): Pick<OrderFields, 'fare' | 'extras'> {
  const extras = order.extras.map((extra) => convertExtra(extra, 'gross', order, profile));
  const extrasGross = sumCents(extras, (extra) => priceExtra(extra, order, profile).price);
  return { extras, fare: cents(billOrders([order], profile).gross - extrasGross) };
}
