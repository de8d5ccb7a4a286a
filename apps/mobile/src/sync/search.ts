import { searchWords } from '@vtc/core/text/search-words';
import { and, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';

const MOST_WORDS = 12;

export function toSearchColumn(texts: (string | null | undefined)[]): string {
  return searchWords(texts.join(' ')).join(' ');
}

/** Each typed word is somewhere in one of the `search` columns. Nothing typed matches every row. */
export function matchesSearch(typed: string, ...columns: SQLWrapper[]): SQL | undefined {
  const words = searchWords(typed).slice(0, MOST_WORDS);
  return and(
    ...words.map((word) => or(...columns.map((column) => sql`instr(${column}, ${word})`))),
  );
}
