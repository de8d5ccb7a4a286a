import type { ImagePicker } from '../ports/image-picker';

export const nativeImagePicker: ImagePicker = {};
