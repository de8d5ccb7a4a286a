import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { isSubset } from 'es-toolkit/array/isSubset';
import { placeWords, STREET_WORDS } from './place-words';

/**
 * Whether a geocoder's `resultLabel` is the place that `query` names. The search is fuzzy and covers
 * only France, so a street matches only if `query` also has its town or postcode.
 */
export function matchesPlace(query: string, resultLabel: string): boolean {
  const queryWords = placeWords(query);
  if (!isSubset(placeWords(resultLabel), queryWords)) return false;
  const [name = '', town] = resultLabel.split(', ');
  const isStreet = intersection(placeWords(name), STREET_WORDS).length > 0;
  const wordsOutsideName = difference(queryWords, placeWords(name));
  return !isStreet || !town || intersection(placeWords(town), wordsOutsideName).length > 0;
}
