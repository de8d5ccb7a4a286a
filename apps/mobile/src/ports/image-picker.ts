import type { FilePicker } from './file-picker';

/** Picks from the phone's photo library. */
export type ImagePicker = FilePicker;
