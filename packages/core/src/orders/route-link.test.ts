import { expect, test } from 'vitest';
import { routeLink } from './route-link';

const address = 'B&B Exemple, 3 rue de l’Été #2';

test.each([
  ['waze', 'q', 'll'],
  ['google', 'destination', 'destination'],
  ['apple', 'daddr', 'daddr'],
])('%s is given the whole address, or exact coordinates', (app, textName, pointName) => {
  const parameters = (coordinates) =>
    new URL(routeLink(app, { address, coordinates })).searchParams;
  expect(parameters(null).get(textName)).toBe(address);
  expect(parameters({ lat: 48.8601, lng: -2.3412 }).get(pointName)).toBe('48.8601,-2.3412');
});
