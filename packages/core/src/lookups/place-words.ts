import { searchWords } from '../text/search-words';

const LINKING_WORDS = new Set(['d', 'de', 'du', 'des']);
const ABBREVIATIONS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', av: 'avenue', bd: 'boulevard', pl: 'place' }),
);

export const STREET_WORDS = [
  'rue',
  'avenue',
  'boulevard',
  'place',
  'allee',
  'impasse',
  'chemin',
  'quai',
  'route',
];

/** The words that name a place, so that « Aéroport d’Orly » finds « Aéroport de Paris-Orly ». */
export function placeWords(text: string): string[] {
  return searchWords(text)
    .filter((word) => !LINKING_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}
