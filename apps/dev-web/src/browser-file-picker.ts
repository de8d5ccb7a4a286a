import type { FilePicker } from '@vtc/mobile/src/ports/file-picker';

export const browserFilePicker: FilePicker = {};
