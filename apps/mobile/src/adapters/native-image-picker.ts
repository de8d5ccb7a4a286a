import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePicker } from '../ports/image-picker';

export const nativeImagePicker: ImagePicker = {
  async pick() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // An iPhone would otherwise hand over its HEIC files, which the server does not read.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { name: file.name, size: file.size, read: () => file.bytes() };
  },
};
