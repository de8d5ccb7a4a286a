export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: 'application/pdf' | 'application/zip' | 'application/xml' | 'text/csv';
  onProgress?(receivedBytes: number): void;
}

/** Hands things to the phone's other apps. Each call rejects if that could not be done. */
export interface Sharing {
  /** Downloads the file, then opens the share sheet on it. */
  shareFile(file: RemoteFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** A web page, a route, a call or a message. */
  openLink(url: string): Promise<void>;
  /** Deletes the copies of documents that sharing and previews left on the phone. */
  eraseDownloads(): void;
}
