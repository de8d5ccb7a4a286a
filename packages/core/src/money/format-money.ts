import type { Cents } from './cents';

const NO_BREAK_SPACE = '\u00a0';

/** `1234,50` for a field or a spreadsheet cell, or `1234.50` for XML. */
export function formatDecimal(amount: Cents, separator: ',' | '.' = ','): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}${separator}${digits.slice(-2)}`;
}

/** `1 234,50 €`. Not left to `Intl`, whose output differs from one phone to the next. */
export function formatMoney(amount: Cents): string {
  const grouped = formatDecimal(amount).replace(/\B(?=(\d{3})+,)/g, NO_BREAK_SPACE);
  return `${grouped}${NO_BREAK_SPACE}€`;
}
