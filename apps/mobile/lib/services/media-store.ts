/** Binary files on this phone. A key is a file name without directory separators. */
export interface MediaStore {
  put(bytes: Uint8Array, key: string): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<Uint8Array | null>;
  /** Does nothing when `key` does not exist. */
  delete(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}
