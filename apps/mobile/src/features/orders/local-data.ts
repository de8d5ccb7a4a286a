import type { LocalData } from '../../sync/command';
import { orderCollection } from './tables';

export const orderData: LocalData = { collections: [orderCollection], commands: [] };
