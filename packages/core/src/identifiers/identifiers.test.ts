import { describe, expect, test } from 'vitest';
import { Address, formatAddress } from './address';
import { formatIban, Iban } from './iban';
import { formatPhone, Phone } from './phone';
import { Siret } from './siret';
import { countryOfVatNumber, frenchVatNumberOf, VatNumber } from './vat-number';

test.each([
  ['typed with spaces', '123 456 782\u00a000010', true],
  ['of a La Poste branch', '35600000009075', true],
  ['of La Poste’s head office', '35600000000048', true],
  ['of La Poste with a wrong digit', '35600000009076', false],
  ['with a wrong key', '12345678200015', false],
  ['whose SIREN has a wrong key', '12345678900015', false],
  ['of zeros', '00000000000000', false],
  ['cut to its SIREN', '123456782', false],
])('a SIRET %s, %s, is valid: %s', (_, typed, isValid) => {
  expect(Siret.safeParse(typed).success).toBe(isValid);
});

describe('a VAT number', () => {
  test.each([
    ['France', 'fr 11 123 456 782', 'FR11123456782'],
    ['Monaco', 'FR57000098761', 'FR57000098761'],
    ['a Dutch sole trader', 'NL004567891B79', 'NL004567891B79'],
    ['a Bulgarian sole trader', 'BG7701154643', 'BG7701154643'],
    ['a Slovak company', 'SK6723944777', 'SK6723944777'],
    ['Belgium, in its nine-digit format', 'BE 153.647.307', 'BE0153647307'],
    ['Greece', 'EL998877666', 'EL998877666'],
    ['Greece, under its country code', 'GR998877666', 'EL998877666'],
    ['Switzerland', 'CHE-999.999.996 TVA', 'CHE999999996TVA'],
    ['the United Kingdom', 'GB 999 9999 73', 'GB999999973'],
  ])('from %s is accepted', (_, typed, kept) => {
    expect(VatNumber.parse(typed)).toBe(kept);
  });

  test.each(['EL998877667', 'FR12123456782', 'DE1234', '11123456782', 'ZZ123456', 'NON ASSUJETTI'])(
    '%s is refused',
    (typed) => {
      expect(VatNumber.safeParse(typed).success).toBe(false);
    },
  );

  test('with the prefix EL is from the country GR', () => {
    expect(countryOfVatNumber('EL998877666')).toBe('GR');
  });

  test('follows from a SIREN', () => {
    expect(frenchVatNumberOf('123456782')).toBe('FR11123456782');
  });
});

test('an IBAN is kept compact and printed in fours, however it was typed', () => {
  const iban = Iban.parse('fr41 99999 00001 0001234567k 27');
  expect(iban).toBe('FR4199999000010001234567K27');
  expect(formatIban(iban)).toBe('FR41 9999 9000 0100 0123 4567 K27');
});

test.each([
  ['06.39.98.00.12', '+33639980012'],
  ['+33 (0)6\u202f39\u202f98\u202f00\u202f12', '+33639980012'],
  ['0044 20 7946 0000', '+442079460000'],
  ['0690 00 00 01', '+590690000001'],
  ['0596 00 00 01', '+596596000001'],
  ['0694 00 00 01', '+594694000001'],
  ['0692 00 00 01', '+262692000001'],
  ['0639 00 00 01', '+262639000001'],
])('the phone number %s is kept as %s, and reads back the same', (typed, kept) => {
  expect(Phone.parse(typed)).toBe(kept);
  expect(Phone.parse(formatPhone(kept))).toBe(kept);
});

describe('an address', () => {
  const typed = { street: '1 rue Exemple', postcode: '97 400', city: 'Saint-Denis' };

  test('in an overseas department is in France', () => {
    expect(formatAddress(Address.parse({ ...typed, country: 're' }))).toBe(
      '1 rue Exemple, 97400 Saint-Denis',
    );
  });

  test.each(['UK', 'EL', 'France'])('cannot have %s for a country code', (country) => {
    expect(Address.safeParse({ ...typed, country }).success).toBe(false);
  });

  test('names the part that is missing', () => {
    expect(
      Address.safeParse({ ...typed, postcode: undefined, country: 'FR' }).error?.issues,
    ).toMatchObject([{ message: 'Indiquez le code postal.' }]);
  });
});
