import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { line } from '../text/text-fields';
import { Country, countryName } from './country';

export const Address = z
  .object({
    street: line(LIMITS.address, 'Indiquez le numéro et la rue.'),
    postcode: line(12, 'Indiquez le code postal.'),
    city: line(LIMITS.name, 'Indiquez la ville.'),
    country: Country,
  })
  .overwrite((address) =>
    address.country === 'FR'
      ? { ...address, postcode: address.postcode.replace(/\s/g, '') }
      : address,
  )
  .refine(({ country, postcode }) => country !== 'FR' || /^\d{5}$/.test(postcode), {
    path: ['postcode'],
    error: 'Un code postal compte 5 chiffres.',
  });
export type Address = z.infer<typeof Address>;

/** Street, town and country, joined by `separator`. France is omitted. */
export function formatAddress(
  { street, postcode, city, country }: Address,
  separator = ', ',
): string {
  const abroad = country === 'FR' ? [] : [countryName(country)];
  return [street, `${postcode} ${city}`, ...abroad].join(separator);
}

/** Splits `1 rue Exemple, 75001 Paris` at its last five-digit number: a PO box may come before. */
export function splitAddressLine(text: string): Omit<Address, 'country'> | null {
  const [, street, postcode, city] = /^(.*[^\s,-])[\s,-]+(\d{5})[\s,-]+(\D.*)$/.exec(text) ?? [];
  return street && postcode && city ? { street, postcode, city } : null;
}
