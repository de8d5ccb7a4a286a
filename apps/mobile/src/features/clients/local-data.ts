import type { LocalData } from '../../sync/command';
import { changeClientCommand, createClientCommand, deleteClientCommand } from './commands';
import { clientCollection } from './tables';

export const clientData: LocalData = {
  collections: [clientCollection],
  commands: [createClientCommand, changeClientCommand, deleteClientCommand],
};
