/** The part of AsyncStorage that the app uses. A call with several keys is not atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}
