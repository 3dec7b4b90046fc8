export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the reader cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
