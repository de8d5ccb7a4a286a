import type { LocalData } from '../../sync/command';

export const handoverData: LocalData = { collections: [], commands: [] };
