import invariant from 'tiny-invariant';
import { type Cents, cents } from './cents';

/**
 * Shares `total` among `items` in proportion to their weights, to the cent. Spare cents go to the
 * largest remainders, and to the last items on a tie, so the shares always add up.
 */
export function spread<Item>(
  total: Cents,
  items: readonly Item[],
  weightOf: (item: Item) => number,
): [item: Item, share: Cents][] {
  if (total === 0) return items.map((item) => [item, total]);
  const whole = BigInt(items.reduce((sum, item) => sum + weightOf(item), 0));
  invariant(whole > 0n, 'an amount is spread over some weight');

  const size = Math.abs(total);
  const shares = items.map((item, position) => {
    invariant(weightOf(item) >= 0, 'a weight is not negative');
    const product = BigInt(size) * BigInt(weightOf(item));
    return { item, position, size: Number(product / whole), remainder: Number(product % whole) };
  });
  const spare = shares.reduce((left, share) => left - share.size, size);
  const byClaim = [...shares].sort((a, b) => b.remainder - a.remainder || b.position - a.position);
  for (const share of byClaim.slice(0, spare)) share.size += 1;
  return shares.map((share) => [share.item, cents(Math.sign(total) * share.size)]);
}
