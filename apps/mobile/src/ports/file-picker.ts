export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the driver picks none. */
  pick(): Promise<PickedFile | null>;
}
