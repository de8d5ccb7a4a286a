import { ClientEditorScreen } from './client-editor-screen';
import { ClientScreen } from './client-screen';

export const clientScreens = { Client: ClientScreen, ClientEditor: ClientEditorScreen };
