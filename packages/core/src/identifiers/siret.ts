import type { z } from 'zod';
import { code } from '../text/text-fields';

const LA_POSTE_SIREN = '356000000';
const LA_POSTE_HEAD_OFFICE = '35600000000048';

const digitSum = (digits: string): number =>
  [...digits].reduce((sum, digit) => sum + Number(digit), 0);

function passesLuhn(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (1 + (place % 2)));
  return digitSum(weighted.join('')) % 10 === 0;
}

export const sirenOf = (siret: string): string => siret.slice(0, 9);

function hasValidKeys(siret: string): boolean {
  const siren = sirenOf(siret);
  if (Number(siren) === 0 || !passesLuhn(siren)) return false;
  // La Poste has more branches than Luhn can number, so they follow a rule of their own.
  if (siren === LA_POSTE_SIREN && siret !== LA_POSTE_HEAD_OFFICE) return digitSum(siret) % 5 === 0;
  return passesLuhn(siret);
}

export const Siret = code('Indiquez le SIRET.')
  .regex(/^\d{14}$/, { abort: true, error: 'Un SIRET compte 14 chiffres.' })
  .refine(hasValidKeys, 'Ce SIRET est invalide : vérifiez chaque chiffre.');
export type Siret = z.infer<typeof Siret>;

/** `123 456 782 00010`; a SIREN gives `123 456 782`. */
export function formatSiret(siret: string): string {
  return siret.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();
}
