import type { LocalData } from '../../sync/command';

export const declarationData: LocalData = { collections: [], commands: [] };
