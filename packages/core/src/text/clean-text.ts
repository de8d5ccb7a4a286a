// Control characters, lone surrogates and the two non-characters that XML 1.0 forbids, and the
// invisible marks that come along with a paste: zero-width space, direction overrides, BOM.
const INVISIBLE = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;

/** Several lines of a person's text, made safe for XML, PDF and PostgreSQL. */
export function cleanParagraphs(typed: string): string {
  return typed
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[\t ]{2,}|\t/g, ' ')
    .normalize('NFC')
    .trim();
}

export function cleanLine(typed: string): string {
  return cleanParagraphs(typed).replace(/[\n ]+/g, ' ');
}
