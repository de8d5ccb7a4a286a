import type { LocalData } from '../../sync/command';
import { quoteCollection } from './tables';

export const quoteData: LocalData = { collections: [quoteCollection], commands: [] };
