import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../ports/file-picker';

export const nativeFilePicker: FilePicker = {
  async pick() {
    // Any type: mail and storage apps label a CSV in too many ways for a filter to be safe.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },
};
