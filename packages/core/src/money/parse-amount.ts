import { err, ok, type Result } from 'neverthrow';
import { compactNumber } from '../text/compact-number';
import { type Cents, cents } from './cents';

const PLAIN = /^(\d{0,9})(?:[.,€](\d{0,2}))?$/;
const GROUPED_WITH_DOTS = /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{1,2})$/;
const GROUPED_WITH_COMMAS = /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{1,2})$/;
const TOO_MANY_DECIMALS = /^\d*[.,]\d{3,}$/;

/** Reads euros as people type them: `47,5`, `45.50 €`, `45€50`, `1 950,00`, `1.280,50`. */
export function parseAmount(typed: string): Result<Cents, string> {
  const normalizedInput = compactNumber(typed).replace(/^€|(€|eur(os?)?)$/gi, '');
  if (/^[-−]/.test(normalizedInput)) return err('Le montant ne peut pas être négatif.');
  // `18.250` is either eighteen euros or eighteen thousand: a guess would be a wrong invoice.
  if (TOO_MANY_DECIMALS.test(normalizedInput)) {
    return err('Deux décimales au plus : écrivez par exemple 18,25 ou 1\u00a0825.');
  }
  const match =
    PLAIN.exec(normalizedInput) ??
    GROUPED_WITH_DOTS.exec(normalizedInput) ??
    GROUPED_WITH_COMMAS.exec(normalizedInput);
  if (!match || !/\d/.test(normalizedInput))
    return err('Saisissez un montant en euros, par exemple 45,50.');

  const [, euros = '', decimals = ''] = match;
  return ok(cents(Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0'))));
}
