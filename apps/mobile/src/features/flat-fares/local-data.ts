import type { LocalData } from '../../sync/command';

export const flatFareData: LocalData = { collections: [], commands: [] };
