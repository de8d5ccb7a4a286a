import { expect, test } from 'vitest';
import { vatRatesOffered } from './territory-rates';

test.each([
  ['Paris', '75020', [0, 10_00, 20_00]],
  ['Ajaccio', '20000', [0, 2_10, 20_00]],
  ['Pointe-à-Pitre', '97110', [0, 2_10, 8_50]],
  ['Fort-de-France', '97200', [0, 2_10, 8_50]],
  ['Saint-Denis', '97400', [0, 2_10, 8_50]],
  ['Cayenne', '97300', [0]],
  ['Mamoudzou', '97600', [0]],
])('a driver in %s (%s) is offered the rates %j', (_, postcode, rates) => {
  expect(vatRatesOffered(postcode, '2027-03-15')).toEqual(rates);
});
