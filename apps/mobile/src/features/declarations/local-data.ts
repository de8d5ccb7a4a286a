import type { LocalData } from '../../sync/command';
import { changeTaxSettings, deleteTakings, saveTakings } from './commands';
import { takingsCollection, taxSettingsCollection } from './tables';

export const declarationData: LocalData = {
  collections: [taxSettingsCollection, takingsCollection],
  commands: [changeTaxSettings, saveTakings, deleteTakings],
};
