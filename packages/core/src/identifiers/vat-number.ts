import { euVat } from 'stdnum';
import { code } from '../text/text-fields';
import { isInEuropeanUnion } from './country';
import { COUNTRY_NAMES } from './country-names';

/** The two prefixes that are not their country's ISO code. */
const COUNTRY_OF_PREFIX: Record<string, string> = { EL: 'GR', XI: 'GB' };

export function countryOfVatNumber(vatNumber: string): string {
  const prefix = vatNumber.slice(0, 2);
  return COUNTRY_OF_PREFIX[prefix] ?? prefix;
}

/** VIES knows no other. */
export const isEuropeanVatNumber = (vatNumber: string): boolean =>
  isInEuropeanUnion(countryOfVatNumber(vatNumber));

const startsWithCountry = (vatNumber: string): boolean =>
  /^[A-Z]{2}(?=.*\d)[0-9A-Z+*]{2,20}$/.test(vatNumber) &&
  countryOfVatNumber(vatNumber) in COUNTRY_NAMES;

function followsNationalRule(vatNumber: string): boolean {
  if (!isEuropeanVatNumber(vatNumber)) return true;
  const rules = euVat[countryOfVatNumber(vatNumber)] ?? [];
  return rules.some((rule) => rule.validate(vatNumber.slice(2)).isValid);
}

export const VatNumber = code('Indiquez le numéro de TVA.')
  .overwrite((typed) => typed.replace(/^GR/, 'EL').replace(/^([A-Z]{2})\1/, '$1'))
  .refine(startsWithCountry, {
    abort: true,
    error: 'Un numéro de TVA commence par le code du pays, par exemple FR11123456782.',
  })
  .refine(followsNationalRule, 'Ce numéro de TVA est invalide : vérifiez chaque caractère.');

export function frenchVatNumberOf(siren: string): string {
  const key = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(key).padStart(2, '0')}${siren}`;
}
