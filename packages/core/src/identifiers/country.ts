import { code } from '../text/text-fields';
import { COUNTRY_NAMES } from './country-names';

/** They have ISO codes of their own, yet their companies are French and have a SIRET. */
const OVERSEAS_DEPARTMENTS = ['GP', 'MQ', 'GF', 'RE', 'YT'];

export const Country = code('Choisissez le pays.')
  .overwrite((country) => (OVERSEAS_DEPARTMENTS.includes(country) ? 'FR' : country))
  .refine((country) => country in COUNTRY_NAMES, 'Choisissez le pays.');

export const countryName = (country: string): string => COUNTRY_NAMES[country] ?? country;

const EUROPEAN_UNION = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

export const isInEuropeanUnion = (country: string): boolean => EUROPEAN_UNION.has(country);
