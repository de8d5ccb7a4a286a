import invariant from 'tiny-invariant';
import { type Cents, cents } from './cents';

interface Share {
  part: number;
  whole: number;
}

/**
 * `amount × part / whole`, rounded half away from zero. This is the product's only rounding, and it
 * is done on integers: floating point puts 42.65 × 10 % just under the half cent.
 */
export function prorate(amount: Cents, { part, whole }: Share): Cents {
  invariant(whole > 0, 'a share is taken of a positive whole');
  const product = BigInt(amount) * BigInt(part);
  const sign = product < 0n ? -1n : 1n;
  const divisor = BigInt(whole);
  return cents(Number(sign * ((2n * sign * product + divisor) / (2n * divisor))));
}
