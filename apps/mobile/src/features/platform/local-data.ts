import type { LocalData } from '../../sync/command';
import { transmissionCollection } from './tables';

export const platformData: LocalData = { collections: [transmissionCollection], commands: [] };
