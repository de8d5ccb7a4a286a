import { type Address, splitAddressLine } from '@vtc/core/identifiers/address';
import { COUNTRY_NAMES } from '@vtc/core/identifiers/country-names';
import { searchWords } from '@vtc/core/text/search-words';
import type { Cells } from './columns';

const ENGLISH = new Intl.DisplayNames('en', { type: 'region' });
const OTHER_NAMES: Record<string, string[]> = {
  FR: [
    'FRA',
    'France métropolitaine',
    'Guadeloupe',
    'Martinique',
    'Guyane',
    'La Réunion',
    'Réunion',
    'Mayotte',
  ],
  GB: ['UK', 'Angleterre', 'England', 'Écosse', 'Grande-Bretagne'],
  US: ['USA', 'États-Unis d’Amérique'],
  DE: ['Deutschland'],
};

const comparable = (name = ''): string => searchWords(name).join('');

const COUNTRY_BY_NAME = new Map(
  Object.entries(COUNTRY_NAMES).flatMap(([country, french]) =>
    [country, french, ENGLISH.of(country), ...(OTHER_NAMES[country] ?? [])].map(
      (name) => [comparable(name), country] as const,
    ),
  ),
);

/** A client has one address, printed on invoices: the billing one if it has its own postcode. */
export function selectAddressCells(cells: Cells): Cells {
  const { street, postcode, city, country } = cells;
  const { billingStreet, billingPostcode, billingCity, billingCountry } = cells;
  if (billingStreet && (billingPostcode || /\b\d{5}\b/.test(billingStreet.join(' ')))) {
    return {
      street: billingStreet,
      postcode: billingPostcode,
      city: billingCity,
      country: billingCountry ?? country,
    };
  }
  return {
    street: street ?? billingStreet,
    postcode: postcode ?? billingPostcode,
    city: city ?? billingCity,
    country: country ?? billingCountry,
  };
}

export const addressText = ({ street = [], postcode = [], city = [] }: Cells): string =>
  [...street, ...postcode, ...city].join(' ');

/** Gathers an address, still unchecked, from its own columns or from a single one. */
export function readAddress(cells: Cells, usualCountry: string): Partial<Address> {
  const country = cells.country ? COUNTRY_BY_NAME.get(comparable(cells.country[0])) : usualCountry;
  const [postcode, city] = [cells.postcode?.[0], cells.city?.[0]];
  // A spreadsheet takes 06000 for a number.
  const hasLostItsZero = country === 'FR' && /^\d{4}$/.test(postcode ?? '');
  return {
    street: cells.street?.join(', '),
    postcode: hasLostItsZero ? `0${postcode}` : postcode,
    city,
    country,
    ...(!(postcode && city) && splitAddressLine(addressText(cells))),
  };
}
