import type { LocalData } from '../../sync/command';
import { invoiceCollection } from './tables';

export const invoiceData: LocalData = { collections: [invoiceCollection], commands: [] };
