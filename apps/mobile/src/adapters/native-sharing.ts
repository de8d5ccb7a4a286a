import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '../ports/sharing';
import { download, eraseDownloads } from './downloads';

export const nativeSharing: Sharing = {
  async shareFile(file) {
    await shareAsync(await download(file), { mimeType: file.mimeType, dialogTitle: file.fileName });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  openLink: (url) => Linking.openURL(url),
  eraseDownloads,
};
