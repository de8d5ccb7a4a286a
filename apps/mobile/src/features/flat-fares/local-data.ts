import type { LocalData } from '../../sync/command';
import { changeFlatFareCommand, createFlatFareCommand, deleteFlatFareCommand } from './commands';
import { flatFareCollection } from './tables';

export const flatFareData: LocalData = {
  collections: [flatFareCollection],
  commands: [createFlatFareCommand, changeFlatFareCommand, deleteFlatFareCommand],
};
