import { uniq } from 'es-toolkit/array/uniq';
import { type Cents, cents, sumCents } from '../money/cents';
import { prorate } from '../money/prorate';
import { sumTotals, type TotalsAtRate } from '../money/totals';

/** One entry per rate, lowest rate first. */
export function sumByRate(parts: readonly TotalsAtRate[]): TotalsAtRate[] {
  const rates = uniq(parts.map((part) => part.vatRate)).sort((a, b) => a - b);
  return rates.map((vatRate) => ({
    vatRate,
    ...sumTotals(parts.filter((part) => part.vatRate === vatRate)),
  }));
}

export function negated({ vatRate, net, vat, gross }: TotalsAtRate): TotalsAtRate {
  return { vatRate, net: cents(-net), vat: cents(-vat), gross: cents(-gross) };
}

/**
 * The first `amount` of a breakdown. Each rate takes its share of what the rates before it left:
 * unlike largest remainders, this never gives a rate less of a larger amount.
 */
function firstPart(breakdown: readonly TotalsAtRate[], amount: Cents): TotalsAtRate[] {
  const [totals, ...others] = breakdown;
  if (!totals) return [];
  const whole = sumCents(breakdown, (each) => each.gross);
  const gross = prorate(amount, { part: totals.gross, whole });
  const vat = prorate(totals.vat, { part: gross, whole: totals.gross });
  return [
    { vatRate: totals.vatRate, net: cents(gross - vat), vat, gross },
    ...firstPart(others, cents(amount - gross)),
  ];
}

/**
 * The net and VAT, per rate, that lie between two points of a TTC total. Slices that meet add up
 * exactly, where amounts rounded one by one could end a cent above or below the total.
 */
export function sliceOf(
  breakdown: readonly TotalsAtRate[],
  { from, to }: { from: number; to: number },
): TotalsAtRate[] {
  const charged = breakdown.filter(({ gross }) => gross > 0);
  const before = firstPart(charged, cents(from)).map(negated);
  return sumByRate([...firstPart(charged, cents(to)), ...before]).filter(
    ({ gross }) => gross !== 0,
  );
}
