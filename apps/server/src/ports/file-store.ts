/** Files under keys such as `owner/{id}/invoices/{number}.pdf`. A failing volume throws. */
export interface FileStore {
  read(key: string): Promise<Buffer | undefined>;
  /** Each file is written whole or not at all, and all are durable once it returns. */
  write(files: { key: string; content: Uint8Array }[]): Promise<void>;
  /** Does nothing if the file is already gone. */
  delete(key: string): Promise<void>;
}
