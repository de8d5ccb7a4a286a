import { createHash } from 'node:crypto';

export interface Dice {
  /** Both ends are included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** A number that these dice have not given before. */
  unique(): number;
}

/** The same seed gives the same throws, for simulations, benchmarks and demo data. */
export function diceOf(seed: number): Dice {
  let throws = 0;
  const unique = (): number => ++throws;
  const next = (): number =>
    createHash('md5').update(`${seed}:${unique()}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number): number =>
    least + Math.floor(next() * (most - least + 1));
  return {
    between,
    unique,
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}
