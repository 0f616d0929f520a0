export interface PickedDocument {
  name: string;
  /** Known before the content is read, so an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the cached copy, which can contain unmasked card numbers. The original is not affected. */
  discard(): void;
}

export interface DocumentPicker {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
