import { countries } from 'jsvat-next';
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

/** Uses the library's country rules directly: Node cannot import its `checkVAT` by name. */
function followsNationalRule(vatNumber: string): boolean {
  const country = countries.find(({ codes }) => codes.includes(countryOfVatNumber(vatNumber)));
  if (!country || !isEuropeanVatNumber(vatNumber)) return true;
  return country.rules.regex.some((format) => {
    const nationalNumber = format.exec(vatNumber)?.[2];
    return nationalNumber !== undefined && country.calcFn(nationalNumber);
  });
}

/** Fixes Greece's ISO code, a repeated prefix, and Belgium's former nine-digit format. */
function normalizeVatNumber(vatNumber: string): string {
  return vatNumber
    .replace(/^GR/, 'EL')
    .replace(/^([A-Z]{2})\1/, '$1')
    .replace(/^BE(?=\d{9}$)/, 'BE0');
}

export const VatNumber = code('Indiquez le numéro de TVA.')
  .overwrite(normalizeVatNumber)
  .refine(startsWithCountry, {
    abort: true,
    error: 'Un numéro de TVA commence par le code du pays, par exemple FR11123456782.',
  })
  .refine(followsNationalRule, 'Ce numéro de TVA est invalide : vérifiez chaque caractère.');

export function frenchVatNumberOf(siren: string): string {
  const key = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(key).padStart(2, '0')}${siren}`;
}
