import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from './account-storage';

const KEY_PREFIX = 'device/';

/** Lists the storage keys of the device values whose names start with `namePrefix`. */
export function listDeviceValueKeys(storage: AccountStorage, namePrefix: string): string[] {
  return storage.listKeys(KEY_PREFIX + namePrefix);
}

/** Small values of one account that stay on this phone. All of them load with the account. */
export class DeviceValues {
  private constructor(
    private readonly storage: AccountStorage,
    readonly store: StoreApi<Record<string, unknown>>,
  ) {}

  static async open(storage: AccountStorage): Promise<DeviceValues> {
    const pairs = await Promise.all(
      storage
        .listKeys(KEY_PREFIX)
        .map(async (key) => [key.slice(KEY_PREFIX.length), await storage.read(key, z.unknown())]),
    );
    return new DeviceValues(
      storage,
      createStore(() => Object.fromEntries(pairs)),
    );
  }

  get<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    return schema.safeParse(this.store.getState()[key]).data;
  }

  /** Stores `value`, or removes the key when it is undefined. */
  async set(key: string, value: unknown): Promise<void> {
    if (value === undefined) await this.storage.remove([KEY_PREFIX + key]);
    else await this.storage.write({ [KEY_PREFIX + key]: value });
    this.store.setState({ [key]: value });
  }
}
