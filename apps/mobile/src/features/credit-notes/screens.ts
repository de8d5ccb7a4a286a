import { CorrectionScreen } from './correction-screen';
import { CreditNoteEditorScreen } from './credit-note-editor-screen';
import { CreditNoteScreen } from './credit-note-screen';

export const creditNoteScreens = {
  CreditNote: CreditNoteScreen,
  CreditNoteEditor: CreditNoteEditorScreen,
  Correction: CorrectionScreen,
};
