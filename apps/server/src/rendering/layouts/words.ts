import type { Language } from '@vtc/core/clients/client';

/** Gives the French, with the English beside it for a client who asked for both. */
export type Say = (french: string, english: string, separator?: string) => string;

export function sayIn(language: Language): Say {
  return (french, english, separator = ' / ') =>
    language === 'en' ? french + separator + english : french;
}

/** `Passager : Anaïs Exemple`, or nothing without a value. */
export const labelled = (label: string, value: string | null | undefined): string =>
  value ? `${label} : ${value}` : '';
