import type { LocalData } from '../../sync/command';
import { clientCollection } from './tables';

export const clientData: LocalData = { collections: [clientCollection], commands: [] };
