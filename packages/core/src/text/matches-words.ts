/** Whether each typed word starts one of a text's words. Both lists come from `searchWords`. */
export function matchesWords(typed: string[], words: string[]): boolean {
  return typed.length > 0 && typed.every((start) => words.some((word) => word.startsWith(start)));
}
