import type { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import { ACCOUNT_RECORD_KEY } from './account-record';

const FORMAT_VERSION = 1;
const ROOT_PREFIX = `tallypaw/${FORMAT_VERSION}/`;
const UNREADABLE_PREFIX = 'unreadable/';

/** Lists the uid of each account that has a value in `storage`. */
export async function listStoredAccounts(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT_PREFIX));
  return [...new Set(keys.flatMap((key) => key.slice(ROOT_PREFIX.length).split('/', 1)))];
}

/** One account's JSON values in key-value storage, under `tallypaw/<format version>/<uid>/`. */
export class AccountStorage {
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    /** Every stored key, without `keyPrefix`, so that a missing key costs no read. */
    private readonly keys: Set<string>,
  ) {}

  static async open(storage: KeyValueStorage, uid: string): Promise<AccountStorage> {
    const keyPrefix = `${ROOT_PREFIX}${uid}/`;
    const keys = (await storage.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
    return new AccountStorage(storage, keyPrefix, new Set(keys));
  }

  listKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** Lists the original keys of the values that `read` set aside, one for each value. */
  listUnreadableKeys(): string[] {
    return this.listKeys(UNREADABLE_PREFIX).map((key) => key.replace(/^unreadable\/\d+\//, ''));
  }

  /** Returns undefined for a missing value. One that fails `schema` is kept under another key. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const json = this.keys.has(key) ? await this.storage.getItem(this.keyPrefix + key) : null;
    if (json === null) return undefined;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      const keptKey = `${UNREADABLE_PREFIX}${this.listUnreadableKeys().length}/${key}`;
      await this.writeJson([[keptKey, json]]);
      await this.remove([key]);
      return undefined;
    }
  }

  async write(valuesByKey: Record<string, unknown>): Promise<void> {
    await this.writeJson(
      Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]),
    );
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    this.assertOpen();
    await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
    for (const key of keys) this.keys.delete(key);
  }

  /** Refuses later changes, so that work still in flight cannot alter a closed account's data. */
  close(): void {
    this.isClosed = true;
  }

  /** Closes the storage and removes every value except those of `keptKeys`. */
  async clear(keptKeys: readonly string[] = []): Promise<void> {
    this.close();
    // Without the account record, an interrupted removal cannot pass for a complete account.
    await this.storage.multiRemove([this.keyPrefix + ACCOUNT_RECORD_KEY]);
    const keys = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .filter((key) => !keptKeys.includes(key.slice(this.keyPrefix.length)));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async writeJson(pairs: [key: string, json: string][]): Promise<void> {
    if (pairs.length === 0) return;
    this.assertOpen();
    // A failed write may have stored some of the keys, so they are listed beforehand.
    for (const [key] of pairs) this.keys.add(key);
    await this.storage.multiSet(pairs.map(([key, json]) => [this.keyPrefix + key, json]));
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error(`storage under ${this.keyPrefix} is closed`);
  }
}
