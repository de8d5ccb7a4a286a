import type { LocalData } from '../../sync/command';
import {
  addExtraCommand,
  advanceOrderCommand,
  changeOrderCommand,
  createOrderCommand,
  deleteDraftCommand,
} from './commands';
import { orderCollection } from './tables';

export const orderData: LocalData = {
  collections: [orderCollection],
  commands: [
    createOrderCommand,
    changeOrderCommand,
    addExtraCommand,
    advanceOrderCommand,
    deleteDraftCommand,
  ],
};
