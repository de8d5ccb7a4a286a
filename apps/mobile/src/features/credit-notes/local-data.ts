import type { LocalData } from '../../sync/command';
import { creditNoteCollection } from './tables';

export const creditNoteData: LocalData = { collections: [creditNoteCollection], commands: [] };
