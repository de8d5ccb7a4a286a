import { Directory, File, Paths } from 'expo-file-system';
import type { RemoteFile } from '../ports/sharing';

const folder = new Directory(Paths.cache, 'downloads');

/** Gives the local `file://` address. */
export async function download({
  url,
  fileName,
  onProgress,
}: Omit<RemoteFile, 'mimeType'>): Promise<string> {
  folder.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, fileName), {
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  return file.uri;
}

export function eraseDownloads(): void {
  if (folder.exists) folder.delete();
}
