import { keyBy } from 'es-toolkit/array/keyBy';
import { capitalize } from 'es-toolkit/string/capitalize';
import { deburr } from 'es-toolkit/string/deburr';
import { upperFirst } from 'es-toolkit/string/upperFirst';

const SMALL_WORDS = 'au aux bis d de des du en et l la le les sous sur ter';
const ACRONYMS = 'EI EIRL EURL GIE RATP SA SARL SAS SASU SCI SELARL SELAS ZA ZAC ZI';
const OTHER_WORDS = `Aéroport Allée Arc Art Château Chaussée Cité Côte École Église Élysées Est
  Étienne Étoile Général Hôpital Hôtel Île Libération Maréchal Président République Résidence Société`;

const SPELLINGS = keyBy(`${SMALL_WORDS} ${ACRONYMS} ${OTHER_WORDS}`.split(/\s+/), (word) =>
  deburr(word).toUpperCase(),
);

/** Spelt out rather than read: « A7 », « SNCF », « EDF », « XIV ». */
const INITIALS = /\d|^[^AEIOUY]+$|^[AEIOU][^AEIOUY]{2}$|^X{0,2}(IX|IV|V?I{0,3})$/;

function spell(word: string): string {
  return SPELLINGS[word] ?? (INITIALS.test(deburr(word)) ? word : capitalize(word));
}

/**
 * « HOTEL DE L’ETOILE » as one would write it: « Hôtel de l’Étoile ». It is a guess, for text that
 * the driver can correct. Text that has a small letter is somebody's own spelling, and is kept.
 */
export function properCase(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text.replace(/[\p{L}\d]+/gu, (word, start: number) => {
    const isAtAnEnd = start === 0 || start + word.length === text.length;
    const isElided = /['’]/.test(text.charAt(start + word.length));
    if (word.length === 1 && !isElided) return word;
    return isAtAnEnd ? upperFirst(spell(word)) : spell(word);
  });
}
