import type { LocalData } from '../../sync/command';
import { mailingCollection } from './tables';

export const sendingData: LocalData = { collections: [mailingCollection], commands: [] };
