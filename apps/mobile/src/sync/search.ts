import { searchWords } from '@vtc/core/text/search-words';
import { and, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';

const MOST_WORDS = 12;
const MAX_SEARCH_LENGTH = 500;

export function toSearchColumn(texts: (string | null | undefined)[]): string {
  return searchWords(texts.join(' ')).join(' ');
}

/** Nothing typed matches every row. */
export function forEachWord(
  typed: string,
  condition: (word: string) => SQL | undefined,
): SQL | undefined {
  return and(...searchWords(typed.slice(0, MAX_SEARCH_LENGTH)).slice(0, MOST_WORDS).map(condition));
}

/** `word` has only letters and digits, so no wildcard. `glob` scans faster than `instr`. */
export const holdsWord = (column: SQLWrapper, word: string): SQL =>
  sql`${column} glob ${`*${word}*`}`;

/** Each typed word is somewhere in one of the `search` columns. */
export function matchesSearch(typed: string, ...columns: SQLWrapper[]): SQL | undefined {
  return forEachWord(typed, (word) => or(...columns.map((column) => holdsWord(column, word))));
}
