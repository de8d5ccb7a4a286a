import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { line } from '../text/text-fields';

/** Dialled like any French number from France, but each under its own calling code from abroad. */
const OVERSEAS_PREFIXES: [RegExp, CountryCode][] = [
  [/^0(590|69[01])/, 'GP'],
  [/^0(596|69[67])/, 'MQ'],
  [/^0[56]94/, 'GF'],
  [/^0(26[23]|69[23])/, 'RE'],
  // 06 39 98 is the range that the regulator sets aside for fiction.
  [/^0(269|639(?!98))/, 'YT'],
];

function toInternational(typed: string): string {
  const digits = typed.replace(/\D/g, '');
  const region = OVERSEAS_PREFIXES.find(([prefix]) => prefix.test(digits))?.[1] ?? 'FR';
  return parsePhoneNumberFromString(typed.replace(/\s/g, ' '), region)?.number ?? typed;
}

/** Kept in international form (`+33639980012`), whichever way it was typed. */
export const Phone = line(40, 'Indiquez un numéro de téléphone.')
  .overwrite(toInternational)
  .refine(
    (phone) => parsePhoneNumberFromString(phone)?.isPossible(),
    'Ce numéro est invalide : écrivez par exemple 06 12 34 56 78 ou +44 20 7946 0000.',
  );

/** `06 39 98 00 12`, or the international form for a number abroad. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.format(parsed.countryCallingCode === '33' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
