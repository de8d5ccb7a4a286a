import { z } from 'zod';

/** In basis points: 1000 is 10 %. Zero means that the seller charges no VAT. */
export const VatRate = z.literal(
  [0, 210, 850, 1000, 2000],
  'Choisissez un taux de TVA en vigueur.',
);
export type VatRate = z.infer<typeof VatRate>;

export const BASIS_POINTS = 10_000;

/** `10 %`, `2,1 %`. */
export function formatRate(basisPoints: number): string {
  return `${String(basisPoints / 100).replace('.', ',')}\u00a0%`;
}
