import type { LocalData } from '../../sync/command';
import { changeFlatFare, createFlatFare, deleteFlatFare } from './commands';
import { flatFareCollection } from './tables';

export const flatFareData: LocalData = {
  collections: [flatFareCollection],
  commands: [createFlatFare, changeFlatFare, deleteFlatFare],
};
