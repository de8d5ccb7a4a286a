// A browser has one chooser for photos and other files alike.
export { browserFilePicker as browserImagePicker } from './browser-file-picker';
