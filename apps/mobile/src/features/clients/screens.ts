import { ClientEditorScreen } from './client-editor-screen';
import { ClientRidesScreen } from './client-rides';
import { ClientScreen } from './client-screen';

export const clientScreens = {
  Client: ClientScreen,
  ClientEditor: ClientEditorScreen,
  ClientRides: ClientRidesScreen,
};
