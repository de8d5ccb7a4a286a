import type { LocalData } from '../../sync/command';
import { paymentCollection } from './tables';

export const paymentData: LocalData = { collections: [paymentCollection], commands: [] };
