import { z } from 'zod';
import { VatRate } from '../vat/vat-rate';
import { Cents, sumCents } from './cents';

/** HT, TVA and TTC. `net + vat` is always `gross`. */
export const Totals = z.object({ net: Cents, vat: Cents, gross: Cents });
export type Totals = z.infer<typeof Totals>;

export const TotalsAtRate = Totals.extend({ vatRate: VatRate });
export type TotalsAtRate = z.infer<typeof TotalsAtRate>;

export function sumTotals(parts: readonly Totals[]): Totals {
  return {
    net: sumCents(parts, (part) => part.net),
    vat: sumCents(parts, (part) => part.vat),
    gross: sumCents(parts, (part) => part.gross),
  };
}
