import type { LocalData } from '../../sync/command';

export const platformData: LocalData = { collections: [], commands: [] };
