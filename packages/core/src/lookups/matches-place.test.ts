import { expect, test } from 'vitest';
import { matchesPlace } from './matches-place';

test.each([
  ['Bruxelles', 'Rue de Bruxelles, 75009 Paris', false],
  ['Quai Fictif, Genève', 'Quai Fictif, 69002 Lyon', false],
  ['10 rue de la Paix', '10 Rue de la Paix, 17000 La Rochelle', false],
  ['rue de bruxelles paris', 'Rue de Bruxelles, 75009 Paris', true],
  ['3 rue de Bruxelles 75009', '3 Rue de Bruxelles, 75009 Paris', true],
  ['Gare de Lyon', 'Gare de Lyon, 75012 Paris', true],
  ['Versailles', '78000 Versailles', true],
])('the query « %s » against the result « %s » gives %s', (query, resultLabel, expected) => {
  expect(matchesPlace(query, resultLabel)).toBe(expected);
});
