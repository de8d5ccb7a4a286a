import { code } from '../text/text-fields';

export const VatNumber = code('Indiquez le numéro de TVA.').regex(
  /^[A-Z]{2}[0-9A-Z]{2,13}$/,
  'Un numéro de TVA commence par le code du pays, par exemple FR11123456782.',
);

export function frenchVatNumberOf(siren: string): string {
  const key = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(key).padStart(2, '0')}${siren}`;
}
