import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import { code } from '../text/text-fields';

export const Iban = code('Indiquez votre IBAN.').refine(
  (iban) => isValidIBAN(iban),
  'Cet IBAN est invalide : recopiez-le depuis votre RIB.',
);

export const formatIban = (iban: string): string => friendlyFormatIBAN(iban) ?? iban;
