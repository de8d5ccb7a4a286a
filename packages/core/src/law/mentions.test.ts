import { expect, test } from 'vitest';
import { legalNameOf, legalStatusOf } from './seller-mentions';
import { vatExemptionOn } from './vat-mentions';

test.each([
  ['2026-12-31', 'TVA non applicable, article 293 B du CGI'],
  ['2028-06-30', 'TVA non applicable, article 293 B du CGI (article L. 233-3 du CIBS)'],
  ['2028-07-01', 'TVA non applicable, article L. 233-3 du CIBS'],
])('on %s the franchise reads « %s »', (day, wording) => {
  expect(vatExemptionOn(day, '75001').fr).toBe(wording);
});

test.each([
  ['Alex Exemple', 'ME', 'Alex Exemple EI'],
  ['Exemple Andrei', 'EI', 'Exemple Andrei EI'],
  ['Alex Exemple EI', 'EI', 'Alex Exemple EI'],
  ['EI Alex Exemple', 'ME', 'EI Alex Exemple'],
  ['Exemple Transport', 'SASU', 'Exemple Transport'],
])('« %s » (%s) is named « %s »', (legalName, legalForm, name) => {
  expect(legalNameOf({ legalName, legalForm })).toBe(name);
});

test('a share capital shows cents only if it has some', () => {
  expect(legalStatusOf({ legalForm: 'SARL', shareCapital: 500_00 })).toBe(
    'SARL au capital de 500\u00a0€',
  );
  expect(legalStatusOf({ legalForm: 'other', shareCapital: 762_25 })).toBe(
    'Société au capital de 762,25\u00a0€',
  );
});
