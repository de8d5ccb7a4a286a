import { expect, test } from 'vitest';
import { isPrecisePlace } from './is-precise-place';

test.each([
  ['Paris', false],
  ['Saint-Germain-en-Laye', false],
  ['3 rue Fictive, Paris', true],
  ['bd Exemple Nice', true],
  ['Aéroport d’Orly', true],
])('« %s » is precise: %s', (address, expected) => {
  expect(isPrecisePlace({ address, coordinates: null })).toBe(expected);
});
