import invariant from 'tiny-invariant';
import { z } from 'zod';

/** An amount of euros, as a whole number of cents. Negative for money going back to a client. */
export const Cents = z.int().brand<'Cents'>();
export type Cents = z.infer<typeof Cents>;

export function cents(amount: number): Cents {
  invariant(Number.isSafeInteger(amount), 'an amount is a whole number of cents');
  // Adding zero turns -0, which would print with a sign, into 0.
  return (amount + 0) as Cents;
}

export const ZERO: Cents = cents(0);

export function sumCents<Item>(items: readonly Item[], amountOf: (item: Item) => Cents): Cents {
  return cents(items.reduce((total, item) => total + amountOf(item), 0));
}
