import { deburr } from 'es-toolkit/string/deburr';

/** The words of a text as search compares them: without accents, case or punctuation. */
export function searchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
