import { type Cents, cents } from '../money/cents';
import type { PriceBasis } from '../money/price';
import { prorate } from '../money/prorate';
import type { TotalsAtRate } from '../money/totals';
import { BASIS_POINTS, type VatRate } from './vat-rate';

/** The price that was agreed, HT or TTC, comes out unchanged: the other side takes the rounding. */
export function priceTotals(price: Cents, basis: PriceBasis, vatRate: VatRate): TotalsAtRate {
  if (basis === 'net') {
    const vat = prorate(price, { part: vatRate, whole: BASIS_POINTS });
    return { vatRate, net: price, vat, gross: cents(price + vat) };
  }
  const net = prorate(price, { part: BASIS_POINTS, whole: BASIS_POINTS + vatRate });
  return { vatRate, net, vat: cents(price - net), gross: price };
}
