import type { LocalData } from '../../sync/command';

export const quoteData: LocalData = { collections: [], commands: [] };
