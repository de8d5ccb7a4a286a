import type { LocalData } from '../../sync/command';
import { changeClient, createClient, deleteClient } from './commands';
import { clientCollection } from './tables';

export const clientData: LocalData = {
  collections: [clientCollection],
  commands: [createClient, changeClient, deleteClient],
};
