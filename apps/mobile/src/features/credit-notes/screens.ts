import { CreditNoteScreen } from './credit-note-screen';

export const creditNoteScreens = { CreditNote: CreditNoteScreen };
