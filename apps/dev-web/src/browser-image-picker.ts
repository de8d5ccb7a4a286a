import type { ImagePicker } from '@vtc/mobile/src/ports/image-picker';

export const browserImagePicker: ImagePicker = {};
