import type { LocalData } from '../../sync/command';

export const sendingData: LocalData = { collections: [], commands: [] };
