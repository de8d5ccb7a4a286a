import type { LocalData } from '../../sync/command';
import { acknowledgeCommand } from './commands';
import { handoverCollection } from './tables';

export const handoverData: LocalData = {
  collections: [handoverCollection],
  commands: [acknowledgeCommand],
};
