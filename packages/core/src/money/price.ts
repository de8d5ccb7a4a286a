import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { Cents, cents } from './cents';
import { formatMoney } from './format-money';

/** Whether a price was agreed before VAT (HT) or with it (TTC). */
export const PriceBasis = z.enum(['net', 'gross']);
export type PriceBasis = z.infer<typeof PriceBasis>;

const Capped = Cents.max(
  LIMITS.amount,
  `Le montant ne peut pas dépasser ${formatMoney(cents(LIMITS.amount))}.`,
);

/** An amount that a driver enters. */
export const Price = Capped.positive('Le montant doit être supérieur à zéro.');
export const PriceOrZero = Capped.nonnegative('Le montant ne peut pas être négatif.');
