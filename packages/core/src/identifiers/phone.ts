import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { line } from '../text/text-fields';

/** Kept in international form (`+33639980012`), whichever way it was typed. */
export const Phone = line(40, 'Indiquez un numéro de téléphone.')
  .overwrite((typed) => parsePhoneNumberFromString(typed, 'FR')?.number ?? typed)
  .refine(
    (phone) => parsePhoneNumberFromString(phone)?.isPossible(),
    'Ce numéro est invalide : écrivez par exemple 06 12 34 56 78 ou +44 20 7946 0000.',
  );

/** `06 39 98 00 12`, or the international form for a number abroad. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.format(parsed.countryCallingCode === '33' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
