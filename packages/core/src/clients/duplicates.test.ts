import { expect, test } from 'vitest';
import { duplicateFinder } from './duplicates';

const BLANK = { siret: null, email: null, phone: null };
const hotel = {
  name: 'Hôtel Exemple',
  siret: '12345678200010',
  email: 'accueil@hotel.example',
  phone: '+33199001234',
};
const { find } = duplicateFinder([hotel, { ...BLANK, name: '王示例' }]);

test.each([
  [{ name: 'Le Relais', siret: hotel.siret }, 'siret'],
  [{ name: 'Le Relais', email: hotel.email }, 'email'],
  [{ name: 'Le Relais', phone: hotel.phone }, 'phone'],
  [{ name: 'SAS EXEMPLE HOTEL' }, 'name'],
])('%j repeats the hotel, by its %s', (candidate, shares) => {
  expect(find({ ...BLANK, ...candidate })).toEqual({ of: hotel, shares });
});

test('another branch of the same company is a client of its own', () => {
  expect(find({ ...hotel, siret: '12345678200028' })).toBeNull();
});

test('details that both clients lack make no duplicate', () => {
  expect(find({ ...BLANK, name: '李示例' })).toBeNull();
});
