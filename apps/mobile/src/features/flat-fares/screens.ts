import { FlatFareEditorScreen } from './flat-fare-editor-screen';
import { FlatFaresScreen } from './flat-fares-screen';

export const flatFareScreens = { FlatFares: FlatFaresScreen, FlatFareEditor: FlatFareEditorScreen };
