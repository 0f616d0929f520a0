import type { KeyValueStorage } from '@/lib/services/key-value-storage';

/** Keeps values in memory. Like AsyncStorage on iOS, it writes several keys one at a time. */
export class StorageStandIn implements KeyValueStorage {
  /** The number of keys that can still be changed before every write fails. */
  remainingWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    for (const [key, value] of pairs) {
      this.countWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`write of ${key} failed on request`);
    this.remainingWriteCount -= 1;
  }
}
