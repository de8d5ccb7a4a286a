import type { LocalData } from '../../sync/command';
import { changeTaxSettingsCommand, deleteTakingsCommand, saveTakingsCommand } from './commands';
import { takingsCollection, taxSettingsCollection } from './tables';

export const declarationData: LocalData = {
  collections: [taxSettingsCollection, takingsCollection],
  commands: [changeTaxSettingsCommand, saveTakingsCommand, deleteTakingsCommand],
};
