import { intersection } from 'es-toolkit/array/intersection';
import type { Destination } from '../orders/route-link';
import { placeWords, STREET_WORDS } from './place-words';

const PRECISE_WORDS = [...STREET_WORDS, 'aeroport', 'gare', 'hotel', 'terminal'];

/** False for what may be only a town's name. A heuristic, so use it for hints and never to refuse. */
export function isPrecisePlace({ address, coordinates }: Destination): boolean {
  if (coordinates || /[\d,]/.test(address)) return true;
  return intersection(placeWords(address), PRECISE_WORDS).length > 0;
}
